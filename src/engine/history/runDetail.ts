import type { Trail } from '../../types/geo';
import type { Run, Split } from '../../types/run';
import { LiveTrail } from '../recording/LiveTrail';
import { getKeptRun } from '../samples/keptSamples';
import { selectPathSamples } from '../samples/pathSamples';
import { computeRunSeries, type RunSeries } from '../stats/series';
import { computeSplits } from '../stats/splits';

/** Allows for rounding in the length of a full split. */
const FULL_SPLIT_TOLERANCE_M = 5;

interface RunDetail {
  /** Has a bounded number of points. */
  trail: Trail;
  splits: Split[];
  /** Null when there are fewer than two full splits to compare. */
  fastestSplitIndex: number | null;
  series: RunSeries;
}

/** A partial split does not compete, because a final sprint would always win. */
function findFastestSplitIndex(splits: readonly Split[], splitLengthM: number): number | null {
  const fullSplits = splits.filter(({ distM }) => distM >= splitLengthM - FULL_SPLIT_TOLERANCE_M);
  if (fullSplits.length < 2) return null;
  return fullSplits.reduce((fastest, split) =>
    split.durationMs / split.distM < fastest.durationMs / fastest.distM ? split : fastest,
  ).index;
}

/** Derives everything that Run detail shows from a run's kept samples. */
export function deriveRunDetail(storedRun: Run, splitLengthM: number): RunDetail {
  const run = getKeptRun(storedRun);
  const trail = new LiveTrail();
  for (const sample of selectPathSamples(run.samples)) trail.addSample(sample);
  // A run with a typed distance has no samples, and so no measured splits.
  const splits = run.samples.length > 0 ? computeSplits(run, splitLengthM) : [];
  return {
    trail: trail.segments,
    splits,
    fastestSplitIndex: findFastestSplitIndex(splits, splitLengthM),
    series: computeRunSeries(run.samples),
  };
}
