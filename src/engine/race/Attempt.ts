import type { Sample } from '../../types/sample';
import { computeLineFraction, computePlanarDistanceM } from '../geo/planar';
import { clamp, interpolateLinear } from '../interpolation';
import { roundToSecond } from '../recording/rounding';
import { MIN_STOP_MS } from '../samples/intervals';
import { computeReachM, MAX_SUSTAINED_SPEED_MPS, STOP_SPEED_MPS } from '../samples/speed';
import { MAX_LATERAL_M, type Course } from './Course';
import { CourseMatcher } from './CourseMatcher';
import { mayApproachLine, START_LINE_RADIUS_M } from './mayApproachLine';
import type { RaceStep } from './raceStep';
import { RaceTimer } from './RaceTimer';
import type { RaceStart } from './StartDetector';

export const MIN_COMPLETE_FRACTION = 0.98;
/** Progress this close to the route's length has reached the end. */
const END_TOLERANCE_M = 0.1;
/** After completion, this long without progress makes the race time final. */
const FINISH_TIMEOUT_MS = 10_000;
/** GPS error can put a runner who stands on the start or finish line this far from it. */
const LINE_TOLERANCE_M = 15;
/** A receiver that lags catches up in a jump of up to this size, whose time was already counted. */
const MAX_POSITION_ERROR_M = 100;
const MAX_POSITION_ERROR_FRACTION = 0.02;
/** A position error this close to the end has no time to even out, so it gets no tolerance. */
const FINAL_STRETCH_M = 200;
/** With auto-pause off, a stop this close to the start is a wait for the race to begin. */
const WAIT_ZONE_M = 30;

/** A race from its start until its time is final. */
export class Attempt {
  readonly matcher: CourseMatcher;
  readonly timer: RaceTimer;
  phase: 'racing' | 'complete' | 'incomplete' = 'racing';
  isFinal = false;
  /** The sample at which the timer last recorded progress. */
  progressSample: Sample;

  constructor(
    private readonly course: Course,
    start: RaceStart,
  ) {
    this.matcher = new CourseMatcher(course, start.offsetM, start.step);
    this.timer = new RaceTimer(
      start,
      Math.min(MAX_POSITION_ERROR_M, MAX_POSITION_ERROR_FRACTION * course.lengthM),
    );
    this.progressSample = start.step.from.sample;
  }

  addStep(step: RaceStep): void {
    const isLateError =
      step.kind === 'positionError' && this.course.lengthM - this.timer.progressM < FINAL_STRETCH_M;
    this.timer.addStep(isLateError ? { ...step, kind: 'skipped' } : step);
    // The drift at a stop is not progress.
    if (step.kind !== 'stopped') this.matcher.addStep(step);
    if (this.hasAdvanced(step)) this.recordProgress(step);
    else if (this.phase === 'complete') this.isFinal = this.hasStoppedRacing(step.to.sample);
    if (this.phase === 'racing') this.updatePhase(step);
  }

  /** Whether the runner is back at the start, or waits there, so that the race has yet to begin. */
  isFalseStart({ kind, movingMs, to }: RaceStep): boolean {
    const { matcher } = this;
    const fromStartM = matcher.offsetM - this.timer.start.offsetM;
    if (fromStartM > WAIT_ZONE_M || matcher.isOffCourse || matcher.isJump) return false;
    if (kind !== 'moving') {
      const waitMs = to.sample.movingMs - this.progressSample.movingMs;
      return waitMs >= MIN_STOP_MS && movingMs > 0 && matcher.offsetM < this.course.maxSkippedM;
    }
    const backM = computePlanarDistanceM(matcher.progressPoint, to.point);
    return fromStartM <= LINE_TOLERANCE_M && backM >= LINE_TOLERANCE_M;
  }

  /** A wait at the first arrival at the line shows that a late start was only the way there. */
  isWaitAfterApproach({ kind, to }: RaceStep): boolean {
    if (kind === 'moving') return false;
    const { offsetM } = this.timer.start;
    // An approach begins in the second half of lap 1, so that lap ends by twice its offset.
    const isFirstArrival = this.timer.progressM <= 2 * offsetM;
    return (
      isFirstArrival &&
      this.measureLateStartM(false) > 0 &&
      to.sample.t - this.progressSample.t >= MIN_STOP_MS &&
      computePlanarDistanceM(to.point, this.course.startPoint) <= START_LINE_RADIUS_M &&
      mayApproachLine(this.course, offsetM)
    );
  }

  /** A runner who stops just short of the end has finished, and may walk over the line later. */
  hasStoppedRacing({ t, movingMs }: Pick<Sample, 't' | 'movingMs'>): boolean {
    const isAtLine = this.course.lengthM - this.timer.progressM <= LINE_TOLERANCE_M;
    const waitMs = isAtLine ? t - this.progressSample.t : movingMs - this.progressSample.movingMs;
    return waitMs >= FINISH_TIMEOUT_MS;
  }

  /** The timed and the estimated distance together are the whole route at the average pace. */
  getFinishRaceMs(): number {
    // With whole seconds, a displayed gap is the difference of the two displayed times.
    return roundToSecond(this.timer.getPaceMsPerM() * this.course.lengthM);
  }

  private hasAdvanced({ kind, to }: RaceStep): boolean {
    // Consecutive position errors are timed together, at the step after them.
    if (kind === 'positionError') return false;
    const advanceM = this.matcher.progressM - this.timer.progressM;
    if (this.phase !== 'complete') return advanceM > 0;
    // After completion, GPS drift towards the end must not extend the race.
    const movingMs = to.sample.movingMs - this.progressSample.movingMs;
    return advanceM > computeReachM(STOP_SPEED_MPS, movingMs);
  }

  private recordProgress(step: RaceStep): void {
    const { course, matcher } = this;
    const { from, to } = step;
    this.isFinal = course.lengthM - matcher.progressM <= END_TOLERANCE_M;
    let { movingMs } = to.sample;
    if (this.isFinal) {
      const fraction = this.measureFinishFraction(step);
      movingMs = interpolateLinear(from.sample.movingMs, movingMs, fraction);
      this.timer.shortenGap(step, fraction);
    }
    this.timer.recordProgress(matcher.progressM, movingMs);
    this.progressSample = to.sample;
  }

  /** The part of the last step that lies before the finish line. The rest is not race time. */
  private measureFinishFraction({ from, to, straightM, gapM }: RaceStep): number {
    const fraction = clamp(computeLineFraction(this.course.endPoint, from.point, to.point), 0, 1);
    if (gapM === 0) return fraction;
    // In a gap the runner followed the route, which can be much longer than the straight line.
    const beforeM = this.course.lengthM - this.timer.progressM;
    const lengthM = beforeM + (1 - fraction) * straightM;
    // What the runner's own speed does not explain is assumed to lie beyond the line.
    return Math.min(1, beforeM / Math.min(lengthM, gapM));
  }

  private updatePhase({ to }: RaceStep): void {
    const { course, timer } = this;
    const isNearEnd =
      timer.progressM >= MIN_COMPLETE_FRACTION * course.lengthM &&
      (this.isFinal || computePlanarDistanceM(to.point, course.endPoint) <= MAX_LATERAL_M);
    const skippedM = timer.skippedDistanceM + this.measureLateStartM(isNearEnd);
    if (skippedM > course.maxSkippedM) this.phase = 'incomplete';
    else if (isNearEnd) this.phase = 'complete';
  }

  /** The part of a late start that the time before the first fix does not explain. */
  private measureLateStartM(isNearEnd: boolean): number {
    const { offsetM, leadInMs } = this.timer.start;
    if (offsetM === 0) return 0;
    // The race's own speed is known only at its end.
    const speedMps = isNearEnd ? 1000 / this.timer.getPaceMsPerM() : Infinity;
    const leadInM = computeReachM(Math.min(speedMps, MAX_SUSTAINED_SPEED_MPS), leadInMs);
    return Math.max(0, offsetM - leadInM);
  }
}
