import type { IncompleteReason } from '../../types/race';
import type { Sample } from '../../types/sample';
import { computePlanarDistanceM } from '../geo/planar';
import type { PlanarPoint } from '../geo/projection';
import { Attempt } from './Attempt';
import { Course } from './Course';
import { hasMoved, type RacePosition } from './raceStep';
import type { RouteGeometry } from './routeGeometry';
import { START_ZONE_M, StartDetector, type RaceStart } from './StartDetector';

/** Coming back to an offset this close to the start restarts the race. */
const RETURN_ZONE_M = 10;
/** So does a stop this close, which allows for the GPS errors of both the route and the race. */
const WAIT_ZONE_M = 30;
/** GPS drift stays within this distance of a stop. */
const STANDSTILL_RADIUS_M = 50;

export interface AttemptResult {
  /** Null unless the attempt is complete. */
  raceMs: number | null;
  /** From 0 to 1. */
  courseProgress: number;
  incompleteReason: IncompleteReason | null;
}

/** The state of a race as a function of the route and the samples alone. */
export class RaceTracker {
  readonly course: Course;
  /** Null until the race starts. A restart replaces it. */
  attempt: Attempt | null = null;
  /** The furthest progress of any attempt, so it never decreases. */
  progressM = 0;
  /** The moving time of the last sample. */
  movingMs = 0;
  private readonly startDetector: StartDetector;
  private minStartOffsetM = Infinity;
  /** The last sample. Jitter at a standstill does not change its point. */
  private position: RacePosition | null = null;
  private isStationary = false;

  constructor(route: RouteGeometry) {
    this.course = new Course(route);
    this.startDetector = new StartDetector(this.course);
  }

  addSample(sample: Sample): void {
    if (this.attempt?.isFinal) return;
    const { position: previous, isStationary: wasStationary } = this;
    const samplePoint = this.course.projection.toPlanar(sample);
    const isStationary =
      previous !== null &&
      !hasMoved(previous.sample, sample) &&
      computePlanarDistanceM(previous.point, samplePoint) <= this.getStandstillRadiusM();
    this.position = isStationary
      ? { sample, point: previous.point, pointMovingMs: previous.pointMovingMs }
      : { sample, point: samplePoint, pointMovingMs: sample.movingMs };
    const { point } = this.position;
    this.isStationary = isStationary;
    this.movingMs = sample.movingMs;

    this.attempt ??= this.detectAttempt(point);
    if (this.attempt === null || previous === null) return;
    const { matcher, timer } = this.attempt;
    const previousProgressM = matcher.progressM;
    if (!isStationary) this.attempt.addMovement(previous, this.position);
    this.attempt.finalizeAfterStop(sample.t);
    this.progressM = Math.max(this.progressM, matcher.progressM);

    const { offsetM, isOffCourse } = matcher;
    if (offsetM > START_ZONE_M || isOffCourse || this.attempt.phase !== 'racing') return;
    const restartZoneM = isStationary ? WAIT_ZONE_M : RETURN_ZONE_M;
    const isWaiting =
      matcher.progressM === previousProgressM && offsetM <= this.minStartOffsetM + restartZoneM;
    // The end of a standstill is detected late. As a late start, those metres are charged.
    const isStandingStart =
      wasStationary && !isStationary && previousProgressM === timer.start.offsetM;
    if (isWaiting || isStandingStart) {
      this.attempt = this.createAttempt({ offsetM, movingMs: sample.movingMs, point });
    }
  }

  /** The result if the run ended now. */
  getResult(): AttemptResult {
    const { attempt, course } = this;
    const courseProgress = this.progressM / course.lengthM;
    if (attempt === null) return { raceMs: null, courseProgress, incompleteReason: 'notStarted' };
    if (attempt.phase === 'complete') {
      return { raceMs: attempt.getFinishRaceMs(), courseProgress, incompleteReason: null };
    }
    const incompleteReason = attempt.phase === 'racing' ? 'notFinished' : 'skipped';
    return { raceMs: null, courseProgress, incompleteReason };
  }

  /** It shrinks towards the end, so that a walk too slow to end a standstill can finish. */
  private getStandstillRadiusM(): number {
    return Math.min(STANDSTILL_RADIUS_M, (this.course.lengthM - this.progressM) / 2);
  }

  private detectAttempt(point: PlanarPoint): Attempt | null {
    const start = this.startDetector.detectStart(point, this.movingMs);
    return start === null ? null : this.createAttempt(start);
  }

  private createAttempt(start: RaceStart): Attempt {
    this.minStartOffsetM = Math.min(this.minStartOffsetM, start.offsetM);
    return new Attempt(this.course, start);
  }
}
