export function expectWithin(
  actual: number | null | undefined,
  expected: number,
  tolerance: number,
) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

export function computeSum(values: readonly number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}
