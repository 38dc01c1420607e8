import type { GeoPoint } from '../../types/geo';
import type { RunCommand, RunStatus } from '../../types/liveRun';
import { SAMPLE_SCALES, type Sample, type SensorReadings } from '../../types/sample';
import { MAX_ACCURACY_M } from './gpsState';
import { Odometer } from './Odometer';
import { roundReading, roundToScale } from './rounding';
import { StandstillDetector } from './StandstillDetector';

/** With auto-pause off, movement too slow to end a standstill counts in steps of this length. */
const SLOW_STEP_M = 15;

/** A command, with the state before it. */
interface AppliedCommand {
  command: RunCommand;
  timeMs: number;
  status: RunStatus;
  statusSinceMs: number;
  settledMovingMs: number;
  segmentIndex: number;
  detector: StandstillDetector;
}

/** Turns accepted fixes and commands, both in run time, into the status, moving time and samples. */
export class Recording {
  readonly samples: Sample[] = [];
  status: RunStatus = 'recording';
  /** The moving time at statusSinceMs. */
  private settledMovingMs = 0;
  private segmentIndex = 0;
  private odometer = new Odometer(null);
  private detector = new StandstillDetector();
  private commandsSinceFix: AppliedCommand[] = [];

  constructor(
    private statusSinceMs: number,
    private readonly isAutoPauseEnabled: boolean,
  ) {}

  /** Loads stored samples into a new recording and pauses it at timeMs. */
  restoreSamples(samples: readonly Sample[], movingMs: number, timeMs: number): void {
    for (const sample of samples) this.samples.push(sample);
    const lastSample = this.getLastSample();
    this.executeCommand('pause', timeMs);
    this.settledMovingMs = Math.max(movingMs, lastSample?.movingMs ?? 0);
    this.odometer = new Odometer(lastSample);
  }

  discardSamples(): void {
    this.samples.length = 0;
    this.odometer = new Odometer(null);
    this.detector = new StandstillDetector();
  }

  getLastSample(): Sample | null {
    return this.samples.length > 0 ? this.samples[this.samples.length - 1] : null;
  }

  /** False from START or a manual pause until the next sample. */
  hasOpenSegment(): boolean {
    return this.getLastSample()?.segmentIndex === this.segmentIndex;
  }

  getMovingMs(timeMs: number): number {
    return this.settledMovingMs + (this.status === 'recording' ? timeMs - this.statusSinceMs : 0);
  }

  /** Returns whether the command applies in the current status. */
  applyCommand(command: RunCommand, timeMs: number): boolean {
    const { status, statusSinceMs, settledMovingMs, segmentIndex, detector } = this;
    if (!this.executeCommand(command, timeMs)) return false;
    const state = { status, statusSinceMs, settledMovingMs, segmentIndex, detector };
    this.commandsSinceFix.push({ command, timeMs, ...state });
    return true;
  }

  /**
   * Returns the new sample, or null for a fix that was taken during a manual pause. Fixes can be
   * delivered late, so any later commands are undone for the fix and then applied again.
   */
  addFix(fix: GeoPoint, sensors: SensorReadings): Sample | null {
    if (this.commandsSinceFix.length === 0) return this.recordFix(fix, sensors);
    const laterCommands = this.commandsSinceFix.filter(({ timeMs }) => timeMs > fix.t);
    this.commandsSinceFix = [];
    if (laterCommands.length > 0) this.restoreStateBefore(laterCommands[0]);
    const sample = this.recordFix(fix, sensors);
    for (const { command, timeMs } of laterCommands) this.applyCommand(command, timeMs);
    return sample;
  }

  private restoreStateBefore(command: AppliedCommand): void {
    this.status = command.status;
    this.statusSinceMs = command.statusSinceMs;
    this.settledMovingMs = command.settledMovingMs;
    this.segmentIndex = command.segmentIndex;
    this.detector = command.detector;
  }

  private executeCommand(command: RunCommand, timeMs: number): boolean {
    if (this.status === 'finishing') return false;
    switch (command) {
      case 'pause':
        if (this.status === 'paused') return false;
        this.setStatus('paused', timeMs);
        this.segmentIndex = (this.getLastSample()?.segmentIndex ?? -1) + 1;
        this.detector = new StandstillDetector();
        return true;
      case 'resume':
        if (this.status !== 'paused') return false;
        this.setStatus('recording', timeMs);
        return true;
      case 'finish':
        this.setStatus('finishing', timeMs);
        return true;
    }
  }

  private recordFix(fix: GeoPoint, sensors: SensorReadings): Sample | null {
    if (this.status === 'paused') {
      // Long steps keep the jitter of a long pause from adding up to a lap.
      this.odometer.addPausedStep(fix, MAX_ACCURACY_M);
      return null;
    }
    this.detector.addFix(fix);
    if (this.isAutoPauseEnabled) {
      this.setStatus(this.detector.isStandstill ? 'autoPaused' : 'recording', fix.t);
    }
    this.measureStep(fix);
    const sample = this.createSample(fix, sensors);
    this.samples.push(sample);
    return sample;
  }

  private setStatus(status: RunStatus, timeMs: number): void {
    if (status === this.status) return;
    this.settledMovingMs = this.getMovingMs(timeMs);
    this.statusSinceMs = timeMs;
    this.status = status;
  }

  private measureStep(fix: GeoPoint): void {
    if (!this.hasOpenSegment()) this.odometer.addPausedStep(fix, 0);
    else if (!this.detector.isStandstill) this.odometer.addStep(fix, 0);
    else if (!this.isAutoPauseEnabled) this.odometer.addStep(fix, SLOW_STEP_M);
  }

  private createSample(fix: GeoPoint, sensors: SensorReadings): Sample {
    return {
      t: fix.t,
      lat: fix.lat,
      lon: fix.lon,
      altM: fix.altM,
      accuracyM: fix.accuracyM,
      hr: roundReading(sensors.hr, SAMPLE_SCALES.hr),
      cadence: roundReading(sensors.cadence, SAMPLE_SCALES.cadence),
      distM: roundToScale(this.odometer.distM, SAMPLE_SCALES.distM),
      movingMs: this.getMovingMs(fix.t),
      segmentIndex: this.segmentIndex,
      pausedDistM: roundToScale(this.odometer.pausedDistM, SAMPLE_SCALES.pausedDistM),
    };
  }
}
