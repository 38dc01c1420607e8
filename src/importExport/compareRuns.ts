import type { Run, RunSummary } from '../types/run';
import type { Interval } from './IntervalIndex';

/** Two devices that record the same run differ by less. */
const MIN_EXTRA_DISTANCE_M = 100;
const MIN_EXTRA_MS = 60_000;
const MIN_EXTRA_DISTANCE_FRACTION = 0.1;

export function getTimeRange({ startedAt, endedAt }: RunSummary): Interval {
  return { start: Date.parse(startedAt), end: Date.parse(endedAt) };
}

export function computeOverlap(left: Interval, right: Interval): number {
  return Math.max(0, Math.min(left.end, right.end) - Math.max(left.start, right.start));
}

/** The times at which run gained distance. One with a typed distance gained it throughout. */
function listMovingIntervals(run: Run): Interval[] {
  const { samples } = run;
  const intervals: Interval[] = [];
  for (let index = 1; index < samples.length; index += 1) {
    const from = samples[index - 1];
    const to = samples[index];
    if (to.distM === from.distM) continue;
    const lastInterval = intervals.at(-1);
    if (lastInterval?.end === from.t) lastInterval.end = to.t;
    else intervals.push({ start: from.t, end: to.t });
  }
  return intervals.length > 0 ? intervals : [getTimeRange(run)];
}

function sumDurationsMs(intervals: readonly Interval[]): number {
  return intervals.reduce((total, { start, end }) => total + end - start, 0);
}

/** A runner does one run at a time, so two that mostly move at the same times are the same one. */
export function isSameRun(left: Run, right: Run): boolean {
  const leftIntervals = listMovingIntervals(left);
  const rightIntervals = listMovingIntervals(right);
  let sharedMs = 0;
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < leftIntervals.length && rightIndex < rightIntervals.length) {
    sharedMs += computeOverlap(leftIntervals[leftIndex], rightIntervals[rightIndex]);
    if (leftIntervals[leftIndex].end < rightIntervals[rightIndex].end) leftIndex += 1;
    else rightIndex += 1;
  }
  return sharedMs > Math.min(sumDurationsMs(leftIntervals), sumDurationsMs(rightIntervals)) / 2;
}

/** Whether run adds a part or a map to storedRuns, its other recordings, and loses no map. */
export function isFullerRecording(run: RunSummary, storedRuns: readonly RunSummary[]): boolean {
  // The runner made a trimmed run shorter on purpose.
  if (storedRuns.some(({ trim }) => trim !== null)) return false;
  if (run.isIndoor && storedRuns.some(({ isIndoor }) => !isIndoor)) return false;
  const extraM = storedRuns.reduce((rest, stored) => rest - stored.distanceM, run.distanceM);
  const extraMs = storedRuns.reduce((rest, stored) => rest - stored.movingMs, run.movingMs);
  const toleranceM = run.distanceM * MIN_EXTRA_DISTANCE_FRACTION;
  const addsMap = !run.isIndoor && storedRuns.every(({ isIndoor }) => isIndoor);
  if (addsMap) return extraM > -toleranceM;
  return extraM > MIN_EXTRA_DISTANCE_M && (extraMs > MIN_EXTRA_MS || extraM > toleranceM);
}
