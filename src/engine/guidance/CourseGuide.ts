import type { Guidance, ReturnVector, Turn } from '../../types/guidance';
import type { RunMetrics } from '../../types/liveRun';
import type { RaceMetrics } from '../../types/race';
import { computeDirection, computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import type { SegmentQuery } from '../geo/SegmentTree';
import { Course, MAX_LATERAL_M } from '../race/Course';
import type { RouteGeometry } from '../race/routeGeometry';
import { findNearestPoint } from './coursePoints';
import { classifyDirection } from './directions';
import { findTurns } from './findTurns';
import { WrongWayDetector } from './WrongWayDetector';

/** The heading is measured over at least this displacement, which GPS noise cannot reverse. */
const STEP_LENGTH_M = 15;

const NO_GUIDANCE: Guidance = { isWrongWay: false, returnVector: null, nextTurn: null };

/** Derives directions from the consecutive snapshots of a route race, at a bounded cost each. */
export class CourseGuide {
  private readonly course: Course;
  private readonly laterTurns: Turn[];
  private readonly wrongWayDetector: WrongWayDetector;
  private nextTurn: Turn | null;
  private lastProgressM = 0;
  private stepStart: { point: PlanarPoint; progressM: number } | null = null;
  private heading: PlanarPoint | null = null;
  /** The distance moved since the last step that made progress. */
  private detourM = 0;
  /** Searched once per step, when it is first needed. */
  private returnPoint: PlanarPoint | null = null;

  constructor({ route, bestMs }: { route: RouteGeometry; bestMs: number | null }) {
    this.course = new Course(route);
    this.wrongWayDetector = new WrongWayDetector(this.course);
    this.laterTurns = bestMs === null ? findTurns(this.course, route.points) : [];
    this.nextTurn = this.laterTurns.shift() ?? null;
  }

  updateGuidance({ race, position, gpsState }: RunMetrics): Guidance {
    if (!position || gpsState === 'lost') return NO_GUIDANCE;
    if (race?.phase !== 'racing' && race?.phase !== 'toStart') return NO_GUIDANCE;
    const point = this.course.projection.toPlanar(position);
    this.updateStep(point, race);
    while (this.nextTurn && this.nextTurn.offsetM < race.progressM) {
      this.nextTurn = this.laterTurns.shift() ?? null;
    }
    return {
      isWrongWay: this.wrongWayDetector.isWrongWay,
      returnVector: race.isOffCourse ? this.computeReturnVector(point, race.progressM) : null,
      nextTurn: this.nextTurn,
    };
  }

  private updateStep(point: PlanarPoint, { phase, progressM }: RaceMetrics): void {
    const isAdvancing = progressM > this.lastProgressM;
    this.lastProgressM = progressM;
    const start = (this.stepStart ??= { point, progressM });
    const stepM = computePlanarDistanceM(start.point, point);
    if (stepM < STEP_LENGTH_M) return;

    this.stepStart = { point, progressM };
    this.heading = computeDirection(start.point, point);
    this.returnPoint = null;
    const advanceM = progressM - start.progressM;
    // Progress also increases in a step that turns back, and when the race jumps to a later pass.
    const isSteady = isAdvancing && advanceM >= stepM / 2 && advanceM <= 2 * stepM;
    const { wrongWayDetector } = this;
    // Under noise, progress comes in bursts. They prevent a warning, but do not end one.
    if (wrongWayDetector.isWrongWay ? isSteady : advanceM > 0)
      wrongWayDetector.acceptStep(progressM);
    if (isSteady) {
      this.detourM = 0;
      return;
    }

    this.detourM += stepM;
    // On an out-and-back, only the leg that the runner is on counts as the right way.
    const reachQuery =
      phase === 'racing'
        ? this.createReachQuery(point, progressM)
        : { point, fromM: 0, toM: this.course.lengthM };
    wrongWayDetector.classifyStep(reachQuery, this.heading, stepM);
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
