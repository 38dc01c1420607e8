import type { Sample } from '../types/sample';

/**
 * Returns the first index whose field is at least `value`, or `samples.length` if none is.
 * It is separate from findLowerBound, where an accessor callback would slow down every fix.
 */
export function findSampleIndex(
  samples: readonly Sample[],
  field: 't' | 'distM',
  value: number,
): number {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (samples[middle][field] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
