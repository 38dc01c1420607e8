import type { CancelTimer, Clock } from '../services/clock/Clock';

export const INITIAL_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 16 * 60_000;

/** Calls retry with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_RETRY_DELAY_MS;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly retry: () => void,
  ) {}

  /** Does nothing while a retry is already scheduled. */
  scheduleRetry(): void {
    this.cancelTimer ??= this.clock.setTimer(() => {
      this.cancelTimer = null;
      this.delayMs = Math.min(2 * this.delayMs, MAX_RETRY_DELAY_MS);
      this.retry();
    }, this.delayMs);
  }

  /** Also returns to the initial delay. */
  cancelRetry(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.delayMs = INITIAL_RETRY_DELAY_MS;
  }
}
