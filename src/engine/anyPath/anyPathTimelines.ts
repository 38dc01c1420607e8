import type { AnyPathResult } from '../../types/anyPath';
import type { DistanceRange, RaceTimelines } from '../../types/race';
import type { Sample } from '../../types/sample';
import { findSampleIndex } from '../findSampleIndex';
import { GapHistory } from './GapHistory';

const INTERVAL_COUNT = 200;
/** A ghost is found some way into a known path, and that way is no new ground. */
const MIN_NEW_GROUND_M = 100;

interface TimelineEntry {
  distanceM: number;
  movingMs: number;
  racedM: number;
  gapMs: number | null;
}

function findNewGround(entries: readonly TimelineEntry[]): DistanceRange[] {
  const ranges: DistanceRange[] = [];
  entries.slice(1).forEach((to, index) => {
    const from = entries[index];
    if (to.racedM - from.racedM >= (to.distanceM - from.distanceM) / 2) return;
    const lastRange = ranges.at(-1);
    if (lastRange?.toM === from.distanceM) lastRange.toM = to.distanceM;
    else ranges.push({ fromM: from.distanceM, toM: to.distanceM });
  });
  return ranges.filter(({ fromM, toM }) => toM - fromM >= MIN_NEW_GROUND_M);
}

/** Joins the ghosts of a race into one that keeps pace on new ground. Null if it met none. */
export function createAnyPathTimelines(
  { gapMs, gapLog }: AnyPathResult,
  keptSamples: readonly Sample[],
): RaceTimelines | null {
  const lastSample = keptSamples.at(-1);
  if (gapMs === null || !lastSample) return null;
  const history = GapHistory.decode(gapLog);
  const spacedSamples = Array.from({ length: INTERVAL_COUNT }, (_, index) => {
    const distanceM = lastSample.distM * (index / INTERVAL_COUNT);
    return keptSamples[findSampleIndex(keptSamples, 'distM', distanceM)];
  });
  const entries = [...spacedSamples, lastSample].map(({ t, distM, movingMs }) => ({
    distanceM: distM,
    movingMs,
    ...history.interpolateTotals(keptSamples[0].t, t),
  }));
  const progressM = entries.map((entry) => entry.distanceM);
  return {
    runner: { progressM, timeMs: entries.map((entry) => entry.movingMs) },
    ghost: { progressM, timeMs: entries.map((entry) => entry.movingMs + (entry.gapMs ?? 0)) },
    newGround: findNewGround(entries),
  };
}
