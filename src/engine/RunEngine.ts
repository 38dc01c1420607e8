import type {
  CommandEvent,
  RunCheckpoint,
  RunCommand,
  RunMetrics,
  RunPlan,
} from '../types/liveRun';
import type { RaceReference } from '../types/race';
import type { Run, SampleSource } from '../types/run';
import type { Sample, SensorReadings } from '../types/sample';
import { createRun } from './createRun';
import { clamp } from './interpolation';
import { KeptSampleStream } from './KeptSampleStream';
import { FixPipeline } from './recording/FixPipeline';
import { createProvisionalSamples } from './recording/provisionalSamples';
import { Recording } from './recording/Recording';
import { RunClock } from './recording/RunClock';
import type { InputFix } from './recording/RunFix';
import type { GapEvidence } from './recording/SignalGap';
import { computePaceSPerKm } from './stats/pace';

/**
 * One run, from plan.startedAt: FixPipeline → Recording → KeptSampleStream. It has no I/O and no
 * clock, so the system's time arrives with each call.
 */
export class RunEngine {
  /** The commands that applied. */
  commands: readonly CommandEvent[] = [];
  private readonly recording: Recording;
  private readonly clock: RunClock;
  private readonly pipeline: FixPipeline;
  private stream: KeptSampleStream;
  /** Null unless the status is `finishing`. */
  private finishedAtMs: number | null = null;

  /** With a checkpoint, the engine is manually paused at its lastFlushAt. */
  constructor(
    readonly plan: RunPlan,
    checkpoint?: RunCheckpoint,
  ) {
    this.recording = new Recording(plan, checkpoint?.samples ?? []);
    this.clock = new RunClock(Date.parse(plan.startedAt));
    this.pipeline = new FixPipeline(this.clock, this.recording);
    this.stream = new KeptSampleStream(this.recording.samples, plan.race);
    if (checkpoint) this.restoreCheckpoint(checkpoint);
  }

  /** What a Draft and the saved run store, rides included. */
  get samples(): readonly Sample[] {
    return this.recording.samples;
  }

  get keptSamples(): readonly Sample[] {
    return this.stream.rideFilter.keptSamples;
  }

  addFix(fix: InputFix, sensors: SensorReadings, receivedAtMs = fix.t): void {
    this.pipeline.addFix(fix, sensors, receivedAtMs);
    this.updateStream();
  }

  /** Reports the cadence between fixes, which shows whether the runner moves in a signal gap. */
  addCadence(cadence: number | null, nowMs: number): void {
    this.pipeline.addCadence(cadence, this.clock.convertSystemTime(nowMs));
  }

  /** Ignores a command that does not apply in the current status. RESUME also undoes FINISH. */
  applyCommand(command: RunCommand, nowMs: number): void {
    const t = this.clock.convertSystemTime(nowMs);
    if (this.executeCommand(command, t)) this.commands = [...this.commands, { t, command }];
  }

  /** Ends a restored run at its checkpoint. The runner did not press FINISH, so no command is kept. */
  finishAtCheckpoint(): void {
    this.executeCommand('finish', this.clock.lastEventMs);
  }

  /** Affects no later result. The totals can fall again when a stop or a ride is recognized. */
  getMetrics(nowMs: number): RunMetrics {
    const { recording, pipeline, stream } = this;
    const timeMs = this.finishedAtMs ?? this.clock.convertSystemTime(nowMs);
    const gap = pipeline.getGapEvidence(timeMs);
    const isAutoPaused = this.plan.autoPause && recording.isStandstill(gap);
    const status = isAutoPaused ? 'autoPaused' : recording.status;
    const { isRiding, lastRide } = stream.rideFilter;
    const movingMs = this.getMovingMs(timeMs, gap);
    const distanceM = stream.rideFilter.getDistanceM();
    const gpsState = pipeline.getGpsState(timeMs);
    const { lastFix } = pipeline;
    const position = lastFix && { lat: lastFix.lat, lon: lastFix.lon };
    const hasCurrentPace = status === 'recording' && gpsState !== 'lost' && !isRiding;
    return {
      status,
      movingMs,
      distanceM,
      currentPaceSPerKm: hasCurrentPace ? stream.paceWindow.getPaceSPerKm() : null,
      averagePaceSPerKm: computePaceSPerKm(movingMs, distanceM),
      isRiding,
      gpsState,
      position,
      trail: stream.getTrail(),
      race:
        stream.race &&
        stream.race.getMetrics({
          timeMs,
          movingMs,
          position,
          lastRide,
          isSignalLost: gpsState === 'lost' && recording.status === 'recording',
          hasFinishedRun: status === 'finishing',
        }),
    };
  }

  /** What the undecided fixes would add to `samples` now, so that a crash does not lose them. */
  getProvisionalSamples(): Sample[] {
    const fixes = this.pipeline.listWithheldFixes();
    if (fixes.length === 0) return [];
    return createProvisionalSamples(
      this.samples[this.samples.length - 1],
      fixes,
      this.plan.autoPause,
    );
  }

  getRaceReference(): RaceReference | null {
    return this.stream.race?.getReference() ?? null;
  }

  /** The run ends at FINISH, or else at the last event. */
  buildRun(sampleSource: SampleSource): Run {
    const endedAtMs = this.finishedAtMs ?? this.clock.lastEventMs;
    const run = createRun(this.plan, {
      samples: this.samples.slice(),
      keptSamples: this.keptSamples,
      sampleSource,
      commands: this.commands,
      movingMs: this.getMovingMs(endedAtMs, this.pipeline.getGapEvidence(endedAtMs)),
      endedAtMs,
    });
    return { ...run, ...this.stream.race?.getResult() };
  }

  private restoreCheckpoint({ samples, commands, movingMs, lastFlushAt }: RunCheckpoint): void {
    const { t, movingMs: storedMs } = samples.at(-1) ?? { t: this.clock.lastEventMs, movingMs: 0 };
    const lastCommand = commands.at(-1);
    const endMs = lastCommand?.command === 'finish' ? lastCommand.t : Date.parse(lastFlushAt);
    const timeMs = Math.max(t, endMs);
    this.commands = commands;
    this.clock.recordCrash(timeMs);
    this.stream.readNewSamples(true);
    const afterLastSampleMs = movingMs - this.stream.rideFilter.getMovingMs(storedMs);
    const wasPaused = lastCommand !== undefined && lastCommand.command !== 'resume';
    this.recording.pauseAfterCrash(storedMs + clamp(afterLastSampleMs, 0, timeMs - t), wasPaused);
  }

  private executeCommand(command: RunCommand, timeMs: number): boolean {
    if (!this.recording.applyCommand(command, timeMs)) return false;
    this.clock.recordCommand(timeMs);
    this.finishedAtMs = command === 'finish' ? timeMs : null;
    this.updateStream();
    return true;
  }

  private updateStream(): void {
    const hasEnded = this.finishedAtMs !== null;
    if (hasEnded) this.pipeline.flushFixes();
    const { samples } = this.recording;
    if (samples !== this.stream.storedSamples) {
      this.stream = new KeptSampleStream(samples, this.plan.race);
    }
    this.stream.readNewSamples(hasEnded);
  }

  private getMovingMs(timeMs: number, gap: GapEvidence | null): number {
    return this.stream.rideFilter.getMovingMs(this.recording.getMovingMs(timeMs, gap));
  }
}
