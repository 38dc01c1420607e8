import type { Sample } from '../../types/sample';
import type { TimeRange } from '../../types/sampleSelection';
import { findSampleIndex } from '../findSampleIndex';
import { clamp } from '../interpolation';

export const RANGE_ENDS = ['start', 'end'] as const;
export type RangeEnd = (typeof RANGE_ENDS)[number];

/** samples must not be empty. */
export function getWholeRange(samples: readonly Sample[]): TimeRange {
  return { startMs: samples[0].t, endMs: samples[samples.length - 1].t };
}

/** Returns null when range leaves out no sample. */
export function createTrim(samples: readonly Sample[], range: TimeRange): TimeRange | null {
  const { startMs, endMs } = getWholeRange(samples);
  return range.startMs <= startMs && range.endMs >= endMs ? null : range;
}

function setEndIndex(
  samples: readonly Sample[],
  range: TimeRange,
  end: RangeEnd,
  index: number,
): TimeRange {
  const [minIndex, maxIndex] =
    end === 'start'
      ? [0, findSampleIndex(samples, 't', range.endMs) - 1]
      : [findSampleIndex(samples, 't', range.startMs) + 1, samples.length - 1];
  return { ...range, [`${end}Ms`]: samples[clamp(index, minIndex, maxIndex)].t };
}

/** Moves one end of range to the first sample from timeMs on. It stops short of the other end. */
export function moveRangeEnd(
  samples: readonly Sample[],
  range: TimeRange,
  end: RangeEnd,
  timeMs: number,
): TimeRange {
  return setEndIndex(samples, range, end, findSampleIndex(samples, 't', timeMs));
}

/** Moves one end of range by sampleCount samples. It stops short of the other end. */
export function stepRangeEnd(
  samples: readonly Sample[],
  range: TimeRange,
  end: RangeEnd,
  sampleCount: number,
): TimeRange {
  const index = findSampleIndex(samples, 't', range[`${end}Ms`]);
  return setEndIndex(samples, range, end, index + sampleCount);
}
