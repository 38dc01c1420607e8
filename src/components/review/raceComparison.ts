import { computeGapSeries, computeSplitGains, type SplitGain } from '../../engine/race/gapSeries';
import { createGhostTimeline } from '../../engine/race/ghostTimeline';
import type { Series } from '../../types/chart';
import type { Units } from '../../types/profile';
import type { RouteRacePlan } from '../../types/race';
import type { Run } from '../../types/run';
import { getUnitLengthM } from '../../utils/units';

interface RaceComparison {
  distanceM: number;
  gapSeries: Series;
  splitGains: SplitGain[];
  /** Positive when the runner finished ahead. */
  finishGapMs: number;
}

/** Returns null for an incomplete race, and for one without a ghost. */
export function compareWithGhost(
  { samples, raceMs }: Pick<Run, 'samples' | 'raceMs'>,
  { route, ghost }: RouteRacePlan,
  units: Units,
): RaceComparison | null {
  if (raceMs === null || ghost === null) return null;
  const timeline = createGhostTimeline(route, samples, raceMs);
  return {
    distanceM: route.lengthM,
    gapSeries: [computeGapSeries(timeline, ghost.timeline)],
    splitGains: computeSplitGains(timeline, ghost.timeline, getUnitLengthM(units)),
    finishGapMs: ghost.raceMs - raceMs,
  };
}
