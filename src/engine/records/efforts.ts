import type { DistanceRange, GhostTimeline } from '../../types/race';
import type { Sample } from '../../types/sample';
import { findLowerBound, interpolateLinear } from '../interpolation';

/** A speed above both of these, held for ERROR_WINDOW_MS, is a position error and not a sprint. */
const MIN_ERROR_SPEED_MPS = 7;
const MIN_ERROR_SPEED_RATIO = 2;
const ERROR_WINDOW_MS = 5000;

/** A run's distance against its elapsed time, as two non-decreasing arrays that begin at 0. */
export type DistanceProfile = GhostTimeline;

/** A part of a DistanceProfile. */
export interface Effort {
  startM: number;
  startMs: number;
  durationMs: number;
}

function computeSpeedMps(from: Sample, to: Sample): number {
  return ((to.distM - from.distM) * 1000) / (to.t - from.t);
}

/** The higher speed of the two windows that begin and end with the interval before index. */
function computeSustainedSpeedMps(samples: readonly Sample[], index: number): number {
  const from = samples[index - 1];
  const to = samples[index];
  let firstIndex = index - 1;
  while (firstIndex > 0 && to.t - samples[firstIndex].t < ERROR_WINDOW_MS) firstIndex -= 1;
  let lastIndex = index;
  while (lastIndex < samples.length - 1 && samples[lastIndex].t - from.t < ERROR_WINDOW_MS)
    lastIndex += 1;
  return Math.max(
    computeSpeedMps(samples[firstIndex], to),
    computeSpeedMps(from, samples[lastIndex]),
  );
}

/**
 * A position error that is too slow for the recorder to reject still adds distance. Here it adds
 * only what the run's average speed covers in its time.
 */
export function createDistanceProfile(samples: readonly Sample[]): DistanceProfile {
  const profile = { progressM: [0], timeMs: [0] };
  const lastSample = samples.at(-1);
  if (!lastSample) return profile;
  const averageSpeedMps = (lastSample.distM * 1000) / lastSample.movingMs;
  const maxSpeedMps = Math.max(MIN_ERROR_SPEED_MPS, MIN_ERROR_SPEED_RATIO * averageSpeedMps);
  let errorM = samples[0].distM;
  for (let index = 1; index < samples.length; index += 1) {
    const sample = samples[index];
    const speedMps = computeSpeedMps(samples[index - 1], sample);
    if (speedMps > maxSpeedMps && computeSustainedSpeedMps(samples, index) > maxSpeedMps) {
      errorM += (sample.distM - samples[index - 1].distM) * (1 - averageSpeedMps / speedMps);
    }
    profile.progressM.push(sample.distM - errorM);
    profile.timeMs.push(sample.t - samples[0].t);
  }
  return profile;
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
