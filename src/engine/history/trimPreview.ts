import type { Coordinate, Trail } from '../../types/geo';
import type { Run } from '../../types/run';
import type { Sample } from '../../types/sample';
import type { TimeRange } from '../../types/sampleSelection';
import { findSampleIndex } from '../findSampleIndex';
import { interpolateTable } from '../interpolation';
import { hasPosition } from '../samples/intervals';
import { selectKeptSamples } from '../samples/keptSamples';

const SPEED_BAR_COUNT = 60;
const MAX_TRAIL_POINT_COUNT = 400;

export interface SpeedBar {
  /** The middle of the bar's interval. */
  timeMs: number;
  speedMps: number;
  isLeftOutRide: boolean;
}

/** What the trim control shows of a run. With it, a move of either end has a bounded cost. */
export interface TrimPreview {
  /** The samples to choose from, rides included. */
  samples: readonly Sample[];
  /** Those that are kept while neither end has moved. */
  untrimmedSamples: readonly Sample[];
  trail: Trail;
  speedBars: SpeedBar[];
}

interface KeptPart {
  trail: Trail;
  distanceM: number;
  leftOutM: number;
}

/** Has the exact ends of the samples from firstIndex to lastIndex, and a bounded size. */
function createTrail(samples: readonly Sample[], firstIndex: number, lastIndex: number): Trail {
  // A stride that does not depend on the range keeps the line still while an end moves.
  const stride = Math.ceil(samples.length / MAX_TRAIL_POINT_COUNT);
  const indices = [firstIndex];
  for (let index = stride; index < lastIndex; index += stride) {
    if (index > firstIndex) indices.push(index);
  }
  indices.push(lastIndex);

  const segments = new Map<number, Coordinate[]>();
  for (const sample of indices.map((index) => samples[index]).filter(hasPosition)) {
    const segment = segments.get(sample.segmentIndex) ?? [];
    segments.set(sample.segmentIndex, segment);
    segment.push(sample);
  }
  return [...segments.values()];
}

function createDistanceLookup(samples: readonly Sample[]): (range: TimeRange) => number {
  const timesMs = samples.map(({ t }) => t);
  const distancesM = samples.map(({ distM }) => distM);
  return ({ startMs, endMs }) =>
    interpolateTable(timesMs, distancesM, endMs) - interpolateTable(timesMs, distancesM, startMs);
}

function computeSpeedBars(
  samples: readonly Sample[],
  untrimmedSamples: readonly Sample[],
): SpeedBar[] {
  const getRecordedM = createDistanceLookup(samples);
  const getUntrimmedM = createDistanceLookup(untrimmedSamples);
  const barMs = (samples[samples.length - 1].t - samples[0].t) / SPEED_BAR_COUNT;
  return Array.from({ length: SPEED_BAR_COUNT }, (_, index) => {
    const startMs = samples[0].t + index * barMs;
    const range = { startMs, endMs: startMs + barMs };
    const distanceM = getRecordedM(range);
    return {
      timeMs: startMs + barMs / 2,
      speedMps: (1000 * distanceM) / barMs,
      isLeftOutRide: getUntrimmedM(range) < distanceM / 2,
    };
  });
}

/** Covers the part of run inside its trim, which must hold at least two samples. */
export function createTrimPreview(run: Run): TrimPreview {
  const samples = selectKeptSamples({ ...run, areRidesKept: true });
  const untrimmedSamples = selectKeptSamples(run);
  return {
    samples,
    untrimmedSamples,
    trail: createTrail(samples, 0, samples.length - 1),
    speedBars: computeSpeedBars(samples, untrimmedSamples),
  };
}

export function previewKeptPart(preview: TrimPreview, { startMs, endMs }: TimeRange): KeptPart {
  const { samples, untrimmedSamples } = preview;
  const recordedM = samples[samples.length - 1].distM;
  const firstIndex = findSampleIndex(untrimmedSamples, 't', startMs);
  const lastIndex = findSampleIndex(untrimmedSamples, 't', endMs + 1) - 1;
  if (lastIndex < firstIndex) return { trail: [], distanceM: 0, leftOutM: recordedM };
  const distanceM = untrimmedSamples[lastIndex].distM - untrimmedSamples[firstIndex].distM;
  return {
    trail: createTrail(untrimmedSamples, firstIndex, lastIndex),
    distanceM,
    leftOutM: recordedM - distanceM,
  };
}
