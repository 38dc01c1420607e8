import {
  formatDistance,
  formatDistanceWithUnit,
  formatDuration,
  formatGap,
  formatInteger,
  formatPace,
  formatPaceWithUnit,
  formatPercent,
  formatShortDistance,
  formatShortDistanceWithUnit,
  MISSING_VALUE,
} from '../format';

test.each([
  [0, '0:00'],
  [59_600, '1:00'],
  [1_548_000, '25:48'],
  [3_599_600, '1:00:00'],
  [4_072_000, '1:07:52'],
  [90_000_000, '25:00:00'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [12_000, '+0:12'],
  [-754_000, '-12:34'],
  [-499, '0:00'],
  [499, '0:00'],
  [-500, '-0:01'],
])('formats a gap of %d ms as %s', (gapMs, expected) => {
  expect(formatGap(gapMs)).toBe(expected);
});

test('carries rounded seconds of a pace into its minutes', () => {
  expect(formatPace(359.6, 'km')).toBe('6:00');
});

test.each([0, -300, 59, 3601])('formats an implausible pace of %d s/km as a dash', (pace) => {
  expect(formatPaceWithUnit(pace, 'km')).toBe(MISSING_VALUE);
});

test('formats 5 km in 25:00 in both units', () => {
  expect(formatDistanceWithUnit(5000, 'km')).toBe('5.00 KM');
  expect(formatPaceWithUnit(300, 'km')).toBe('5:00/KM');
  expect(formatDistanceWithUnit(5000, 'mi')).toBe('3.11 MI');
  expect(formatPaceWithUnit(300, 'mi')).toBe('8:03/MI');
});

test('rounds a distance to fractionDigits', () => {
  expect(formatDistance(212_440, 'km', 1)).toBe('212.4');
});

test('formats a short distance in metres or feet', () => {
  expect(formatShortDistanceWithUnit(42, 'km')).toBe('42 M');
  expect(formatShortDistanceWithUnit(42, 'mi')).toBe('138 FT');
});

test('formats an elevation just below sea level without a sign', () => {
  expect(formatShortDistance(-0.3, 'km')).toBe('0');
});

test.each([
  [0.29, '29%'],
  [0.977, '97%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expected) => {
  expect(formatPercent(fraction)).toBe(expected);
});

test.each([null, NaN, Infinity])('every formatter returns a dash for %p', (value) => {
  const results = [
    formatInteger(value),
    formatDuration(value),
    formatGap(value),
    formatPercent(value),
    formatPaceWithUnit(value, 'mi'),
    formatDistanceWithUnit(value, 'mi'),
    formatShortDistanceWithUnit(value, 'mi'),
  ];
  expect(new Set(results)).toEqual(new Set([MISSING_VALUE]));
});
