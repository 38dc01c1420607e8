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
/** A gap is timed by the clock up to this fraction above the runner's own speed. */
const GAP_TOLERANCE_FRACTION = 0.25;
/** Beyond this fraction it was not covered on foot. */
const GAP_RIDE_FRACTION = 0.5;
/** A gap can have taken the runner to any pass of the route, until progress shows otherwise. */
const MIN_GAP_ADVANCE_M = 50;

/** A step with no fixes in it, and the progress before it. */
interface Gap {
  step: RaceStep;
  progressM: number;
  /** The part of it that lies before the finish line. */
  timedFraction: number;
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
  private readonly openGaps: Gap[] = [];

  // The sums over the steps since progressM increased.
  private timedM = 0;
  /** Distance that has no time of its own, but was not skipped. */
  private onFootM = 0;
  private positionErrorM = 0;
  private toleranceM = TOLERANCES_M.moving;

  /** A position error adds up to maxPositionErrorM to the tolerance. */
  constructor(
    readonly start: RaceStart,
    private readonly maxPositionErrorM: number,
  ) {
    this.progressM = start.offsetM;
    this.estimatedDistanceM = start.offsetM;
    this.progressMovingMs = start.movingMs;
  }

  addStep(step: RaceStep): void {
    const { kind } = step;
    this.timedM += step.timedM;
    if (TOLERANCES_M[kind] < this.toleranceM) this.toleranceM = TOLERANCES_M[kind];
    if (kind === 'skipped') this.accountedM = 0;
    if (kind === 'positionError') this.positionErrorM += step.straightM;
    if (kind === 'stopped' || kind === 'unobserved') {
      this.onFootM += Math.min(step.straightM, MIN_GAP_ADVANCE_M);
    }
    if (step.gapM === 0) return;
    this.openGaps.push({ step, progressM: this.progressM, timedFraction: 1 });
    // The straight line of a gap that is not a ride was covered on foot.
    if (kind === 'moving') this.onFootM += Math.max(0, step.straightM - step.timedM);
  }

  /** If `step` is an open gap, only this fraction of it is timed. */
  shortenGap(step: RaceStep, timedFraction: number): void {
    const gap = this.openGaps.at(-1);
    if (gap?.step === step) gap.timedFraction = timedFraction;
  }

  recordProgress(progressM: number, movingMs: number): void {
    let gapM = 0;
    while (this.openGaps.length > 0 && progressM - this.openGaps[0].progressM > MIN_GAP_ADVANCE_M) {
      gapM += this.closeGap(this.openGaps[0], progressM);
      this.openGaps.shift();
    }
    const untimedM = progressM - Math.max(this.accountedM, this.progressM) - this.timedM;
    const errorM = Math.min(this.positionErrorM, this.maxPositionErrorM);
    if (untimedM > Math.max(this.toleranceM + errorM, gapM * GAP_TOLERANCE_FRACTION)) {
      const unexplainedM = Math.max(0, untimedM - this.onFootM);
      this.estimatedDistanceM += untimedM;
      if (unexplainedM > gapM * GAP_RIDE_FRACTION) this.skippedDistanceM += unexplainedM + gapM;
    }
    this.accountedM = Math.max(this.accountedM, this.progressM + this.timedM);
    this.progressM = progressM;
    this.progressMovingMs = movingMs;
    this.timedM = 0;
    this.onFootM = 0;
    this.positionErrorM = 0;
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

  /** Returns gapM if the runner moved in the gap. An unobserved one is then timed by the clock. */
  private closeGap({ step, timedFraction }: Gap, progressM: number): number {
    const { kind, durationMs, movingMs, timedM, gapM } = step;
    if (kind !== 'unobserved') return gapM;
    const advanceM = progressM - this.progressM - this.timedM;
    const driftM = Math.max(
      MIN_GAP_ADVANCE_M,
      computeReachM(STOP_SPEED_MPS, timedFraction * durationMs),
    );
    if (advanceM <= driftM) return 0;
    this.unobservedMs += timedFraction * (durationMs - movingMs);
    this.timedM += timedFraction * (gapM - timedM);
    return timedFraction * gapM;
  }
}
