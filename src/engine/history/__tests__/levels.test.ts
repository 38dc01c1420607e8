import { computeLevel, computeLevelThresholdM } from '../levels';

test.each([
  [0, 1],
  [4999, 1],
  [5000, 2],
  [20_000, 3],
  [244_999, 7],
  [605_000, 12],
])('a lifetime distance of %i m is level %i', (lifetimeM, expectedLevel) => {
  expect(computeLevel(lifetimeM)).toBe(expectedLevel);
});

test('level 8 starts at 245 km', () => {
  expect(computeLevelThresholdM(8)).toBe(245_000);
});
