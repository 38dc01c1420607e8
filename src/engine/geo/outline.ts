import { decode, encode } from '@googlemaps/polyline-codec';

import type { Outline, Trail } from '../../types/geo';
import type { Sample } from '../../types/sample';
import { computePlanarDistanceM } from './planar';
import { createProjection, type PlanarPoint } from './projection';
import { LAP_TOLERANCE_M, removeRepeatedLaps } from './repeatedLaps';
import { measureRange, type PathRange } from './simplify';

const MAX_POINT_COUNT = 64;
const MAX_POLYLINE_COUNT = 8;
const MIN_ERROR_M = 3;
/** A run is thinned to about this many samples first, at a spacing of at most MAX_SPACING_M. */
const MAX_SAMPLE_COUNT = 600;
const MAX_SPACING_M = 15;
/** Encoded polylines have five decimal places. */
const ENCODING_ERROR_M = 1;

/** One range per polyline. When there are too many segments, only the widest gaps stay open. */
function splitAtPauses(samples: readonly Sample[], path: readonly PlanarPoint[]): PathRange[] {
  const gaps: { index: number; widthM: number }[] = [];
  for (let index = 1; index < samples.length; index += 1) {
    if (samples[index].segmentIndex !== samples[index - 1].segmentIndex) {
      gaps.push({ index, widthM: computePlanarDistanceM(path[index - 1], path[index]) });
    }
  }
  const gapIndices = gaps
    .sort((left, right) => right.widthM - left.widthM || left.index - right.index)
    .slice(0, MAX_POLYLINE_COUNT - 1)
    .map((gap) => gap.index)
    .sort((left, right) => left - right);
  const endIndices = [...gapIndices, samples.length];
  return [0, ...gapIndices].map((firstIndex, index) =>
    measureRange(path, firstIndex, endIndices[index] - 1),
  );
}

function findWorstRange(ranges: readonly PathRange[]): PathRange {
  return ranges.reduce((worst, range) => (range.errorM > worst.errorM ? range : worst));
}

function encodeRanges(samples: readonly Sample[], ranges: readonly PathRange[]): string[] {
  const polylines: Sample[][] = [];
  ranges.forEach((range, index) => {
    const isConnected = index > 0 && ranges[index - 1].lastIndex === range.firstIndex;
    if (!isConnected) polylines.push([samples[range.firstIndex]]);
    polylines[polylines.length - 1].push(samples[range.lastIndex]);
  });
  return polylines.map((polyline) => encode(polyline.map(({ lat, lon }) => [lat, lon])));
}

/** Adds the vertex with the largest error until the outline has MAX_POINT_COUNT points. */
function fitOutline(samples: readonly Sample[], path: readonly PlanarPoint[]): Outline {
  const ranges = splitAtPauses(samples, path);
  for (let pointCount = 2 * ranges.length; pointCount < MAX_POINT_COUNT; pointCount += 1) {
    const worst = findWorstRange(ranges);
    if (worst.errorM <= MIN_ERROR_M) break;
    ranges.splice(
      ranges.indexOf(worst),
      1,
      measureRange(path, worst.firstIndex, worst.splitIndex),
      measureRange(path, worst.splitIndex, worst.lastIndex),
    );
  }
  return {
    polylines: encodeRanges(samples, ranges),
    toleranceM: Math.ceil(findWorstRange(ranges).errorM) + ENCODING_ERROR_M,
  };
}

function chooseOutline(samples: readonly Sample[]): Outline {
  const projection = createProjection(samples[0]);
  const path = samples.map((sample) => projection.toPlanar(sample));
  const outline = fitOutline(samples, path);
  if (outline.toleranceM <= LAP_TOLERANCE_M) return outline;

  // Many laps leave too few points for each one, so their shape is better drawn once.
  const indices = removeRepeatedLaps(path);
  const singleLap = fitOutline(
    indices.map((index) => samples[index]),
    indices.map((index) => path[index]),
  );
  const toleranceM = Math.ceil(singleLap.toleranceM + LAP_TOLERANCE_M);
  return toleranceM < outline.toleranceM ? { polylines: singleLap.polylines, toleranceM } : outline;
}

/** Keeps both ends of each segment. An omitted sample is within spacingM of a kept one. */
function thinSamples(samples: readonly Sample[], spacingM: number): Sample[] {
  const thinnedSamples = [samples[0]];
  let last = samples[0];
  for (let index = 1; index < samples.length; index += 1) {
    const sample = samples[index];
    const isInside =
      index + 1 < samples.length && samples[index + 1].segmentIndex === last.segmentIndex;
    if (isInside && sample.distM - last.distM < spacingM) continue;
    thinnedSamples.push(sample);
    last = sample;
  }
  return thinnedSamples;
}

export function createOutline(samples: readonly Sample[]): Outline {
  if (samples.length === 0) return { polylines: [], toleranceM: 0 };
  if (samples.length <= MAX_SAMPLE_COUNT) return chooseOutline(samples);
  const spacingM = Math.min(
    MAX_SPACING_M,
    Math.ceil(samples[samples.length - 1].distM / MAX_SAMPLE_COUNT),
  );
  const { polylines, toleranceM } = chooseOutline(thinSamples(samples, spacingM));
  return { polylines, toleranceM: toleranceM + spacingM };
}

export function decodeOutline(outline: Outline): Trail {
  return outline.polylines.map((polyline) => decode(polyline).map(([lat, lon]) => ({ lat, lon })));
}
