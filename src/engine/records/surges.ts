import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';

/** 3:20 per kilometre. */
export const MIN_SURGE_SPEED_MPS = 5;
/** A surge below this multiple of the runner's speed around it is running. */
const MIN_SUSPECT_RATIO = 1.7;
/** No sprint exceeds both of these. */
const MAX_SPRINT_SPEED_MPS = 7;
const MAX_SPRINT_RATIO = 2;
/** A surge that lasts this long at a steady speed is a fast effort. */
const MIN_EFFORT_MS = 60_000;
const MAX_STEADY_PEAK_RATIO = 1.25;
/** Displacement over distance. A right-angled corner has 0.71, and an excursion far less. */
const MIN_SPRINT_STRAIGHTNESS = 0.65;
/** A receiver's first positions can take this long to converge. */
const COLD_START_MS = 60_000;

/** A range of samples in which the speed is above MIN_SURGE_SPEED_MPS, except for short dips. */
export interface Surge {
  firstIndex: number;
  lastIndex: number;
  peakSpeedMps: number;
}

/** Tells a position error from a sprint. contextSpeedMps is the runner's speed around the surge. */
export function isPositionError(
  { firstIndex, lastIndex, peakSpeedMps }: Surge,
  samples: readonly Sample[],
  contextSpeedMps: number,
): boolean {
  if (peakSpeedMps < MIN_SUSPECT_RATIO * contextSpeedMps) return false;
  const first = samples[firstIndex];
  const last = samples[lastIndex];
  const distanceM = last.distM - first.distM;
  const durationMs = last.t - first.t;
  const isSteady = peakSpeedMps <= (MAX_STEADY_PEAK_RATIO * distanceM * 1000) / durationMs;
  if (isSteady && durationMs >= MIN_EFFORT_MS) return false;
  return (
    peakSpeedMps > Math.max(MAX_SPRINT_SPEED_MPS, MAX_SPRINT_RATIO * contextSpeedMps) ||
    computeDistanceM(first, last) < MIN_SPRINT_STRAIGHTNESS * distanceM ||
    first.t - samples[0].t < COLD_START_MS
  );
}
