import type { CancelTimer, Clock } from '../services/clock/Clock';
import type { LocationSource } from '../services/location/LocationSource';

const TICK_INTERVAL_MS = 1000;

export interface TrackingDependencies {
  clock: Clock;
  location: LocationSource;
  logError: (error: unknown) => void;
}

/** Keeps location tracking and a one-second tick running together. */
export class TrackingSession {
  isActive = false;
  private cancelTick: CancelTimer | null = null;

  constructor(
    private readonly dependencies: TrackingDependencies,
    private readonly onTick: () => Promise<void>,
  ) {}

  /** Rejects, and stays inactive, when location tracking cannot start. */
  async startTracking(): Promise<void> {
    // Set first, because a fix can arrive before the location source resolves.
    this.isActive = true;
    try {
      await this.dependencies.location.startTracking();
    } catch (error) {
      this.isActive = false;
      throw error;
    }
    if (this.isActive) this.scheduleTick();
  }

  /** A failure is only logged, because the next fix stops tracking again. */
  stopTracking(): Promise<void> {
    this.isActive = false;
    this.cancelTick?.();
    return this.dependencies.location.stopTracking().catch(this.dependencies.logError);
  }

  private scheduleTick(): void {
    this.cancelTick?.();
    this.cancelTick = this.dependencies.clock.setTimer(() => {
      this.scheduleTick();
      this.onTick().catch(this.dependencies.logError);
    }, TICK_INTERVAL_MS);
  }
}
