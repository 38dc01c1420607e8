import { millisecondsInSecond } from 'date-fns/constants';
import type { GeoPoint } from '../../types/geo';
import { SAMPLE_SCALES } from '../../types/sample';

/** No altitude, heart rate or cadence has a larger magnitude. */
const MAX_READING = 100_000;

/** Rounds to `scale` steps per unit. Adding zero turns -0, which JSON cannot store, into 0. */
export function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale + 0;
}

/** Rounds an optional reading. One that is not finite or out of range counts as missing. */
export function roundReading(value: number | null, scale: number): number | null {
  return value !== null && Math.abs(value) <= MAX_READING ? roundToScale(value, scale) : null;
}

export function roundFix(fix: GeoPoint): GeoPoint {
  return {
    t: Math.round(fix.t),
    lat: roundToScale(fix.lat, SAMPLE_SCALES.lat),
    lon: roundToScale(fix.lon, SAMPLE_SCALES.lon),
    altM: roundReading(fix.altM, SAMPLE_SCALES.altM),
    accuracyM: roundToScale(fix.accuracyM, SAMPLE_SCALES.accuracyM),
  };
}

export function roundToSecond(timeMs: number): number {
  return Math.round(timeMs / millisecondsInSecond) * millisecondsInSecond;
}
