import { SIGNAL_GAP_MS } from './gpsState';
import { isTimeInRange, type RunFix } from './RunFix';

/** A receiver and a phone whose clocks are both right differ by less than this. */
const MAX_CLOCK_SKEW_MS = 2000;
/** A clock is wrong once this many consecutive fixes, delivered over this long, do not fit. */
const MIN_MISFIT_COUNT = 3;
const MIN_MISFIT_MS = 4000;
/** After a signal gap, a fix that is older than this is late, or its clock has fallen behind. */
const MAX_FRESH_DELAY_MS = 20_000;

interface DeliveredFix {
  fix: RunFix;
  receivedAtMs: number;
}

/** Converts system times and fix times to run time: the system's clock, never set back. */
export class RunClock {
  lastEventMs: number;
  /** The time of START or of the last command. */
  lastCommandMs: number;
  /** A fix must be later than this. */
  private lastFixMs: number;
  private isInterrupted = false;
  private systemOffsetMs = 0;
  private fixOffsetMs = 0;
  /** Consecutive fixes whose times do not fit. */
  private misfits: DeliveredFix[] = [];

  constructor(startedAtMs: number) {
    this.lastEventMs = startedAtMs;
    this.lastCommandMs = startedAtMs;
    this.lastFixMs = startedAtMs - 1;
  }

  convertSystemTime(systemMs: number): number {
    if (!isTimeInRange(systemMs)) return this.lastEventMs;
    return Math.max(this.lastEventMs, Math.round(systemMs) + this.systemOffsetMs);
  }

  /** Passes on each fix whose time is certain, after setting its `t` to run time. */
  convertFix(fix: RunFix, receivedAtMs: number, onFix: (fix: RunFix) => void): void {
    if (this.isOnTime(fix.t + this.fixOffsetMs, receivedAtMs + this.systemOffsetMs)) {
      if (this.misfits.length > 0) this.releaseMisfits(fix.t - 1, onFix);
      this.releaseFix(fix, onFix);
    } else if (this.addMisfit(fix, receivedAtMs)) {
      this.correctOffsets();
      this.releaseMisfits(fix.t, onFix);
    }
  }

  recordCommand(timeMs: number): void {
    this.lastEventMs = timeMs;
    this.lastCommandMs = timeMs;
    if (this.isInterrupted) this.lastFixMs = Math.max(this.lastFixMs, timeMs - 1);
    this.isInterrupted = false;
    this.misfits = [];
  }

  /** No fix is taken between a crash and the next command, so an older one is cached or wrong. */
  recordCrash(timeMs: number): void {
    this.recordCommand(timeMs);
    this.lastFixMs = timeMs;
    this.isInterrupted = true;
  }

  private isOnTime(timeMs: number, deliveryMs: number): boolean {
    const intervalMs = timeMs - this.lastFixMs;
    if (intervalMs <= 0 || timeMs > deliveryMs + MAX_CLOCK_SKEW_MS) return false;
    return intervalMs < SIGNAL_GAP_MS || deliveryMs - timeMs <= MAX_FRESH_DELAY_MS;
  }

  /** Returns whether the misfits now show that a clock is wrong. */
  private addMisfit(fix: RunFix, receivedAtMs: number): boolean {
    const lastMisfitMs = this.misfits.at(-1)?.fix.t ?? -Infinity;
    if (fix.t === lastMisfitMs) return false;
    if (fix.t < lastMisfitMs) this.misfits = [];
    this.misfits.push({ fix, receivedAtMs });
    const durationMs = receivedAtMs - this.misfits[0].receivedAtMs;
    return this.misfits.length >= MIN_MISFIT_COUNT && durationMs >= MIN_MISFIT_MS;
  }

  private correctOffsets(): void {
    const [first, second] = this.misfits;
    // After the system's clock was set back, the first one follows the last event by one interval.
    const setBackMs = this.lastEventMs - (first.receivedAtMs + this.systemOffsetMs);
    if (setBackMs > 0) this.systemOffsetMs += Math.round(setBackMs) + second.fix.t - first.fix.t;
    // The fix that was delivered soonest gives the best estimate of the receiver's error.
    const minDelayMs = this.misfits.reduce(
      (delayMs, { fix, receivedAtMs }) => Math.min(delayMs, receivedAtMs - fix.t),
      Infinity,
    );
    this.fixOffsetMs = Math.round(minDelayMs) + this.systemOffsetMs;
  }

  /** Releases the misfits that are new and stamped no later than maxStampMs, and drops the rest. */
  private releaseMisfits(maxStampMs: number, onFix: (fix: RunFix) => void): void {
    for (const { fix } of this.misfits.splice(0)) {
      const isNew = fix.t + this.fixOffsetMs > this.lastFixMs;
      if (isNew && fix.t <= maxStampMs) this.releaseFix(fix, onFix);
    }
  }

  private releaseFix(fix: RunFix, onFix: (fix: RunFix) => void): void {
    fix.t += this.fixOffsetMs;
    if (!fix.isWeak) this.lastFixMs = fix.t;
    if (fix.t > this.lastEventMs) this.lastEventMs = fix.t;
    onFix(fix);
  }
}
