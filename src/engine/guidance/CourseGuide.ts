import type { Guidance, ReturnVector, Turn } from '../../types/guidance';
import type { RunMetrics } from '../../types/liveRun';
import type { RaceMetrics } from '../../types/race';
import { computeDirection, computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { SegmentQuery } from '../geo/SegmentTree';
import { Course, MAX_LATERAL_M } from '../race/Course';
import type { RouteGeometry } from '../race/routeGeometry';
import { findNearestPoint, findParallelLateralM } from './coursePoints';
import { classifyDirection } from './directions';
import { findTurns } from './findTurns';

/** The heading is measured over at least this displacement, which GPS noise cannot reverse. */
const STEP_LENGTH_M = 15;
const WRONG_WAY_DISTANCE_M = 55;
/** A pass in the runner's direction counts unless an opposite one is this much nearer. */
const LATERAL_TOLERANCE_M = 20;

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
  /** A runner who comes nearer to the start line than this is on the way to it. */
  private minStartDistanceM: number | null = null;
  /** Searched once per step, when it is first needed. */
  private returnPoint: PlanarPoint | null = null;

  constructor({ route, bestMs }: { route: RouteGeometry; bestMs: number | null }) {
    this.course = new Course(route);
    this.turns = bestMs === null ? findTurns(this.course, route.points) : [];
  }

  updateGuidance({ race, position, gpsState }: RunMetrics): Guidance {
    if (!position || gpsState === 'lost') return NO_GUIDANCE;
    if (race?.phase !== 'racing' && race?.phase !== 'toStart') return NO_GUIDANCE;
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
    this.minStartDistanceM ??= race.distanceToStartM ?? 0;
    const stepM = computePlanarDistanceM(start.point, point);
    if (stepM < STEP_LENGTH_M) return;

    const heading = computeDirection(start.point, point);
    const hasProgressed = progressM - start.progressM >= stepM / 2;
    const startDistanceM = race.distanceToStartM ?? 0;
    const isApproachingStart = startDistanceM < this.minStartDistanceM;
    if (isApproachingStart) this.minStartDistanceM = startDistanceM;
    this.stepStart = { point, progressM };
    this.heading = heading;
    this.returnPoint = null;
    this.detourM = hasProgressed ? 0 : this.detourM + stepM;
    this.wrongWayM =
      hasProgressed || isApproachingStart ? 0 : this.computeWrongWayM(point, heading, stepM, race);
  }

  /** A step across the route, as at a sharp corner, leaves the distance unchanged. */
  private computeWrongWayM(
    point: PlanarPoint,
    heading: PlanarPoint,
    stepM: number,
    { phase, progressM }: RaceMetrics,
  ): number {
    const { course } = this;
    const wholeRoute = { point, fromM: 0, toM: course.lengthM };
    // On an out-and-back, only the leg that the runner is on counts as the right way.
    const forwardQuery = phase === 'racing' ? this.createReachQuery(point, progressM) : wholeRoute;
    const forwardM = findParallelLateralM(course, forwardQuery, heading);
    const backwardM = findParallelLateralM(course, wholeRoute, { x: -heading.x, y: -heading.y });
    if (backwardM + LATERAL_TOLERANCE_M < forwardM) return this.wrongWayM + stepM;
    const isAcross = forwardM === Infinity && course.findBestMatch(wholeRoute, () => 0) !== null;
    return isAcross ? this.wrongWayM : 0;
  }

  /** The part of the route that the runner can have reached without a shortcut. */
  private createReachQuery(point: PlanarPoint, progressM: number): SegmentQuery {
    const reachM = this.detourM + 2 * STEP_LENGTH_M;
    return {
      point,
      fromM: Math.max(0, progressM - reachM),
      toM: Math.min(this.course.lengthM, progressM + reachM),
    };
  }

  /** Returns null for a runner who is on the route, but too far back for the race to match. */
  private computeReturnVector(point: PlanarPoint, progressM: number): ReturnVector | null {
    this.returnPoint ??= findNearestPoint(this.course, this.createReachQuery(point, progressM));
    const distanceM = computePlanarDistanceM(point, this.returnPoint);
    if (distanceM <= MAX_LATERAL_M) return null;
    const direction = classifyDirection(computeDirection(point, this.returnPoint), this.heading);
    return { distanceM, direction };
  }
}
