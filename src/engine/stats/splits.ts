import type { Run, Split } from '../../types/run';
import { findSampleIndex } from '../findSampleIndex';
import { interpolateLinear } from '../interpolation';
import { computeSensorAverage } from './sensorStats';

/** A shorter remainder has no meaningful pace, so it joins the last full split. */
const MIN_FINAL_SPLIT_M = 10;

/** A saved run, or the run in progress. */
type SampledRun = Pick<Run, 'distanceM' | 'movingMs' | 'samples'>;

/** The cumulative distance at the end of each split. The last one is totalM. */
export function computeSplitEndsM(totalM: number, splitLengthM: number): number[] {
  const fullCount = Math.max(0, Math.floor((totalM - MIN_FINAL_SPLIT_M) / splitLengthM));
  return [...Array.from({ length: fullCount }, (_, index) => (index + 1) * splitLengthM), totalM];
}

function interpolateMovingMs(run: SampledRun, distanceM: number): number {
  if (distanceM === 0) return 0;
  const { samples } = run;
  const nextIndex = findSampleIndex(samples, 'distM', distanceM);
  const from = nextIndex > 0 ? samples[nextIndex - 1] : { distM: 0, movingMs: 0 };
  const to =
    nextIndex < samples.length
      ? samples[nextIndex]
      : { distM: run.distanceM, movingMs: run.movingMs };
  const fraction = (distanceM - from.distM) / (to.distM - from.distM);
  return Math.round(interpolateLinear(from.movingMs, to.movingMs, fraction));
}

/** Returns the duration of the full split at `index`, which the run must have completed. */
export function computeSplitDurationMs(
  run: SampledRun,
  index: number,
  splitLengthM: number,
): number {
  const startMs = interpolateMovingMs(run, index * splitLengthM);
  return interpolateMovingMs(run, (index + 1) * splitLengthM) - startMs;
}

/** The splits' distances and durations sum to the run's distanceM and movingMs. */
export function computeSplits(run: Run, splitLengthM: number): Split[] {
  if (run.distanceM === 0 && run.movingMs === 0) return [];
  const { samples } = run;
  const splits: Split[] = [];
  let start = { distanceM: 0, movingMs: 0, sampleIndex: 0 };
  for (const distanceM of computeSplitEndsM(run.distanceM, splitLengthM)) {
    const isLast = distanceM === run.distanceM;
    const sampleIndex = isLast ? samples.length : findSampleIndex(samples, 'distM', distanceM);
    const movingMs = isLast ? run.movingMs : interpolateMovingMs(run, distanceM);
    splits.push({
      index: splits.length,
      distM: distanceM - start.distanceM,
      durationMs: movingMs - start.movingMs,
      avgHr: computeSensorAverage(samples.slice(start.sampleIndex, sampleIndex + 1), 'hr'),
    });
    start = { distanceM, movingMs, sampleIndex };
  }
  return splits;
}
