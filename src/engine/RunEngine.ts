import type { GeoPoint } from '../types/geo';
import type { GpsState, RunCheckpoint, RunCommand, RunMetrics, RunPlan } from '../types/liveRun';
import type { Run, SampleSource } from '../types/run';
import type { Sample, SensorReadings } from '../types/sample';
import { createRun } from './createRun';
import { computeRaceMetrics } from './race/raceMetrics';
import { RaceTracker } from './race/RaceTracker';
import {
  extendSequence,
  isFixInRange,
  isPlausibleStep,
  needsConfirmation,
} from './recording/fixValidation';
import { classifyAccuracy, SIGNAL_GAP_MS } from './recording/gpsState';
import { LiveTrail } from './recording/LiveTrail';
import { Recording } from './recording/Recording';
import { roundFix } from './recording/rounding';
import { RunClock } from './recording/RunClock';
import { computePaceSPerKm, PaceWindow } from './stats/pace';

/** This many outliers that agree with each other overrule an unconfirmed position. */
const RELOCATION_FIX_COUNT = 3;
/** Up to this many first samples can be a cached position. As many outliers replace them. */
const MAX_CACHED_SAMPLE_COUNT = 15;

function createTracker(plan: RunPlan): RaceTracker | null {
  return plan.race?.kind === 'route' ? new RaceTracker(plan.race.route) : null;
}

/** One run, from plan.startedAt. It has no I/O and no clock: time arrives with each call. */
export class RunEngine {
  readonly samples: readonly Sample[];
  private readonly recording: Recording;
  private clock: RunClock;
  private tracker: RaceTracker | null;
  private trail = new LiveTrail();
  private paceWindow = new PaceWindow();
  /** The last accepted fix. During a manual pause it is not a sample. */
  private lastFix: GeoPoint | null = null;
  private outliers: GeoPoint[] = [];
  /** It is accepted only if the next fix agrees with it. */
  private unconfirmedFix: GeoPoint | null = null;
  private signalState: Exclude<GpsState, 'lost'> = 'searching';

  constructor(readonly plan: RunPlan) {
    const startedAtMs = Date.parse(plan.startedAt);
    this.recording = new Recording(startedAtMs, plan.autoPause);
    this.samples = this.recording.samples;
    this.clock = new RunClock(startedAtMs, null);
    this.tracker = createTracker(plan);
  }

  /** Returns an engine that is manually paused at checkpoint.lastFlushAt. */
  static restore(plan: RunPlan, { samples, movingMs, lastFlushAt }: RunCheckpoint): RunEngine {
    const engine = new RunEngine(plan);
    const lastSample = samples.length > 0 ? samples[samples.length - 1] : null;
    const timeMs = Math.max(Date.parse(lastFlushAt), lastSample?.t ?? Date.parse(plan.startedAt));
    engine.recording.restoreSamples(samples, movingMs, timeMs);
    engine.clock = new RunClock(timeMs, lastSample?.t ?? timeMs);
    engine.lastFix = lastSample;
    for (const sample of samples) engine.trackSample(sample);
    return engine;
  }

  addFix(fix: GeoPoint, sensors: SensorReadings): void {
    if (this.recording.status === 'finishing' || !isFixInRange(fix)) return;
    this.signalState = classifyAccuracy(fix.accuracyM);
    if (this.signalState === 'weak') return;
    for (const newFix of this.clock.convertFix(roundFix(fix), this.samples)) {
      const { unconfirmedFix } = this;
      this.unconfirmedFix = null;
      if (unconfirmedFix !== null && isPlausibleStep(unconfirmedFix, newFix)) {
        this.acceptFix(unconfirmedFix, sensors);
        this.acceptFix(newFix, sensors);
      } else if (this.lastFix !== null && !isPlausibleStep(this.lastFix, newFix)) {
        this.addOutlier(newFix, sensors);
      } else if (this.lastFix !== null && needsConfirmation(this.lastFix, newFix)) {
        this.unconfirmedFix = newFix;
      } else {
        this.acceptFix(newFix, sensors);
      }
    }
  }

  /** Ignores a command that does not apply in the current status. */
  applyCommand(command: RunCommand, timeMs: number): void {
    const runTimeMs = this.clock.convertSystemTime(timeMs);
    if (this.recording.applyCommand(command, runTimeMs)) this.clock.recordCommand(runTimeMs);
  }

  /** Changes no state. While recording, movingMs advances to nowMs. */
  getMetrics(nowMs: number): RunMetrics {
    const { recording, lastFix, tracker, plan } = this;
    const { status } = recording;
    const timeMs = this.clock.convertSystemTime(nowMs);
    const movingMs = recording.getMovingMs(timeMs);
    const distanceM = recording.getLastSample()?.distM ?? 0;
    const gpsState = this.getGpsState(timeMs);
    const position = lastFix === null ? null : { lat: lastFix.lat, lon: lastFix.lon };
    const hasCurrentPace = status === 'recording' && gpsState !== 'lost';
    const runner = { movingMs, position, hasFinishedRun: status === 'finishing' };
    return {
      status,
      movingMs,
      distanceM,
      currentPaceSPerKm: hasCurrentPace ? this.paceWindow.getPaceSPerKm() : null,
      averagePaceSPerKm: computePaceSPerKm(movingMs, distanceM),
      gpsState,
      position,
      trail: this.trail.segments,
      race:
        tracker && plan.race?.kind === 'route'
          ? computeRaceMetrics(tracker, plan.race, runner)
          : null,
    };
  }

  /** The run ends at the last event, which is FINISH once that has been applied. */
  buildRun(sampleSource: SampleSource): Run {
    const endedAtMs = this.clock.lastEventMs;
    return createRun(this.plan, {
      samples: this.samples.slice(),
      sampleSource,
      movingMs: this.recording.getMovingMs(endedAtMs),
      endedAtMs,
      attempt: this.tracker?.getResult() ?? null,
    });
  }

  private getGpsState(timeMs: number): GpsState {
    if (this.signalState === 'searching' || this.lastFix === null) return this.signalState;
    return timeMs - this.lastFix.t >= SIGNAL_GAP_MS ? 'lost' : this.signalState;
  }

  private acceptFix(fix: GeoPoint, sensors: SensorReadings): void {
    this.lastFix = fix;
    this.outliers = [];
    this.clock.recordFix(fix.t);
    const sample = this.recording.addFix(fix, sensors);
    if (sample !== null) this.trackSample(sample);
  }

  /** The last fix is the wrong one if it was cached before START, or a pause included a ride. */
  private addOutlier(fix: GeoPoint, sensors: SensorReadings): void {
    const hasOpenSegment = this.recording.hasOpenSegment();
    const mayBeCached =
      this.samples.length <= MAX_CACHED_SAMPLE_COUNT &&
      this.recording.getLastSample()?.segmentIndex === 0;
    if (hasOpenSegment && !mayBeCached) return;
    const outliers = extendSequence(this.outliers, fix);
    this.outliers = outliers;
    if (outliers.length < RELOCATION_FIX_COUNT) return;
    if (hasOpenSegment && outliers.length < this.samples.length) return;
    if (hasOpenSegment) this.discardSamples();
    for (const outlier of outliers) this.acceptFix(outlier, sensors);
  }

  private discardSamples(): void {
    this.recording.discardSamples();
    this.tracker = createTracker(this.plan);
    this.trail = new LiveTrail();
    this.paceWindow = new PaceWindow();
  }

  private trackSample(sample: Sample): void {
    this.tracker?.addSample(sample);
    this.trail.addSample(sample);
    this.paceWindow.addSample(sample);
  }
}
