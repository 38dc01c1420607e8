import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import { GAP_SPEED_RATIO, type RaceStep, type StepKind } from './raceStep';
import type { RaceStart } from './StartDetector';

/** By the kind of step, the progress beyond the timed distance that needs no estimate. */
const TOLERANCES_M: Record<StepKind, number> = {
  // A corner that was cut, or that the route's own recording overshot.
  moving: 50,
  // GPS drift.
  stopped: 15,
  unobserved: 15,
  skipped: 0,
};
/** A runner who advanced further than this in an unobserved step has run on. */
const MIN_UNOBSERVED_ADVANCE_M = 50;

/** The sums of the steps since progress last increased. */
interface StepTotals {
  timedM: number;
  stoppedM: number;
  toleranceM: number;
  unobservedSteps: RaceStep[];
}

function createStepTotals(): StepTotals {
  return { timedM: 0, stoppedM: 0, toleranceM: TOLERANCES_M.moving, unobservedSteps: [] };
}

/** Measures race time. Course distance that was not run is estimated at the race's average pace. */
export class RaceTimer {
  /** The furthest progress that has been timed. */
  progressM: number;
  /** The part of progressM whose time is estimated, a late start included. */
  estimatedDistanceM: number;
  /** The part of that, after the start, which was paused, ridden or cut short. */
  skippedDistanceM = 0;
  private progressMovingMs: number;
  /** The clock time of the unobserved steps in which the runner ran on. */
  private unobservedMs = 0;
  /** The furthest offset that the timed distance accounts for. A detour takes it past progressM. */
  private accountedM = 0;
  private steps = createStepTotals();

  constructor(readonly start: RaceStart) {
    this.progressM = start.offsetM;
    this.estimatedDistanceM = start.offsetM;
    this.progressMovingMs = start.movingMs;
  }

  addStep(step: RaceStep): void {
    const { steps } = this;
    steps.timedM += step.timedM;
    if (step.kind === 'moving') return;
    steps.toleranceM = Math.min(steps.toleranceM, TOLERANCES_M[step.kind]);
    if (step.kind === 'skipped') this.accountedM = 0;
    else steps.stoppedM += Math.min(step.straightM, MIN_UNOBSERVED_ADVANCE_M);
    if (step.kind === 'unobserved') steps.unobservedSteps.push(step);
  }

  recordProgress(progressM: number, movingMs: number): void {
    const { steps } = this;
    for (const step of steps.unobservedSteps) this.timeUnobservedStep(step, progressM);
    const untimedM = progressM - Math.max(this.accountedM, this.progressM) - steps.timedM;
    if (untimedM > steps.toleranceM) {
      this.estimatedDistanceM += untimedM;
      this.skippedDistanceM += Math.max(0, untimedM - steps.stoppedM);
    }
    this.accountedM = Math.max(this.accountedM, this.progressM + steps.timedM);
    this.progressM = progressM;
    this.progressMovingMs = movingMs;
    this.steps = createStepTotals();
  }

  /** The race time at the run's movingMs, without the time of estimatedDistanceM. */
  getTimedMs(movingMs: number): number {
    return movingMs - this.start.movingMs + this.unobservedMs;
  }

  getTimedDistanceM(): number {
    return this.progressM - this.estimatedDistanceM;
  }

  /** The average pace over the timed distance, or 0 before there is any. */
  getPaceMsPerM(): number {
    const distanceM = this.getTimedDistanceM();
    return distanceM > 0 ? this.getTimedMs(this.progressMovingMs) / distanceM : 0;
  }

  private timeUnobservedStep({ durationMs, movingMs, pathM }: RaceStep, progressM: number): void {
    const advanceM = progressM - this.progressM - this.steps.timedM;
    const minAdvanceM = Math.max(
      MIN_UNOBSERVED_ADVANCE_M,
      computeReachM(STOP_SPEED_MPS, durationMs),
    );
    if (advanceM <= minAdvanceM) return;
    this.unobservedMs += durationMs - movingMs;
    this.steps.timedM += pathM * GAP_SPEED_RATIO;
  }
}
