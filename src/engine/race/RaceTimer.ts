import type { RaceStep } from './raceStep';
import type { RaceStart } from './StartDetector';

/** Progress can exceed the distance run by this much, as at a cut corner, without a charge. */
const MAX_FREE_JUMP_M = 50;

/** Measures race time. Course distance that was not run is charged at the race's average pace. */
export class RaceTimer {
  /** The progress after the start that was not run in moving time. */
  chargedM = 0;
  /** The part of chargedM that can make a race incomplete: all but that of auto-pauses. */
  skippedM = 0;
  /** The furthest progress that has been timed. */
  progressM: number;
  private progressMovingMs: number;
  /** The totals of the steps since progressM increased. */
  private timedM = 0;
  private autoPausedM = 0;
  private hasManualPause = false;
  /** The furthest offset that the steps before those account for. */
  private accountedM = 0;

  constructor(readonly start: RaceStart) {
    this.progressM = start.offsetM;
    this.progressMovingMs = start.movingMs;
  }

  addStep(step: RaceStep): void {
    this.timedM += step.timedM;
    this.autoPausedM += step.autoPausedM;
    this.hasManualPause ||= step.hasManualPause;
  }

  recordProgress(progressM: number, movingMs: number): void {
    const untimedM = Math.max(0, progressM - this.progressM - this.timedM);
    const autoPausedM = Math.min(untimedM, this.autoPausedM);
    const coveredM = this.timedM + this.autoPausedM;
    const jumpM = progressM - Math.max(this.accountedM, this.progressM) - coveredM;
    let skippedM = 0;
    if (this.hasManualPause) skippedM = untimedM - autoPausedM;
    else if (jumpM > MAX_FREE_JUMP_M) skippedM = jumpM;
    this.skippedM += skippedM;
    this.chargedM += skippedM + autoPausedM;

    this.accountedM = Math.max(this.accountedM, this.progressM + coveredM);
    this.progressM = progressM;
    this.progressMovingMs = movingMs;
    this.timedM = 0;
    this.autoPausedM = 0;
    this.hasManualPause = false;
  }

  /** The average pace over the course distance that was run, or 0 before there is any. */
  getPaceMsPerM(): number {
    const runM = this.getRunDistanceM();
    return runM > 0 ? (this.progressMovingMs - this.start.movingMs) / runM : 0;
  }

  getRunDistanceM(): number {
    return this.progressM - this.start.offsetM - this.chargedM;
  }

  /** The race time at the run's movingMs, with a late start and chargedM charged at paceMsPerM. */
  getRaceMs(movingMs: number, chargedM: number, paceMsPerM: number): number {
    const chargeMs = (this.start.offsetM + chargedM) * paceMsPerM;
    return Math.round(movingMs - this.start.movingMs + chargeMs);
  }

  /** The charge for the course distance that was covered during auto-pauses. */
  getAutoPauseChargeMs(): number {
    return (this.chargedM - this.skippedM) * this.getPaceMsPerM();
  }
}
