export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The runner can set this clock back. */
  now(): number;
  /** Android does not fire timers while the screen is locked. */
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}
