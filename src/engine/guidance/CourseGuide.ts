import type { Guidance, ReturnVector, Turn } from '../../types/guidance';
import type { RunMetrics } from '../../types/liveRun';
import type { RaceMetrics } from '../../types/race';
import { computeDirection, computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { SegmentQuery } from '../geo/SegmentTree';
import { Course } from '../race/Course';
import type { RouteGeometry } from '../race/routeGeometry';
import { findNearestPoint } from './coursePoints';
import { classifyDirection, computeAngleDeg } from './directions';
import { findTurns } from './findTurns';

/** The heading is measured over at least this displacement, which GPS noise cannot reverse. */
const STEP_LENGTH_M = 15;
const MAX_PARALLEL_ANGLE_DEG = 60;
const WRONG_WAY_DISTANCE_M = 55;
/** Allows for a cut corner, when progress stalls while the runner follows the route. */
const PROGRESS_TOLERANCE_M = 30;
/** Before the race, going back along this first part of the route is the way to the start line. */
const START_APPROACH_FRACTION = 0.25;

const NO_GUIDANCE: Guidance = { isWrongWay: false, returnVector: null, nextTurn: null };

/** Derives directions from the consecutive snapshots of a route race, at a bounded cost each. */
export class CourseGuide {
  private readonly course: Course;
  private readonly turns: readonly Turn[];
  private turnIndex = 0;
  private stepStart: { point: PlanarPoint; progressM: number } | null = null;
  private heading: PlanarPoint | null = null;
  /** The distance moved since the last step that made progress. */
  private detourM = 0;
  /** The distance moved against the route since the last step along it. */
  private wrongWayM = 0;
  /** Searched once per step, when it is first needed. */
  private returnPoint: PlanarPoint | null = null;

  constructor({ route, bestMs }: { route: RouteGeometry; bestMs: number | null }) {
    this.course = new Course(route);
    this.turns = bestMs === null ? findTurns(this.course, route.points) : [];
  }

  updateGuidance({ race, position }: Pick<RunMetrics, 'race' | 'position'>): Guidance {
    if (!position || (race?.phase !== 'racing' && race?.phase !== 'toStart')) return NO_GUIDANCE;
    const point = this.course.projection.toPlanar(position);
    this.updateStep(point, race);
    while (this.turns[this.turnIndex]?.offsetM < race.progressM) this.turnIndex += 1;
    return {
      isWrongWay: this.wrongWayM >= WRONG_WAY_DISTANCE_M,
      returnVector: race.isOffCourse ? this.computeReturnVector(point, race.progressM) : null,
      nextTurn: this.turns[this.turnIndex] ?? null,
    };
  }

  private updateStep(point: PlanarPoint, race: RaceMetrics): void {
    const { progressM } = race;
    const start = (this.stepStart ??= { point, progressM });
    const stepM = computePlanarDistanceM(start.point, point);
    if (stepM < STEP_LENGTH_M) return;

    const heading = computeDirection(start.point, point);
    const hasProgressed = progressM - start.progressM >= stepM / 2;
    this.stepStart = { point, progressM };
    this.heading = heading;
    this.returnPoint = null;
    this.detourM = hasProgressed ? 0 : this.detourM + stepM;
    this.wrongWayM = hasProgressed ? 0 : this.computeWrongWayM(point, heading, stepM, race);
  }

  /** A step across the route, as at a sharp corner, leaves the distance unchanged. */
  private computeWrongWayM(
    point: PlanarPoint,
    heading: PlanarPoint,
    stepM: number,
    { phase, progressM }: RaceMetrics,
  ): number {
    const { lengthM } = this.course;
    const isRacing = phase === 'racing';
    // On an out-and-back, only the leg that the runner is on counts as the right way.
    const forwardRange = isRacing
      ? { fromM: progressM - this.detourM, toM: progressM + this.detourM + PROGRESS_TOLERANCE_M }
      : { fromM: 0, toM: lengthM };
    if (this.findMinAngleDeg({ point, ...forwardRange }, heading) <= MAX_PARALLEL_ANGLE_DEG) {
      return 0;
    }
    const backwardAngleDeg = this.findMinAngleDeg(
      { point, fromM: isRacing ? 0 : START_APPROACH_FRACTION * lengthM, toM: lengthM },
      { x: -heading.x, y: -heading.y },
    );
    if (backwardAngleDeg === Infinity) return 0;
    return this.wrongWayM + (backwardAngleDeg <= MAX_PARALLEL_ANGLE_DEG ? stepM : 0);
  }

  /** The smallest angle between heading and a nearby pass of the route. Infinity with no pass. */
  private findMinAngleDeg(query: SegmentQuery, heading: PlanarPoint): number {
    const measureAngleDeg = ({ direction }: { direction: PlanarPoint }): number =>
      Math.abs(computeAngleDeg(heading, direction));
    const match = this.course.findBestMatch(query, measureAngleDeg);
    return match ? measureAngleDeg(match) : Infinity;
  }

  /** It never leads further along the route than the runner has moved, which would be a shortcut. */
  private computeReturnVector(point: PlanarPoint, progressM: number): ReturnVector {
    const { course, detourM } = this;
    this.returnPoint ??= findNearestPoint(course, {
      point,
      fromM: Math.max(0, progressM - detourM),
      toM: Math.min(course.lengthM, progressM + detourM),
    });
    return {
      distanceM: computePlanarDistanceM(point, this.returnPoint),
      direction: classifyDirection(computeDirection(point, this.returnPoint), this.heading),
    };
  }
}
