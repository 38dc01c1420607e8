import { SIGNAL_GAP_MS } from '../recording/gpsState';
import { computeReachM, STOP_SPEED_MPS } from '../samples/speed';
import type { RaceStep, StepKind } from './raceStep';
import type { RaceStart } from './StartDetector';

/** By the kind of step, the progress beyond the timed distance that needs no estimate. */
const TOLERANCES_M: Record<StepKind, number> = {
  // A cut corner, or the GPS error of the route or the race.
  moving: 50,
  positionError: 50,
  // GPS drift.
  stopped: 15,
  unobserved: 15,
  skipped: 0,
};
/** With no fix, the runner may have covered this fraction more than the estimated path. */
const GAP_TOLERANCE_FRACTION = 0.5;
/** A gap can have taken the runner to any pass of the route, until progress shows otherwise. */
const MIN_GAP_ADVANCE_M = 50;

/** A step with no fixes in it, and the progress before it. */
interface Gap {
  step: RaceStep;
  progressM: number;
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
  /** These three describe the steps since progressM increased. */
  private timedM = 0;
  private stoppedM = 0;
  private toleranceM = TOLERANCES_M.moving;
  private openGaps: Gap[] = [];

  constructor(readonly start: RaceStart) {
    this.progressM = start.offsetM;
    this.estimatedDistanceM = start.offsetM;
    this.progressMovingMs = start.movingMs;
  }

  addStep(step: RaceStep): void {
    const { kind } = step;
    this.timedM += step.timedM;
    if (TOLERANCES_M[kind] < this.toleranceM) this.toleranceM = TOLERANCES_M[kind];
    if (kind === 'skipped') this.accountedM = 0;
    if (kind === 'stopped' || kind === 'unobserved') {
      this.stoppedM += Math.min(step.straightM, MIN_GAP_ADVANCE_M);
    }
    if (kind === 'unobserved' || (kind === 'moving' && step.durationMs >= SIGNAL_GAP_MS)) {
      this.openGaps.push({ step, progressM: this.progressM });
    }
  }

  recordProgress(progressM: number, movingMs: number): void {
    while (this.openGaps.length > 0 && progressM - this.openGaps[0].progressM > MIN_GAP_ADVANCE_M) {
      this.closeGap(this.openGaps[0].step, progressM);
      this.openGaps.shift();
    }
    const untimedM = progressM - Math.max(this.accountedM, this.progressM) - this.timedM;
    if (untimedM > this.toleranceM) {
      this.estimatedDistanceM += untimedM;
      this.skippedDistanceM += Math.max(0, untimedM - this.stoppedM);
    }
    this.accountedM = Math.max(this.accountedM, this.progressM + this.timedM);
    this.progressM = progressM;
    this.progressMovingMs = movingMs;
    this.timedM = 0;
    this.stoppedM = 0;
    this.toleranceM = TOLERANCES_M.moving;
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

  /** An unobserved step in which the runner advanced is timed by the clock, like any other gap. */
  private closeGap({ kind, durationMs, movingMs, pathM }: RaceStep, progressM: number): void {
    if (kind === 'unobserved') {
      const advanceM = progressM - this.progressM - this.timedM;
      if (advanceM <= Math.max(MIN_GAP_ADVANCE_M, computeReachM(STOP_SPEED_MPS, durationMs)))
        return;
      this.unobservedMs += durationMs - movingMs;
      this.timedM += pathM;
    }
    this.toleranceM += pathM * GAP_TOLERANCE_FRACTION;
  }
}
