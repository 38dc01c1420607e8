import type { RunCommand, RunPlan, RunStatus } from '../../types/liveRun';
import { SAMPLE_SCALES, type Sample } from '../../types/sample';
import { Odometer } from './Odometer';
import { roundToScale } from './rounding';
import type { RunFix } from './RunFix';
import type { GapEvidence } from './SignalGap';
import { StopDetector } from './StopDetector';

const WALKING_SPEED_MPS = 1.4;
/** A step catches up when it is shorter than this, and its distance needs this much longer. */
const CATCH_UP_MS = 3500;
const STATUS_AFTER_COMMAND = { pause: 'paused', resume: 'recording', finish: 'finishing' } as const;

/** From START or RESUME to PAUSE or FINISH. endMs is Infinity while it lasts. */
interface ActivePeriod {
  startMs: number;
  endMs: number;
}

/**
 * Turns accepted fixes and commands, both in run time, into the stored samples. A command only
 * bounds an active period, so a fix counts by when it was taken, however late it is delivered.
 */
export class Recording {
  /** Append-only, until discardSamples replaces the array. */
  samples: Sample[];
  status: Exclude<RunStatus, 'autoPaused'> = 'recording';
  /** The periods that no fix has passed yet. */
  private periods: ActivePeriod[];
  /** Null until the first of `periods` has a fix. */
  private detector: StopDetector | null = null;
  private segmentIndex = 0;
  private movingMs = 0;
  /** The duration of the stopped intervals since the last moving one. */
  private stoppedMs = 0;
  private readonly odometer: Odometer;

  constructor(
    private readonly plan: Pick<RunPlan, 'startedAt' | 'autoPause' | 'mode'>,
    storedSamples: readonly Sample[],
  ) {
    const lastSample = storedSamples.at(-1);
    this.samples = storedSamples.slice();
    this.periods = [{ startMs: Date.parse(plan.startedAt), endMs: Infinity }];
    this.odometer = new Odometer(lastSample?.distM ?? 0, lastSample?.pausedDistM ?? 0);
  }

  /** Pauses a new recording where a crash left its stored samples. */
  pauseAfterCrash(movingMs: number, wasPaused: boolean): void {
    const lastSample = this.samples.at(-1);
    this.status = 'paused';
    this.periods = [];
    this.movingMs = movingMs;
    if (wasPaused && lastSample) this.odometer.beginPause(lastSample);
  }

  /** The time of the discarded samples becomes time before the first fix. */
  discardSamples(): void {
    if (this.detector !== null) this.periods[0].startMs = this.detector.lastFix.t;
    this.detector = null;
    this.samples = [];
    this.odometer.discardPositions();
  }

  /** Returns whether the command applies in the current status. */
  applyCommand(command: RunCommand, timeMs: number): boolean {
    const status = STATUS_AFTER_COMMAND[command];
    if (status === this.status) return false;
    if (status === 'paused' && this.status === 'finishing') return false;
    if (status === 'recording') this.periods.push({ startMs: timeMs, endMs: Infinity });
    else if (this.status === 'recording') this.periods[this.periods.length - 1].endMs = timeMs;
    this.status = status;
    return true;
  }

  addFix(fix: RunFix): void {
    const { periods } = this;
    while (periods.length > 0 && fix.t > periods[0].endMs) this.closePeriod(fix.gapMovingMs);
    if (this.detector !== null) this.detector.addFix(fix);
    else if (periods.length > 0 && fix.t >= periods[0].startMs) this.openSegment(fix);
    else this.odometer.addPausedFix(fix);
  }

  flushFixes(): void {
    this.detector?.flushFixes();
  }

  /** The fixes of the open segment that have no sample yet. laterFixes have not been added. */
  listWithheldFixes(laterFixes: readonly RunFix[]): RunFix[] {
    if (this.detector === null) return [];
    return this.detector.withheldFixes
      .concat(laterFixes)
      .filter(({ t }) => t <= this.periods[0].endMs);
  }

  /** Includes the time since the last sample, which a later fix can still show to be a stop. */
  getMovingMs(timeMs: number, gap: GapEvidence | null): number {
    // A route ends at the last fix, and so does the time of its build.
    if (this.status === 'finishing' && this.plan.mode === 'build' && this.samples.length > 0) {
      return this.samples[this.samples.length - 1].movingMs;
    }
    let { movingMs } = this;
    for (let index = 0; index < this.periods.length; index += 1) {
      movingMs += this.estimateMovingMs(index, timeMs, gap && gap.movingMs);
    }
    return movingMs;
  }

  /** Whether a standstill is displayed. */
  isStandstill(gap: GapEvidence | null): boolean {
    if (this.status !== 'recording') return false;
    if (gap !== null) return gap.endsInStop;
    const detector = this.periods.length === 1 ? this.detector : null;
    return detector !== null && detector.stoppedSinceMs !== null && detector.resumeFix === null;
  }

  getAverageSpeedMps(): number {
    const speedMps = this.movingMs > 0 ? (this.odometer.distanceM * 1000) / this.movingMs : 0;
    return Math.max(WALKING_SPEED_MPS, speedMps);
  }

  /** The moving time in a period, up to timeMs, that no sample includes. */
  private estimateMovingMs(
    periodIndex: number,
    timeMs: number,
    gapMovingMs: number | null,
  ): number {
    const period = this.periods[periodIndex];
    const detector = periodIndex === 0 ? this.detector : null;
    const endMs = Math.min(timeMs, period.endMs);
    const durationMs = endMs - (detector === null ? period.startMs : detector.lastFix.t);
    if (!this.plan.autoPause) return durationMs;
    if (gapMovingMs !== null) return Math.min(durationMs, gapMovingMs);
    if (detector === null || detector.stoppedSinceMs === null) return durationMs;
    const { resumeFix } = detector;
    return resumeFix === null ? 0 : endMs - resumeFix.t;
  }

  private closePeriod(gapMovingMs: number | null): void {
    this.flushFixes();
    this.movingMs += this.estimateMovingMs(0, Infinity, gapMovingMs);
    if (this.detector !== null) this.odometer.beginPause(this.detector.lastFix);
    this.detector = null;
    this.periods.shift();
  }

  private openSegment(fix: RunFix): void {
    this.segmentIndex = (this.samples.at(-1)?.segmentIndex ?? -1) + 1;
    this.movingMs += this.estimateMovingMs(0, fix.t, fix.gapMovingMs);
    // A route begins at the first fix, and so does the time of its build.
    if (this.plan.mode === 'build' && this.segmentIndex === 0) this.movingMs = 0;
    this.stoppedMs = 0;
    this.odometer.beginSegment(fix);
    this.detector = new StopDetector(fix, this.addInterval);
    this.appendSample(fix);
  }

  private readonly addInterval = (from: RunFix, to: RunFix, isStopped: boolean): void => {
    const durationMs = to.t - from.t;
    const movingMs = isStopped
      ? 0
      : (to.gapMovingMs ?? durationMs + this.measureCatchUpMs(to, durationMs));
    this.stoppedMs = isStopped ? this.stoppedMs + durationMs : 0;
    this.movingMs += this.plan.autoPause ? movingMs : durationMs;
    if (!isStopped)
      this.odometer.addMovement(to, Math.max(movingMs, durationMs), this.getAverageSpeedMps());
    this.appendSample(to);
  };

  /** A frozen position looks like a stop. The step that catches up gets back the time it needs. */
  private measureCatchUpMs(to: RunFix, durationMs: number): number {
    if (this.stoppedMs === 0 || durationMs > CATCH_UP_MS) return 0;
    const extraMs = Math.round((to.stepM * 1000) / this.getAverageSpeedMps()) - durationMs;
    return extraMs < CATCH_UP_MS ? 0 : Math.min(extraMs, this.stoppedMs);
  }

  private appendSample(fix: RunFix): void {
    this.samples.push({
      t: fix.t,
      lat: fix.lat,
      lon: fix.lon,
      altM: fix.altM,
      accuracyM: fix.accuracyM,
      hr: fix.hr,
      cadence: fix.cadence,
      distM: roundToScale(this.odometer.distanceM, SAMPLE_SCALES.distM),
      movingMs: this.movingMs,
      segmentIndex: this.segmentIndex,
      pausedDistM: roundToScale(this.odometer.pausedDistanceM, SAMPLE_SCALES.pausedDistM),
    });
  }
}
