import type { GeoPoint } from '../../types/geo';
import type { GpsState } from '../../types/liveRun';
import type { SensorReadings } from '../../types/sample';
import { hasPosition } from '../samples/intervals';
import { FixFilter } from './FixFilter';
import { LONG_GAP_MS, SIGNAL_GAP_MS } from './gpsState';
import type { Recording } from './Recording';
import type { RunClock } from './RunClock';
import { createRunFix, isFixInRange, type InputFix, type RunFix } from './RunFix';
import { SignalGap, type GapEvidence } from './SignalGap';

/** A receiver with a signal delivers a fix within this time. */
const MAX_FIX_INTERVAL_MS = 2000;

function getGapCadence(evidence: GapEvidence | null): number | null {
  if (evidence === null) return null;
  return evidence.movingMs === 0 ? 0 : Math.round(evidence.cadence) || null;
}

/** Decides which fixes reach a recording. Those that are too weak are evidence about a signal gap. */
export class FixPipeline {
  private readonly filter: FixFilter;
  private signalState: Exclude<GpsState, 'lost'> = 'searching';
  /** The time of the last accurate fix. Null before the first one. */
  private lastSignalMs: number | null = null;
  /** Null while there is no evidence. */
  private gap: SignalGap | null = null;

  constructor(
    private readonly clock: RunClock,
    private readonly recording: Recording,
  ) {
    const lastSample = recording.samples.at(-1);
    const lastFix = lastSample ? createRunFix(lastSample, lastSample) : null;
    this.filter = new FixFilter(lastFix, recording);
  }

  /** The last accepted fix. During a manual pause it is not a sample. */
  get lastFix(): GeoPoint | null {
    return this.filter.lastFix;
  }

  addFix(fix: InputFix, sensors: SensorReadings, receivedAtMs: number): void {
    if (!isFixInRange(fix)) return;
    const runFix = createRunFix(fix, sensors);
    this.signalState = runFix.isWeak ? 'weak' : 'good';
    this.clock.convertFix(runFix, receivedAtMs, this.addTimedFix);
  }

  addCadence(cadence: number | null, timeMs: number): void {
    const isFixOverdue = timeMs - (this.lastSignalMs ?? -Infinity) >= MAX_FIX_INTERVAL_MS;
    if (cadence !== null && isFixOverdue) this.getGap().addCadence(cadence, timeMs);
  }

  /** Passes on every withheld fix that can be decided now. */
  flushFixes(): void {
    this.filter.flushFixes();
    this.recording.flushFixes();
  }

  listWithheldFixes(): RunFix[] {
    return this.recording.listWithheldFixes(this.filter.listFinalFixes());
  }

  getGapEvidence(timeMs: number): GapEvidence | null {
    return this.gap === null ? null : this.gap.getEvidence(timeMs, null);
  }

  getGpsState(timeMs: number): GpsState {
    const isLost = this.lastSignalMs !== null && timeMs - this.lastSignalMs >= SIGNAL_GAP_MS;
    return isLost ? 'lost' : this.signalState;
  }

  private readonly addTimedFix = (fix: RunFix): void => {
    if (fix.isWeak) {
      if (hasPosition(fix)) this.getGap().addWeakFix(fix);
      return this.addCadence(fix.cadence, fix.t);
    }
    const evidence = this.gap && this.gap.getEvidence(fix.t, fix);
    fix.gapMovingMs = evidence && evidence.movingMs;
    if (fix.t - (this.lastSignalMs ?? fix.t) >= LONG_GAP_MS) fix.cadence = getGapCadence(evidence);
    this.gap = null;
    this.lastSignalMs = fix.t;
    this.filter.addFix(fix);
  };

  private getGap(): SignalGap {
    const startMs = this.lastSignalMs ?? this.clock.lastCommandMs;
    this.gap ??= new SignalGap(startMs, this.lastFix, this.recording.getAverageSpeedMps());
    return this.gap;
  }
}
