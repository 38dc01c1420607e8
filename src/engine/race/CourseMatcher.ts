import { computeDirection, computePlanarDistanceM, computeSegmentDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { MAX_LATERAL_M, type Course, type CourseMatch } from './Course';
import type { RaceStep } from './raceStep';

export const WINDOW_GROWTH_FACTOR = 1.5;
const WINDOW_AHEAD_M = 100;
const WINDOW_BEHIND_M = 30;
/** Up to this progress the window includes the start, so that a return to it is matched. */
const MAX_RESTART_PROGRESS_M = 150;

export const OFFSET_COST_PER_M = 0.3;
const HEADING_COST = 15;
const HEADING_BASELINE_M = 5;
/** The cosine of the largest angle, 60°, at which a runner is moving along the route. */
export const MIN_ALIGNMENT = 0.5;

/** An advance that exceeds the runner's movement by more than this is a jump. */
const JUMP_THRESHOLD_M = 20;
/** A jump counts once the runner is this far from the last progress and heads along the route. */
const JUMP_CONFIRMATION_M = 20;
/** Enough for a turn between sparse fixes. The estimate for a long gap needs confirmation. */
const MAX_TRUSTED_UNOBSERVED_M = 60;

/**
 * Follows a runner along a course. Progress cannot come back from a later lap or a return leg,
 * so the matcher prefers the earliest pass that explains the movement, and confirms each jump.
 */
export class CourseMatcher {
  progressM: number;
  /** The offset of the last match, which is behind progressM while the runner goes back. */
  offsetM: number;
  isOffCourse = false;
  /** The runner's position when progress last increased. movedM and unobservedM count from it. */
  private progressPoint: PlanarPoint;
  private movedM = 0;
  private unobservedM = 0;
  private windowEndM = 0;
  private heading: PlanarPoint = { x: 0, y: 0 };
  private headingWeight = 1;
  private headingOrigin: PlanarPoint;

  constructor(
    private readonly course: Course,
    offsetM: number,
    point: PlanarPoint,
  ) {
    this.progressM = offsetM;
    this.offsetM = offsetM;
    this.progressPoint = point;
    this.headingOrigin = point;
  }

  addStep(step: RaceStep): void {
    this.movedM += step.movedM;
    this.unobservedM += step.unobservedM;
    const reachM = this.progressM + WINDOW_GROWTH_FACTOR * this.movedM + WINDOW_AHEAD_M;
    this.windowEndM = Math.max(this.windowEndM, reachM);
    this.updateHeading(step);

    const offsetM = this.matchPoint(step.to) ?? this.matchFinishCrossing(step);
    this.isOffCourse = offsetM === null;
    if (offsetM === null) return;
    this.offsetM = offsetM;
    if (offsetM <= this.progressM) return;
    this.progressM = offsetM;
    this.progressPoint = step.to;
    this.movedM = 0;
    this.unobservedM = 0;
  }

  private updateHeading({ to, straightM, unobservedM }: RaceStep): void {
    // A step that hides a turn says little about the direction at its end.
    this.headingWeight = unobservedM > 0 ? (straightM / (straightM + unobservedM)) ** 2 : 1;
    if (computePlanarDistanceM(this.headingOrigin, to) < HEADING_BASELINE_M) return;
    this.heading = computeDirection(this.headingOrigin, to);
    this.headingOrigin = to;
  }

  /** The cosine of the angle between the runner's heading and the route. */
  private computeAlignment({ direction }: CourseMatch): number {
    return this.heading.x * direction.x + this.heading.y * direction.y;
  }

  /** Returns the runner's offset: null off course, and progressM while a jump is unconfirmed. */
  private matchPoint(point: PlanarPoint): number | null {
    const displacementM = computePlanarDistanceM(this.progressPoint, point);
    const expectedM = this.progressM + displacementM + this.unobservedM;
    const fromM = this.progressM > MAX_RESTART_PROGRESS_M ? this.progressM - WINDOW_BEHIND_M : 0;
    const match = this.course.findBestMatch(
      { point, fromM, toM: this.windowEndM },
      (candidate) =>
        candidate.lateralM +
        OFFSET_COST_PER_M * Math.abs(candidate.offsetM - expectedM) +
        HEADING_COST * this.headingWeight * (1 - this.computeAlignment(candidate)),
    );
    if (match === null) return null;
    const explainedM = displacementM + Math.min(this.unobservedM, MAX_TRUSTED_UNOBSERVED_M);
    const isJump = match.offsetM - this.progressM > explainedM + JUMP_THRESHOLD_M;
    const isConfirmed =
      displacementM >= JUMP_CONFIRMATION_M && this.computeAlignment(match) >= MIN_ALIGNMENT;
    return isJump && !isConfirmed ? this.progressM : match.offsetM;
  }

  /** With sparse fixes, one step can lead from the course, over its end and out of range. */
  private matchFinishCrossing(step: RaceStep): number | null {
    const { endPoint, lengthM } = this.course;
    const hasCrossed =
      step.straightM > MAX_LATERAL_M &&
      lengthM - this.progressM <= step.movedM &&
      computeSegmentDistanceM(endPoint, step.from, step.to) <= MAX_LATERAL_M;
    return hasCrossed ? lengthM : null;
  }
}
