import { isTimeInRange, type RunFix } from './RunFix';

/** A receiver and a phone whose clocks are both right differ by less than this. */
const MAX_CLOCK_SKEW_MS = 2000;
/** A clock is wrong once this many consecutive fixes, delivered over this long, do not fit. */
const MIN_MISFIT_COUNT = 3;
const MIN_MISFIT_MS = 4000;

interface DeliveredFix {
  fix: RunFix;
  receivedAtMs: number;
}

/** Converts system times and fix times to run time: the system's clock, never set back. */
export class RunClock {
  private systemOffsetMs = 0;
  private fixOffsetMs = 0;
  /** Consecutive fixes that are stamped before the last fix or after their delivery. */
  private misfits: DeliveredFix[] = [];

  /** With a null lastFixMs, the first fix must not be older than the last command. */
  constructor(
    public lastEventMs: number,
    private lastFixMs: number | null,
  ) {}

  convertSystemTime(systemMs: number): number {
    if (!isTimeInRange(systemMs)) return this.lastEventMs;
    return Math.max(this.lastEventMs, Math.round(systemMs) + this.systemOffsetMs);
  }

  /** Sets fix.t to run time if it lies between the last fix and the delivery. Otherwise it is a misfit. */
  stampFix(fix: RunFix, receivedAtMs: number): boolean {
    const timeMs = fix.t + this.fixOffsetMs;
    const isNew = this.lastFixMs === null ? timeMs >= this.lastEventMs : timeMs > this.lastFixMs;
    if (!isNew || timeMs > receivedAtMs + this.systemOffsetMs + MAX_CLOCK_SKEW_MS) return false;
    fix.t = timeMs;
    this.lastFixMs = timeMs;
    if (timeMs > this.lastEventMs) this.lastEventMs = timeMs;
    if (this.misfits.length > 0) this.misfits = [];
    return true;
  }

  /** Returns no fix until the misfits show that a clock is wrong, and then all of them, stamped. */
  addMisfit(fix: RunFix, receivedAtMs: number): RunFix[] {
    const lastMisfit = this.misfits.at(-1)?.fix;
    if (lastMisfit?.t === fix.t) return [];
    if (lastMisfit !== undefined && fix.t < lastMisfit.t) this.misfits = [];
    this.misfits.push({ fix, receivedAtMs });
    const isClockWrong =
      this.misfits.length >= MIN_MISFIT_COUNT &&
      receivedAtMs - this.misfits[0].receivedAtMs >= MIN_MISFIT_MS;
    return isClockWrong ? this.correctOffsets(this.misfits.splice(0)) : [];
  }

  recordCommand(timeMs: number): void {
    this.lastEventMs = timeMs;
    this.misfits = [];
  }

  private correctOffsets(misfits: readonly DeliveredFix[]): RunFix[] {
    const [first, second] = misfits;
    // After the system's clock was set back, the first misfit follows the last event by one interval.
    const setBackMs = this.lastEventMs - (first.receivedAtMs + this.systemOffsetMs);
    if (setBackMs > 0) this.systemOffsetMs += Math.round(setBackMs) + second.fix.t - first.fix.t;
    // The fix that was delivered soonest gives the best estimate of the receiver's error.
    const minDelayMs = misfits.reduce(
      (delayMs, { fix, receivedAtMs }) => Math.min(delayMs, receivedAtMs - fix.t),
      Infinity,
    );
    this.fixOffsetMs = Math.round(minDelayMs) + this.systemOffsetMs;
    return misfits.flatMap(({ fix, receivedAtMs }) =>
      this.stampFix(fix, receivedAtMs) ? fix : [],
    );
  }
}
