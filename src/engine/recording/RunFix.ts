import type { GeoPoint } from '../../types/geo';
import { SAMPLE_SCALES, type SensorReadings } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import { classifyAccuracy } from './gpsState';
import { roundReading, roundToScale } from './rounding';

/** The start of the year 9000. Later times do not fit an ISO date with a four-digit year. */
const MAX_TIME_MS = Date.UTC(9000, 0);

/** A fix of a receiver, or a point of an imported file. */
export interface InputFix extends GeoPoint {
  /** The cumulative distance that the recording device measured. It never decreases. */
  deviceDistanceM?: number;
}

/** A fix on its way to becoming a sample, at the stored precision. */
export interface RunFix extends GeoPoint, SensorReadings {
  deviceDistanceM: number | null;
  /** A weak fix is only evidence about a signal gap. */
  isWeak: boolean;
  /** The displacement from the previous accepted fix. FixFilter sets it. */
  stepM: number;
  /** The moving time of the signal gap before this fix, where steps or weak fixes show it. */
  gapMovingMs: number | null;
}

/** False for NaN, like every range check here. */
export function isTimeInRange(timeMs: number): boolean {
  return timeMs >= 0 && timeMs <= MAX_TIME_MS;
}

export function isFixInRange(fix: GeoPoint): boolean {
  return Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && isTimeInRange(fix.t);
}

export function createRunFix(fix: InputFix, sensors: SensorReadings): RunFix {
  const scales = SAMPLE_SCALES;
  return {
    t: Math.round(fix.t),
    lat: roundToScale(fix.lat, scales.lat),
    lon: roundToScale(fix.lon, scales.lon),
    altM: roundReading(fix.altM, scales.altM),
    accuracyM: roundToScale(fix.accuracyM, scales.accuracyM),
    hr: roundReading(sensors.hr, scales.hr),
    cadence: roundReading(sensors.cadence, scales.cadence),
    deviceDistanceM: fix.deviceDistanceM ?? null,
    isWeak: fix.deviceDistanceM === undefined && classifyAccuracy(fix.accuracyM) === 'weak',
    stepM: 0,
    gapMovingMs: null,
  };
}

/** The device's distance between two fixes where it has one, and otherwise the straight line. */
export function measureDisplacementM(from: RunFix, to: RunFix): number {
  return from.deviceDistanceM === null || to.deviceDistanceM === null
    ? computeDistanceM(from, to)
    : to.deviceDistanceM - from.deviceDistanceM;
}

export function measureSpeedMps(from: RunFix, to: RunFix): number {
  return (measureDisplacementM(from, to) * 1000) / (to.t - from.t);
}
