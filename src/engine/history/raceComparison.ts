import type { Series, SeriesPoint } from '../../types/chart';
import type { DistanceRange, RaceTimelines } from '../../types/race';
import { computeGapSeries, computeSplitGains, type SplitGain } from '../race/gapSeries';

interface RaceComparison {
  distanceM: number;
  /** Breaks on new ground. */
  gapSeries: Series;
  splitGains: SplitGain[];
  /** Positive when the runner finished ahead. */
  finishGapMs: number;
}

function excludeRanges(points: readonly SeriesPoint[], ranges: readonly DistanceRange[]): Series {
  const startsM = [0, ...ranges.map(({ toM }) => toM)];
  const endsM = [...ranges.map(({ fromM }) => fromM), Infinity];
  return startsM
    .map((startM, index) =>
      points.filter(({ distanceM }) => distanceM >= startM && distanceM <= endsM[index]),
    )
    .filter((line) => line.length > 1);
}

export function compareWithGhost(
  { runner, ghost, newGround }: RaceTimelines,
  splitLengthM: number,
): RaceComparison {
  const points = computeGapSeries(runner, ghost);
  const finish = points[points.length - 1];
  return {
    distanceM: finish.distanceM,
    gapSeries: excludeRanges(points, newGround),
    splitGains: computeSplitGains(runner, ghost, splitLengthM),
    finishGapMs: finish.value,
  };
}
