import { formatDistanceAhead, formatDistanceToStart, formatGapWithDirection } from '../formatRace';

test.each([
  [12_000, '+0:12 AHEAD'],
  [-754_000, '-12:34 BEHIND'],
  [-400, '0:00 EVEN'],
])('formats a gap of %i ms as %s', (gapMs, expectedText) => {
  expect(formatGapWithDirection(gapMs)).toBe(expectedText);
});

test.each([
  [999, 'km', '999 M TO START'],
  [2400, 'km', '2.4 KM TO START'],
  [100, 'mi', '328 FT TO START'],
  [800, 'mi', '0.5 MI TO START'],
  [null, 'km', '– TO START'],
])('formats %p m to the start in %s as %s', (distanceM, units, expectedText) => {
  expect(formatDistanceToStart(distanceM, units)).toBe(expectedText);
});

test.each([
  [153, 'km', '150 M'],
  [996, 'km', '1.00 KM'],
  [42_195, 'km', '42.2 KM'],
  [150, 'mi', '490 FT'],
  [1800, 'mi', '1.12 MI'],
])('formats %p m ahead in %s as %s', (distanceM, units, expectedText) => {
  expect(formatDistanceAhead(distanceM, units)).toBe(expectedText);
});
