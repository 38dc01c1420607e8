import type { Sample } from '../../types/sample';
import { computeDistanceM } from '../geo/distance';
import { hasPosition } from './intervals';

/** The longest walk to or from a vehicle that is not drawn as a part of the run. */
const MAX_STRAY_SEGMENT_M = 200;

/** Each segment that has any distance, from where the runner set off in it. */
function listMovingSegments(samples: readonly Sample[]): Sample[][] {
  const segments: Sample[][] = [];
  let segment: Sample[] = [];
  for (let index = 1; index < samples.length; index += 1) {
    const from = samples[index - 1];
    const to = samples[index];
    if (to.distM === from.distM || to.segmentIndex !== from.segmentIndex) continue;
    if (segment.length === 0 || segment[0].segmentIndex !== to.segmentIndex) {
      segment = [from];
      segments.push(segment);
    }
    segment.push(to);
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
  const segments = listMovingSegments(keptSamples.filter(hasPosition));
  while (segments.length > 1 && isStray(segments[segments.length - 1], segments.slice(-2))) {
    segments.pop();
  }
  while (segments.length > 1 && isStray(segments[0], segments)) segments.shift();
  return segments.length === 1 ? segments[0] : segments.flat();
}
