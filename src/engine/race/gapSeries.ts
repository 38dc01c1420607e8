import type { SeriesPoint } from '../../types/chart';
import type { GhostTimeline } from '../../types/race';
import { roundToSecond } from '../recording/rounding';
import { computeSplitEndsM } from '../stats/splits';
import { interpolateGhostTimeMs } from './ghostTimeline';

const INTERVAL_COUNT = 120;

export interface SplitGain {
  /** Zero-based. */
  index: number;
  /** The length of the split along the course. */
  distanceM: number;
  /** Positive when the runner gained time on the ghost. */
  gainMs: number;
}

function getLengthM(timeline: GhostTimeline): number {
  return timeline.progressM[timeline.progressM.length - 1];
}

function getRaceMs(timeline: GhostTimeline): number {
  return timeline.timeMs[timeline.timeMs.length - 1];
}

function computeGapMs(runner: GhostTimeline, ghost: GhostTimeline, progressM: number): number {
  if (progressM >= getLengthM(runner)) return getRaceMs(ghost) - getRaceMs(runner);
  const ghostMs = Math.round(interpolateGhostTimeMs(ghost, progressM));
  return ghostMs - Math.round(interpolateGhostTimeMs(runner, progressM));
}

/** The gap in milliseconds over course distance. It is positive where the runner was ahead. */
export function computeGapSeries(runner: GhostTimeline, ghost: GhostTimeline): SeriesPoint[] {
  return Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => {
    const distanceM = getLengthM(runner) * (index / INTERVAL_COUNT);
    return { distanceM, value: computeGapMs(runner, ghost, distanceM) };
  });
}

/** Gaps are rounded to seconds first, so that the displayed gains sum to the gap at the finish. */
export function computeSplitGains(
  runner: GhostTimeline,
  ghost: GhostTimeline,
  splitLengthM: number,
): SplitGain[] {
  const computeRoundedGapMs = (progressM: number): number =>
    roundToSecond(computeGapMs(runner, ghost, progressM));
  return computeSplitEndsM(getLengthM(runner), splitLengthM).map((endM, index, endsM) => {
    const startM = index === 0 ? 0 : endsM[index - 1];
    const gainMs = computeRoundedGapMs(endM) - computeRoundedGapMs(startM);
    return { index, distanceM: endM - startM, gainMs };
  });
}
