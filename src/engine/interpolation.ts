export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Binary search for the first index whose key is at least `key`, or `keys.length` if none is. */
export function findLowerBound(keys: readonly number[], key: number): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Evaluates the piecewise linear function through non-decreasing `keys` and their `values`.
 * It is constant beyond both ends, and a repeated key gives its first value.
 */
export function interpolateTable(
  keys: readonly number[],
  values: readonly number[],
  key: number,
): number {
  const index = findLowerBound(keys, key);
  if (index === 0) return values[0];
  if (index === keys.length) return values[index - 1];
  const fraction = (key - keys[index - 1]) / (keys[index] - keys[index - 1]);
  return interpolateLinear(values[index - 1], values[index], fraction);
}
