import { millisecondsInMinute } from 'date-fns/constants';
import type { Coordinate, GeoPoint } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';
import { wrapLongitude } from '../geo/projection';
import { computeReachM, MIN_RUNNING_CADENCE, STOP_SPEED_MPS } from '../samples/speed';
import { MAX_ACCURACY_M, SIGNAL_GAP_MS } from './gpsState';

/** In steps per minute, averaged over the gap. */
const MIN_WALKING_CADENCE = 60;
/** One reading or weak fix stands for at most this much of the time before it. */
const MAX_COVERAGE_MS = 30_000;
/** The weight of each weak fix in the smoothed position. */
const SMOOTHING_WEIGHT = 0.25;

export interface GapEvidence {
  movingMs: number;
  /** The average, in steps per minute. */
  cadence: number;
  endsInStop: boolean;
}

/** Collects the steps and the weak fixes since the last accurate fix, or since START. */
export class SignalGap {
  private stepCount = 0;
  private lastCadenceMs: number;
  private weakCoverageMs = 0;
  private lastWeakFixMs: number;
  private smoothedPosition: Coordinate | null;
  /** The weak fixes are split into legs, each of which ends radiusM from where it began. */
  private legStartMs: number;
  private radiusM = 0;
  private earlierLegsMovingMs = 0;

  /** speedMps is the runner's usual speed. */
  constructor(
    private readonly startMs: number,
    private legOrigin: Coordinate | null,
    private readonly speedMps: number,
  ) {
    this.lastCadenceMs = startMs;
    this.lastWeakFixMs = startMs;
    this.legStartMs = startMs;
    this.smoothedPosition = legOrigin;
  }

  addCadence(cadence: number, timeMs: number): void {
    if (timeMs < this.lastCadenceMs) return;
    const durationMs = Math.min(MAX_COVERAGE_MS, timeMs - this.lastCadenceMs);
    this.stepCount += (cadence * durationMs) / millisecondsInMinute;
    this.lastCadenceMs = timeMs;
  }

  addWeakFix(fix: GeoPoint): void {
    const timeMs = fix.t;
    if (timeMs < this.lastWeakFixMs) return;
    this.weakCoverageMs += Math.min(MAX_COVERAGE_MS, timeMs - this.lastWeakFixMs);
    this.lastWeakFixMs = timeMs;
    const { lat, lon } = this.smoothedPosition ?? fix;
    const position = {
      lat: lat + (fix.lat - lat) * SMOOTHING_WEIGHT,
      lon: lon + wrapLongitude(fix.lon - lon) * SMOOTHING_WEIGHT,
    };
    this.smoothedPosition = position;
    // The radius shrinks no faster than the error of one very weak fix leaves the smoothed position.
    this.radiusM = Math.max(fix.accuracyM + MAX_ACCURACY_M, this.radiusM * (1 - SMOOTHING_WEIGHT));
    this.legOrigin ??= position;
    const legM = computeDistanceM(this.legOrigin, position);
    if (legM <= this.radiusM) return;
    this.earlierLegsMovingMs += this.measureLegMs(legM, timeMs);
    this.legOrigin = position;
    this.legStartMs = timeMs;
  }

  /** endPosition is null while the gap lasts. Returns null when only the gap's ends can tell. */
  getEvidence(endMs: number, endPosition: Coordinate | null): GapEvidence | null {
    const durationMs = endMs - this.startMs;
    if (durationMs < SIGNAL_GAP_MS) return null;
    const cadence = (this.stepCount * millisecondsInMinute) / durationMs;
    const position = endPosition ?? this.smoothedPosition;
    const hasWeakFixes = this.weakCoverageMs >= durationMs / 2;
    if (cadence >= MIN_RUNNING_CADENCE || !hasWeakFixes || !this.legOrigin || !position) {
      return cadence >= MIN_WALKING_CADENCE
        ? { movingMs: durationMs, cadence, endsInStop: false }
        : null;
    }
    const legM = computeDistanceM(this.legOrigin, position);
    const endsInStop = this.isStoppedLeg(legM, endMs);
    const hasTravelled = !endsInStop || legM > this.radiusM || this.earlierLegsMovingMs > 0;
    return {
      movingMs: hasTravelled
        ? Math.min(durationMs, this.earlierLegsMovingMs + this.measureLegMs(legM, endMs))
        : 0,
      cadence,
      endsInStop,
    };
  }

  private isStoppedLeg(legM: number, endMs: number): boolean {
    const durationMs = endMs - this.legStartMs;
    return durationMs >= SIGNAL_GAP_MS && legM < computeReachM(STOP_SPEED_MPS, durationMs);
  }

  /** A leg that contains a stop keeps only the time that its distance needs. */
  private measureLegMs(legM: number, endMs: number): number {
    return this.isStoppedLeg(legM, endMs)
      ? Math.round((legM * 1000) / this.speedMps)
      : Math.max(0, endMs - this.legStartMs);
  }
}
