import {
  computeDirection,
  computeLineFraction,
  computePlanarDistanceM,
  computeSegmentDistanceM,
} from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import {
  computeAlignment,
  MAX_LATERAL_M,
  MIN_ALIGNMENT,
  type Course,
  type CourseMatch,
} from './Course';
import { estimateHiddenDistanceM } from './hiddenLaps';
import type { RacePosition, RaceStep } from './raceStep';

const WINDOW_GROWTH_FACTOR = 1.5;
const WINDOW_AHEAD_M = 100;
const WINDOW_BEHIND_M = 30;
/** For at least this distance the window includes the start, so that a return to it is matched. */
const MIN_RETURN_DISTANCE_M = 150;

export const OFFSET_COST_PER_M = 0.3;
const HEADING_COST = 15;
const HEADING_BASELINE_M = 5;

/** An advance that exceeds the runner's movement by more than this is a jump. */
const JUMP_THRESHOLD_M = 20;
/** A jump counts once the runner is this far from the last progress and heads along the route. */
const JUMP_CONFIRMATION_M = 20;
/** Enough for a turn between sparse fixes. The estimate for a long gap needs confirmation. */
const MAX_TRUSTED_EXTRA_M = 60;

/**
 * Follows a runner along a course. Progress cannot come back from a later lap or a return leg,
 * so the matcher prefers the earliest pass that explains the movement, and confirms each jump.
 */
export class CourseMatcher {
  progressM: number;
  /** The offset of the last match, which is behind progressM while the runner goes back. */
  offsetM: number;
  isOffCourse = false;
  /** Whether the last match is further ahead than the runner's movement explains. */
  isJump = false;
  /** The runner's position when progress last increased. pathM and expectedExtraM count from it. */
  progressPoint: PlanarPoint;
  heading: PlanarPoint = { x: 0, y: 0 };
  headingOrigin: RacePosition;
  lastStep: RaceStep;
  private pathM = 0;
  private expectedExtraM = 0;
  private windowEndM = 0;
  private headingWeight = 1;
  private readonly maxReturnProgressM: number;

  constructor(
    private readonly course: Course,
    offsetM: number,
    firstStep: RaceStep,
  ) {
    this.progressM = offsetM;
    this.offsetM = offsetM;
    this.progressPoint = firstStep.from.point;
    this.headingOrigin = firstStep.from;
    this.lastStep = firstStep;
    this.maxReturnProgressM =
      offsetM + firstStep.pathM + Math.max(MIN_RETURN_DISTANCE_M, course.maxSkippedM);
  }

  addStep(step: RaceStep): void {
    this.pathM += step.pathM;
    this.expectedExtraM +=
      step.kind === 'unobserved'
        ? estimateHiddenDistanceM(this.course, this, step)
        : step.expectedExtraM;
    this.lastStep = step;
    const reachM = this.progressM + WINDOW_GROWTH_FACTOR * this.pathM + WINDOW_AHEAD_M;
    this.windowEndM = Math.max(this.windowEndM, reachM);
    this.updateHeading(step);

    const offsetM = this.matchStep(step);
    this.isOffCourse = offsetM === null;
    if (offsetM === null) return;
    this.offsetM = offsetM;
    if (offsetM <= this.progressM) return;
    this.progressM = offsetM;
    this.progressPoint = step.to.point;
    this.pathM = 0;
    this.expectedExtraM = 0;
  }

  private updateHeading({ to, straightM, expectedExtraM }: RaceStep): void {
    // A step that hides a turn says little about the direction at its end.
    this.headingWeight = expectedExtraM > 0 ? (straightM / (straightM + expectedExtraM)) ** 2 : 1;
    if (computePlanarDistanceM(this.headingOrigin.point, to.point) < HEADING_BASELINE_M) return;
    this.heading = computeDirection(this.headingOrigin.point, to.point);
    this.headingOrigin = to;
  }

  /** Returns the runner's offset: null off course. An unconfirmed jump changes nothing. */
  private matchStep(step: RaceStep): number | null {
    const displacementM = computePlanarDistanceM(this.progressPoint, step.to.point);
    const match = this.findMatch(step.to.point, displacementM);
    if (match === null) return this.matchFinish(step);

    const explainedM = displacementM + Math.min(this.expectedExtraM, MAX_TRUSTED_EXTRA_M);
    this.isJump = match.offsetM - this.progressM > explainedM + JUMP_THRESHOLD_M;
    const unchangedM = this.isOffCourse ? null : this.progressM;
    if (this.isJump && displacementM < JUMP_CONFIRMATION_M) return unchangedM;
    const isNearEnd = match.offsetM >= this.course.lengthM - MAX_LATERAL_M;
    if (!this.isJump || computeAlignment(match, this.heading) >= MIN_ALIGNMENT) {
      return match.offsetM - (isNearEnd ? this.measureApproachM(step.to.point, match) : 0);
    }
    const finishM = isNearEnd ? this.matchFinish(step) : null;
    return finishM === null ? unchangedM : Math.min(finishM, match.offsetM);
  }

  private findMatch(point: PlanarPoint, displacementM: number): CourseMatch | null {
    const expectedM = this.progressM + displacementM + this.expectedExtraM;
    const fromM = this.progressM > this.maxReturnProgressM ? this.progressM - WINDOW_BEHIND_M : 0;
    return this.course.findBestMatch(
      { point, fromM, toM: this.windowEndM },
      (candidate) =>
        candidate.lateralM +
        OFFSET_COST_PER_M * Math.abs(candidate.offsetM - expectedM) +
        HEADING_COST * this.headingWeight * (1 - computeAlignment(candidate, this.heading)),
    );
  }

  /** How far a runner who heads for the route from its side has still to go to reach it. */
  private measureApproachM(point: PlanarPoint, { offsetM }: CourseMatch): number {
    const { x, y } = this.course.getPoint(offsetM);
    return Math.max(0, (x - point.x) * this.heading.x + (y - point.y) * this.heading.y);
  }

  /**
   * The finish can be reached from any side, and between two fixes. Until the runner has passed it,
   * what remains is their distance from it.
   */
  private matchFinish({ from, to }: RaceStep): number | null {
    const { endPoint, lengthM, maxSkippedM } = this.course;
    if (lengthM - this.progressM > this.pathM + maxSkippedM) return null;
    const distanceM = computeSegmentDistanceM(endPoint, from.point, to.point);
    if (distanceM > MAX_LATERAL_M) return null;
    return computeLineFraction(endPoint, from.point, to.point) > 1 ? lengthM - distanceM : lengthM;
  }
}
