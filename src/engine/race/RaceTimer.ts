import type { RaceStep } from './raceStep';
import type { RaceStart } from './StartDetector';

/** Progress can exceed the distance run by this much, as at a cut corner, without a charge. */
const MAX_FREE_JUMP_M = 50;

/** Measures race time. Course distance that was not run is charged at the race's average pace. */
export class RaceTimer {
  /** The progress after the start that was not run. */
  skippedM = 0;
  /** The furthest progress that has been timed. */
  progressM: number;
  private progressMovingMs: number;
  /** The distance run, and whether there was a pause, since progressM increased. */
  private timedM = 0;
  private hasManualPause = false;
  /** The furthest offset that the distance run accounts for. */
  private accountedM = 0;

  constructor(readonly start: RaceStart) {
    this.progressM = start.offsetM;
    this.progressMovingMs = start.movingMs;
  }

  addStep(step: RaceStep): void {
    this.timedM += step.timedM;
    this.hasManualPause ||= step.hasManualPause;
    this.accountedM = Math.max(this.accountedM, this.progressM + this.timedM);
  }

  recordProgress(progressM: number, movingMs: number): void {
    if (this.hasManualPause) {
      this.skippedM += Math.max(0, progressM - this.progressM - this.timedM);
    } else if (progressM - this.accountedM > MAX_FREE_JUMP_M) {
      this.skippedM += progressM - this.accountedM;
    }
    this.progressM = progressM;
    this.progressMovingMs = movingMs;
    this.timedM = 0;
    this.hasManualPause = false;
  }

  /** The average pace over the course distance that was run, or 0 before there is any. */
  getPaceMsPerM(): number {
    const runM = this.getRunDistanceM();
    return runM > 0 ? (this.progressMovingMs - this.start.movingMs) / runM : 0;
  }

  getRunDistanceM(): number {
    return this.progressM - this.start.offsetM - this.skippedM;
  }

  /** The race time at the run's movingMs, by when skippedM had been skipped. */
  getRaceMs(movingMs: number, skippedM: number): number {
    const chargeMs = (this.start.offsetM + skippedM) * this.getPaceMsPerM();
    return Math.round(movingMs - this.start.movingMs + chargeMs);
  }
}
