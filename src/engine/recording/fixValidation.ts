import type { GeoPoint } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';
import { SIGNAL_GAP_MS } from './gpsState';

export const MAX_SPEED_MPS = 12;
/** Few runners keep up this speed for the length of a signal gap. */
const MAX_UNCONFIRMED_SPEED_MPS = 6;
/** The start of the year 9000. Later times do not fit an ISO date with a four-digit year. */
const MAX_TIME_MS = Date.UTC(9000, 0);

/** False for NaN, like every range check here. */
export function isTimeInRange(timeMs: number): boolean {
  return timeMs >= 0 && timeMs <= MAX_TIME_MS;
}

export function isFixInRange(fix: GeoPoint): boolean {
  return Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180 && isTimeInRange(fix.t);
}

/** The straight-line speed. `to` must be later than `from`. */
export function computeSpeedMps(from: GeoPoint, to: GeoPoint): number {
  return (computeDistanceM(from, to) * 1000) / (to.t - from.t);
}

/** Whether `to` is later than `from` and a runner could have reached it. */
export function isPlausibleStep(from: GeoPoint, to: GeoPoint): boolean {
  return to.t > from.t && computeSpeedMps(from, to) <= MAX_SPEED_MPS;
}

/** After a signal gap, MAX_SPEED_MPS alone would accept a position that is far off. */
export function needsConfirmation(from: GeoPoint, to: GeoPoint): boolean {
  return to.t - from.t >= SIGNAL_GAP_MS && computeSpeedMps(from, to) > MAX_UNCONFIRMED_SPEED_MPS;
}

/** Appends `fix` to a sequence of mutually consistent fixes, or starts a new sequence with it. */
export function extendSequence(sequence: readonly GeoPoint[], fix: GeoPoint): GeoPoint[] {
  if (sequence.length === 0) return [fix];
  const last = sequence[sequence.length - 1];
  if (fix.t === last.t) return [...sequence];
  return isPlausibleStep(last, fix) ? [...sequence, fix] : [fix];
}
