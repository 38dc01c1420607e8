import type { IncompleteReason } from '../../types/race';
import type { Sample } from '../../types/sample';
import { hasPosition } from '../samples/intervals';
import { Attempt } from './Attempt';
import { Course } from './Course';
import { createRaceStep, type RacePosition, type RaceStep } from './raceStep';
import type { RouteGeometry } from './routeGeometry';
import { StartDetector } from './StartDetector';

export interface AttemptResult {
  /** Null unless the attempt is complete. */
  raceMs: number | null;
  /** From 0 to 1. */
  courseProgress: number;
  incompleteReason: IncompleteReason | null;
}

/** The state of a race as a function of the route and the kept samples alone. */
export class RaceTracker {
  readonly course: Course;
  /** Null until the race starts, and again after a false start. */
  attempt: Attempt | null = null;
  /** The furthest progress of any attempt, except one that was only the way to the line. */
  progressM = 0;
  /** The moving time of the last sample that has a position. */
  movingMs = 0;
  readonly startDetector: StartDetector;
  private firstSample: Sample | null = null;
  private position: RacePosition | null = null;

  constructor(route: RouteGeometry) {
    this.course = new Course(route);
    this.startDetector = new StartDetector(this.course);
  }

  addSample(sample: Sample): void {
    if (this.attempt?.isFinal || !hasPosition(sample)) return;
    const from = this.position;
    const to = { sample, point: this.course.projection.toPlanar(sample) };
    this.position = to;
    this.movingMs = sample.movingMs;
    this.firstSample ??= sample;
    if (from === null) return;

    const startSample = this.attempt?.timer.start.step.from.sample ?? this.firstSample;
    const step = createRaceStep(from, to, startSample);
    if (this.attempt === null) this.detectStart(step, this.firstSample);
    else this.continueAttempt(this.attempt, step);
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

  private detectStart(step: RaceStep, firstSample: Sample): void {
    const start = this.startDetector.detectStart(step, firstSample);
    if (start !== null) this.continueAttempt(new Attempt(this.course, start), start.step);
  }

  private continueAttempt(attempt: Attempt, step: RaceStep): void {
    attempt.addStep(step);
    const wasApproach = attempt.isWaitAfterApproach(step);
    this.progressM = wasApproach ? 0 : Math.max(this.progressM, attempt.matcher.progressM);
    this.attempt = wasApproach || attempt.isFalseStart(step) ? null : attempt;
  }
}
