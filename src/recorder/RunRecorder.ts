import { RunEngine } from '../engine/RunEngine';
import type { CancelTimer, Clock } from '../services/clock/Clock';
import type { LocationSource } from '../services/location/LocationSource';
import type { GeoPoint } from '../types/geo';
import type { LiveRun, RunCheckpoint, RunCommand, RunOutcome, RunPlan } from '../types/liveRun';
import type { Run } from '../types/run';
import type { Sample } from '../types/sample';
import type { SensorCache } from './SensorCache';

const TICK_INTERVAL_MS = 1000;

/**
 * Called after each batch of fixes, command and tick, and once more, with a null run and its
 * outcome, when it is closed. The background task awaits the result. An error affects no other
 * listener.
 */
export type RecorderListener = (
  run: LiveRun | null,
  previousRun: LiveRun | null,
  outcome?: RunOutcome,
) => Promise<void> | void;

interface RecorderDependencies {
  clock: Clock;
  location: LocationSource;
  sensorCache: SensorCache;
  logError: (error: unknown) => void;
}

/** True from START until FINISH, pauses included. */
export function isRunActive(run: LiveRun | null): boolean {
  return run !== null && run.metrics.status !== 'finishing';
}

/** Feeds fixes and commands to the engine. It needs neither React nor a timer. */
export class RunRecorder {
  private engine: RunEngine | null = null;
  private liveRun: LiveRun | null = null;
  private isTracking = false;
  private cancelTick: CancelTimer | null = null;
  private readonly listeners: RecorderListener[] = [];

  constructor(private readonly dependencies: RecorderDependencies) {
    dependencies.location.setTrackingListener({
      onFixes: (fixes) => this.handleFixes(fixes),
      onError: dependencies.logError,
    });
  }

  addListener(listener: RecorderListener): void {
    this.listeners.push(listener);
  }

  getSamples(): readonly Sample[] {
    return this.getEngine().samples;
  }

  /** Rejects, and leaves no run, when location tracking cannot start. */
  startRun(plan: RunPlan): Promise<void> {
    return this.startTracking(new RunEngine(plan));
  }

  resumeInterruptedRun(plan: RunPlan, checkpoint: RunCheckpoint): Promise<void> {
    const engine = RunEngine.restore(plan, checkpoint);
    engine.applyCommand('resume', this.dependencies.clock.now());
    return this.startTracking(engine);
  }

  async finishInterruptedRun(plan: RunPlan, checkpoint: RunCheckpoint): Promise<void> {
    const engine = RunEngine.restore(plan, checkpoint);
    engine.applyCommand('finish', Date.parse(checkpoint.lastFlushAt));
    this.setEngine(engine);
    await this.publishSnapshot();
  }

  /** Does nothing when no run is active. */
  async applyCommand(command: RunCommand): Promise<void> {
    if (!this.isTracking) return;
    this.getEngine().applyCommand(command, this.dependencies.clock.now());
    await Promise.all([this.publishSnapshot(), command === 'finish' && this.stopTracking()]);
  }

  /** Publishes the passage of time, which advances the timer and detects a lost signal. */
  async handleTick(): Promise<void> {
    if (this.isTracking) await this.publishSnapshot();
  }

  buildRun(): Run {
    return this.getEngine().buildRun('phone');
  }

  /** Forgets the run, if there is one, and stops tracking. */
  async closeRun(outcome: RunOutcome): Promise<void> {
    this.engine = null;
    await Promise.all([this.liveRun && this.publishSnapshot(outcome), this.stopTracking()]);
  }

  private async handleFixes(fixes: readonly GeoPoint[]): Promise<void> {
    // The system restarts the location task after a crash, when there is no run to receive it.
    if (!this.isTracking) return this.stopTracking();

    const engine = this.getEngine();
    const sensors = this.dependencies.sensorCache.getReadings();
    const sortedFixes = [...fixes].sort((left, right) => left.t - right.t);
    for (const fix of sortedFixes) engine.addFix(fix, sensors);
    await this.publishSnapshot();
  }

  private async startTracking(engine: RunEngine): Promise<void> {
    // Set first, because a fix can arrive before startTracking resolves.
    this.setEngine(engine);
    this.isTracking = true;
    try {
      await this.dependencies.location.startTracking();
    } catch (error) {
      await this.closeRun('discarded');
      throw error;
    }
    this.scheduleTick();
    await this.publishSnapshot();
  }

  /** A failure is only logged, because the next fix stops tracking again. */
  private stopTracking(): Promise<void> {
    this.isTracking = false;
    this.cancelTick?.();
    return this.dependencies.location.stopTracking().catch(this.dependencies.logError);
  }

  private scheduleTick(): void {
    this.cancelTick = this.dependencies.clock.setTimer(() => {
      this.scheduleTick();
      this.handleTick().catch(this.dependencies.logError);
    }, TICK_INTERVAL_MS);
  }

  private async publishSnapshot(outcome?: RunOutcome): Promise<void> {
    const { clock, sensorCache, logError } = this.dependencies;
    const previousRun = this.liveRun;
    const run = this.engine && {
      plan: this.engine.plan,
      metrics: this.engine.getMetrics(clock.now()),
      sensors: sensorCache.getReadings(),
    };
    this.liveRun = run;

    const pendingResults: Promise<void>[] = [];
    for (const listener of this.listeners) {
      try {
        const result = listener(run, previousRun, outcome);
        if (result) pendingResults.push(result.catch(logError));
      } catch (error) {
        logError(error);
      }
    }
    if (pendingResults.length > 0) await Promise.all(pendingResults);
  }

  private setEngine(engine: RunEngine): void {
    if (this.engine) throw new Error(`Run "${this.engine.plan.runId}" is still in progress`);
    this.engine = engine;
  }

  private getEngine(): RunEngine {
    if (!this.engine) throw new Error('No run is in progress');
    return this.engine;
  }
}
