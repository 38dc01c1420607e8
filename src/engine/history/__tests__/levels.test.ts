import { computeLevel, computeLevelProgress, listUnlockedItems } from '../levels';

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

test('212.5 km is halfway from level 7 at 180 km to level 8 at 245 km', () => {
  expect(computeLevelProgress(212_500)).toEqual({
    level: 7,
    nextThresholdM: 245_000,
    fraction: 0.5,
  });
});

test('rising from level 2 to level 5 unlocks two items', () => {
  expect(listUnlockedItems(2, 5).map(({ id }) => id)).toEqual(['sneakers', 'shades']);
});
