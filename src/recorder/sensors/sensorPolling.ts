import type { Clock } from '../../services/clock/Clock';
import { isRunActive, type RecorderListener } from '../RunRecorder';

/** Under half the age at which a reading is stale, so that one failed poll shows no dash. */
const POLL_INTERVAL_MS = 4000;

/** The use of one sensor from START to FINISH. */
interface SensorSession {
  /** Not called again until its result has settled. */
  poll(): Promise<void>;
  /** Can be called while a poll is pending. */
  stop(): Promise<void>;
}

export interface PollingDependencies {
  clock: Clock;
  logError: (error: unknown) => void;
}

class SessionPoller {
  private lastPollAtMs = -Infinity;
  private isPollPending = false;
  private hasLoggedError = false;

  constructor(
    private readonly session: SensorSession,
    private readonly logError: (error: unknown) => void,
  ) {}

  pollIfDue(nowMs: number): void {
    // The absolute value keeps polls going when the clock is set back.
    if (this.isPollPending || Math.abs(nowMs - this.lastPollAtMs) < POLL_INTERVAL_MS) return;
    this.lastPollAtMs = nowMs;
    void this.pollSession();
  }

  stopSession(): void {
    this.session.stop().catch((error) => this.logFirstError(error));
  }

  private async pollSession(): Promise<void> {
    this.isPollPending = true;
    try {
      await this.session.poll();
    } catch (error) {
      this.logFirstError(error);
    }
    this.isPollPending = false;
  }

  private logFirstError(error: unknown): void {
    if (!this.hasLoggedError) this.logError(error);
    this.hasLoggedError = true;
  }
}

/**
 * Starts a session for each run and polls it on recorder updates, which continue on a locked phone
 * when timers do not. The recorder never waits for a sensor.
 */
export function createSensorPoller(
  { clock, logError }: PollingDependencies,
  startSession: () => SensorSession,
): RecorderListener {
  let poller: SessionPoller | null = null;

  return (run) => {
    if (isRunActive(run)) {
      poller ??= new SessionPoller(startSession(), logError);
      poller.pollIfDue(clock.now());
    } else {
      poller?.stopSession();
      poller = null;
    }
  };
}
