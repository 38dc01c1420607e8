import type { DistanceRange } from '../../types/race';
import { findLowerBound, interpolateLinear } from '../interpolation';
import type { DistanceProfile } from './DistanceProfile';

/** A part of a DistanceProfile. */
export interface Effort {
  startM: number;
  startMs: number;
  durationMs: number;
}

/**
 * Returns the fastest part of the profile that is distanceM long and starts in the range. The
 * window slides from one entry to the next at either end, because a minimum lies at such a point.
 */
export function findFastestEffort(
  { progressM, timeMs }: DistanceProfile,
  distanceM: number,
  { fromM, toM }: DistanceRange = { fromM: 0, toM: Infinity },
): Effort | null {
  let fastest: Effort | null = null;
  let startIndex = Math.max(0, findLowerBound(progressM, fromM) - 1);
  let endIndex = findLowerBound(progressM, fromM + distanceM);
  let startM = fromM;
  while (endIndex < progressM.length && startM <= toM) {
    // A rest at either end of the window is outside it.
    while (progressM[startIndex + 1] <= startM) startIndex += 1;
    const startFraction =
      (startM - progressM[startIndex]) / (progressM[startIndex + 1] - progressM[startIndex]);
    const startMs = interpolateLinear(timeMs[startIndex], timeMs[startIndex + 1], startFraction);
    const surplusM = progressM[endIndex] - distanceM - startM;
    const surplusFraction = surplusM / (progressM[endIndex] - progressM[endIndex - 1]);
    const durationMs =
      interpolateLinear(timeMs[endIndex], timeMs[endIndex - 1], surplusFraction) - startMs;
    if (!fastest || durationMs < fastest.durationMs) fastest = { startM, startMs, durationMs };

    while (progressM[endIndex] - distanceM <= startM) endIndex += 1;
    startM = Math.min(progressM[startIndex + 1], progressM[endIndex] - distanceM);
  }
  return fastest;
}
