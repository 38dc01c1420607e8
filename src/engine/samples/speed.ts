import type { GeoPoint } from '../../types/geo';
import { computeDistanceM } from '../geo/distance';

/** A slower displacement is a stop. */
export const STOP_SPEED_MPS = 0.5;
/** What is assumed of a runner whose own speed is unknown or slower. */
export const EASY_RUN_SPEED_MPS = 3;
/** No person runs faster for long. Only a sprint exceeds it. */
export const MAX_SUSTAINED_SPEED_MPS = 6.3;
/** A faster interval adds no distance. */
export const MAX_SPEED_MPS = 12;
/** In steps per minute. A lower cadence is a walk. */
export const MIN_RUNNING_CADENCE = 130;

/** The straight-line speed. `to` must be later than `from`. */
export function computeSpeedMps(from: GeoPoint, to: GeoPoint): number {
  return (computeDistanceM(from, to) * 1000) / (to.t - from.t);
}

/** The distance that speedMps covers in durationMs. */
export function computeReachM(speedMps: number, durationMs: number): number {
  return (speedMps * durationMs) / 1000;
}
