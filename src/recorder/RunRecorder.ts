import { CourseGuide } from '../engine/guidance/CourseGuide';
import { RunEngine } from '../engine/RunEngine';
import type { AppLifecycle } from '../services/appLifecycle/AppLifecycle';
import type { GeoPoint } from '../types/geo';
import type {
  Draft,
  LiveRun,
  RunCheckpoint,
  RunCommand,
  RunOutcome,
  RunPlan,
} from '../types/liveRun';
import type { Run } from '../types/run';
import type { Sample } from '../types/sample';
import type { SensorCache } from './SensorCache';
import { TrackingSession, type TrackingDependencies } from './TrackingSession';

/** In the background, every fix is recorded, but only every second one is published. */
const BACKGROUND_INTERVAL_MS = 1500;

/**
 * Called after each command and published fix or tick, and once more, with a null run and its
 * outcome, when it is closed. The background task awaits the result. An error affects no other
 * listener.
 */
export type RecorderListener = (
  run: LiveRun | null,
  previousRun: LiveRun | null,
  outcome?: RunOutcome,
) => Promise<void> | void;

interface RecorderDependencies extends TrackingDependencies {
  appLifecycle: AppLifecycle;
  sensorCache: SensorCache;
}

/** True from START until FINISH, pauses included. */
export function isRunActive(run: LiveRun | null): boolean {
  return run !== null && run.metrics.status !== 'finishing';
}

/** Feeds fixes and commands to the engine. It needs neither React nor a timer. */
export class RunRecorder {
  private engine: RunEngine | null = null;
  private guide: CourseGuide | null = null;
  private liveRun: LiveRun | null = null;
  private readonly session: TrackingSession;
  private hasFixSinceTick = false;
  private publishedAtMs = -Infinity;
  private readonly listeners: RecorderListener[] = [];

  constructor(private readonly dependencies: RecorderDependencies) {
    this.session = new TrackingSession(dependencies, () => this.handleTick());
    dependencies.location.setTrackingListener({
      onFixes: (fixes) =>
        this.session.isActive ? this.handleFixes(fixes) : this.handleUntrackedFixes(fixes),
      onError: dependencies.logError,
    });
  }

  addListener(listener: RecorderListener): void {
    this.listeners.push(listener);
  }

  /** The kept samples that are final. They can lag behind the metrics. */
  getSamples(): readonly Sample[] {
    return this.getEngine().keptSamples;
  }

  getProvisionalSamples(): readonly Sample[] {
    return this.getEngine().getProvisionalSamples();
  }

  /** The parts of a Draft that a snapshot does not hold. */
  getDraftContent(): Pick<Draft, 'samples' | 'commands' | 'race'> {
    const engine = this.getEngine();
    return { samples: engine.samples, commands: engine.commands, race: engine.getRaceReference() };
  }

  /** Rejects, and leaves no run, when location tracking cannot start. */
  startRun(plan: RunPlan): Promise<void> {
    return this.startRecording(new RunEngine(plan));
  }

  resumeInterruptedRun(plan: RunPlan, checkpoint: RunCheckpoint): Promise<void> {
    const engine = new RunEngine(plan, checkpoint);
    engine.applyCommand('resume', this.dependencies.clock.now());
    return this.startRecording(engine);
  }

  async finishInterruptedRun(plan: RunPlan, checkpoint: RunCheckpoint): Promise<void> {
    const engine = new RunEngine(plan, checkpoint);
    engine.finishAtCheckpoint();
    this.setEngine(engine);
    await this.publishSnapshot();
  }

  /**
   * Does nothing when the command does not apply. RESUME also continues a finished run, and rejects
   * with the run still finished when location tracking cannot start.
   */
  async applyCommand(command: RunCommand): Promise<void> {
    if (command === 'resume' && this.engine && !this.session.isActive)
      await this.session.startTracking();
    if (!this.session.isActive) return;
    this.getEngine().applyCommand(command, this.dependencies.clock.now());
    await Promise.all([
      this.publishSnapshot(),
      command === 'finish' && this.session.stopTracking(),
    ]);
  }

  /** Publishes the passage of time, which advances the timer and detects a lost signal. */
  async handleTick(): Promise<void> {
    if (!this.session.isActive) return;
    const { appLifecycle, clock, sensorCache } = this.dependencies;
    // With no timer on screen, a tick adds nothing to what the last fix published.
    const isRedundant = this.hasFixSinceTick && !appLifecycle.isInForeground();
    this.hasFixSinceTick = false;
    if (isRedundant) return;
    this.getEngine().addCadence(sensorCache.getReadings().cadence, clock.now());
    await this.publishSnapshot();
  }

  buildRun(): Run {
    return this.getEngine().buildRun('phone');
  }

  /** Forgets the run, if there is one, and stops tracking. */
  async closeRun(outcome: RunOutcome): Promise<void> {
    this.engine = null;
    await Promise.all([this.liveRun && this.publishSnapshot(outcome), this.session.stopTracking()]);
  }

  private handleFixes(fixes: readonly GeoPoint[]): Promise<void> {
    this.hasFixSinceTick = true;
    this.addFixes(this.getEngine(), fixes);
    const { appLifecycle, clock } = this.dependencies;
    // The absolute value keeps snapshots coming when the clock is set back.
    const isDue = Math.abs(clock.now() - this.publishedAtMs) >= BACKGROUND_INTERVAL_MS;
    return isDue || appLifecycle.isInForeground() ? this.publishSnapshot() : Promise.resolve();
  }

  /** A fix from before FINISH can still arrive. The system also restarts tracking after a crash. */
  private async handleUntrackedFixes(fixes: readonly GeoPoint[]): Promise<void> {
    const sampleCount = this.engine?.samples.length;
    if (this.engine) this.addFixes(this.engine, fixes);
    const hasNewSamples = this.engine?.samples.length !== sampleCount;
    await Promise.all([hasNewSamples && this.publishSnapshot(), this.session.stopTracking()]);
  }

  private addFixes(engine: RunEngine, fixes: readonly GeoPoint[]): void {
    const sensors = this.dependencies.sensorCache.getReadings();
    const receivedAtMs = this.dependencies.clock.now();
    if (fixes.length === 1) return engine.addFix(fixes[0], sensors, receivedAtMs);
    const sortedFixes = [...fixes].sort((left, right) => left.t - right.t);
    for (const fix of sortedFixes) engine.addFix(fix, sensors, receivedAtMs);
  }

  private async startRecording(engine: RunEngine): Promise<void> {
    this.setEngine(engine);
    try {
      await this.session.startTracking();
    } catch (error) {
      await this.closeRun('discarded');
      throw error;
    }
    await this.publishSnapshot();
  }

  private async publishSnapshot(outcome?: RunOutcome): Promise<void> {
    const { logError } = this.dependencies;
    const previousRun = this.liveRun;
    const run = this.engine && this.createSnapshot(this.engine);
    this.liveRun = run;

    let pendingResults: Promise<void>[] | undefined;
    for (let index = 0; index < this.listeners.length; index += 1) {
      try {
        const result = this.listeners[index](run, previousRun, outcome);
        if (result) (pendingResults ??= []).push(result.catch(logError));
      } catch (error) {
        logError(error);
      }
    }
    if (pendingResults) await Promise.all(pendingResults);
  }

  private createSnapshot(engine: RunEngine): LiveRun {
    const { clock, sensorCache } = this.dependencies;
    this.publishedAtMs = clock.now();
    const metrics = engine.getMetrics(this.publishedAtMs);
    const guidance = this.guide?.updateGuidance(metrics);
    return { plan: engine.plan, metrics, sensors: sensorCache.getReadings(), guidance };
  }

  private setEngine(engine: RunEngine): void {
    if (this.engine) throw new Error(`Run "${this.engine.plan.runId}" is still in progress`);
    const { race } = engine.plan;
    this.engine = engine;
    this.guide = race?.kind === 'route' ? new CourseGuide(race) : null;
  }

  private getEngine(): RunEngine {
    if (!this.engine) throw new Error('No run is in progress');
    return this.engine;
  }
}
