import type { CancelTimer, Clock } from '../../src/services/clock/Clock';

interface Timer {
  callback: () => void;
  dueAtElapsedMs: number;
}

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  /** Set to true to simulate a locked Android phone, on which time passes but no timer fires. */
  areTimersSuspended = false;

  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private startTimeMs: number) {}

  now(): number {
    return this.startTimeMs + this.elapsedMs;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { callback, dueAtElapsedMs: this.elapsedMs + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Lets durationMs pass, and fires the timers that become due in order. */
  advanceTime(durationMs: number): void {
    const endElapsedMs = this.elapsedMs + durationMs;
    let timer = this.findNextTimer();
    while (timer && timer.dueAtElapsedMs <= endElapsedMs && !this.areTimersSuspended) {
      this.timers.delete(timer);
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueAtElapsedMs);
      timer.callback();
      timer = this.findNextTimer();
    }
    this.elapsedMs = endElapsedMs;
  }

  /** Changes the time as the system settings do, which affects no timer. */
  setTime(timeMs: number): void {
    this.startTimeMs = timeMs - this.elapsedMs;
  }

  private findNextTimer(): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of this.timers) {
      if (!nextTimer || timer.dueAtElapsedMs < nextTimer.dueAtElapsedMs) nextTimer = timer;
    }
    return nextTimer;
  }
}
