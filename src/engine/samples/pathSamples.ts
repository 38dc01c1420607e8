import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import { hasPosition } from './intervals';

/** The longest walk to or from a vehicle that is not drawn as a part of the run. */
const MAX_STRAY_SEGMENT_M = 200;

function splitSegments(samples: readonly Sample[]): Sample[][] {
  const segments: Sample[][] = [];
  let previous: Sample | null = null;
  for (const sample of samples) {
    if (!hasPosition(sample)) continue;
    if (sample.segmentIndex !== previous?.segmentIndex) segments.push([sample]);
    else if (sample.distM > previous.distM) segments[segments.length - 1].push(sample);
    previous = sample;
  }
  return segments;
}

/** Whether `segment` is short, and shorter than the pause between `before` and `after`. */
function isStray(segment: Sample[], [before, after]: Sample[][]): boolean {
  const lengthM = segment[segment.length - 1].distM - segment[0].distM;
  const pauseM = computeDistanceM(before[before.length - 1], after[0]);
  return lengthM < Math.min(MAX_STRAY_SEGMENT_M, pauseM);
}

/**
 * The samples that give a run its shape. They exclude the drift at a stop, and a stray first or
 * last segment, such as the steps to the door after a drive home.
 */
export function selectPathSamples(keptSamples: readonly Sample[]): Sample[] {
  const segments = splitSegments(keptSamples);
  while (segments.length > 1 && isStray(segments[segments.length - 1], segments.slice(-2))) {
    segments.pop();
  }
  while (segments.length > 1 && isStray(segments[0], segments)) segments.shift();
  return segments.flat();
}
