import type { RacePhase } from '../../types/race';
import { computePlanarDistanceM } from '../geo/planar';
import { interpolateLinear } from '../interpolation';
import { roundToSecond } from '../recording/rounding';
import { STOP_SPEED_MPS } from '../recording/StandstillDetector';
import { MAX_LATERAL_M, type Course } from './Course';
import { CourseMatcher } from './CourseMatcher';
import { createRaceStep, type RacePosition } from './raceStep';
import { RaceTimer } from './RaceTimer';
import type { RaceStart } from './StartDetector';

export const MIN_COMPLETE_FRACTION = 0.98;
export const MAX_SKIPPED_FRACTION = 0.1;
/** Progress this close to the route's length has reached the end. */
const END_TOLERANCE_M = 0.1;
/** After completion, this long without progress makes the race time final. */
const FINISH_TIMEOUT_MS = 10_000;

/** A race from its start until its time is final. */
export class Attempt {
  readonly matcher: CourseMatcher;
  readonly timer: RaceTimer;
  phase: Exclude<RacePhase, 'toStart'> = 'racing';
  isFinal = false;
  /** The time of the sample at which the timer last recorded progress. */
  private progressTimeMs = 0;

  constructor(
    private readonly course: Course,
    start: RaceStart,
  ) {
    this.matcher = new CourseMatcher(course, start.offsetM, start.point);
    this.timer = new RaceTimer(start);
  }

  addMovement(from: RacePosition, to: RacePosition): void {
    const { course, matcher, timer } = this;
    const step = createRaceStep(from, to);
    matcher.addStep(step);
    timer.addStep(step);

    const isAtEnd = course.lengthM - matcher.progressM <= END_TOLERANCE_M;
    const isNearEnd =
      matcher.progressM >= MIN_COMPLETE_FRACTION * course.lengthM &&
      (isAtEnd || computePlanarDistanceM(to.point, course.endPoint) <= MAX_LATERAL_M);
    const advanceM = matcher.progressM - timer.progressM;
    if (advanceM > this.getMinAdvanceM(to.sample.t)) {
      // The part of a step that lies beyond the finish line is not race time.
      const courseFraction = isNearEnd ? Math.min(1, advanceM / step.straightM) : 1;
      const movingMs = interpolateLinear(from.sample.movingMs, to.sample.movingMs, courseFraction);
      timer.recordProgress(matcher.progressM, movingMs);
      this.progressTimeMs = to.sample.t;
    }

    if (this.phase === 'racing' && isNearEnd) {
      this.phase =
        timer.skippedM > MAX_SKIPPED_FRACTION * course.lengthM ? 'incomplete' : 'complete';
    }
    this.isFinal = isAtEnd;
  }

  /** A runner who stops just short of the end has finished, and may walk over the line later. */
  finalizeAfterStop(timeMs: number): void {
    if (this.phase !== 'racing' && timeMs - this.progressTimeMs >= FINISH_TIMEOUT_MS) {
      this.isFinal = true;
    }
  }

  /** The time run plus the charge for the rest, which is the whole route at the average pace. */
  getFinishRaceMs(): number {
    // With whole seconds, a displayed gap is the difference of the two displayed times.
    return roundToSecond(this.timer.getPaceMsPerM() * this.course.lengthM);
  }

  /** After completion, GPS drift towards the end must not extend the race. */
  private getMinAdvanceM(timeMs: number): number {
    return this.phase === 'racing' ? 0 : (STOP_SPEED_MPS * (timeMs - this.progressTimeMs)) / 1000;
  }
}
