import { fitFontSize } from '../fitFontSize';

test('keeps maxFontSize for text that fits', () => {
  expect(fitFontSize('5:08'.length, 288, 40)).toBe(40);
});

test.each([
  ['10:00:00', 138, 16],
  ['-12:34 BEHIND', 288, 21],
])('fits %s in %d points at size %d', (text, width, expected) => {
  expect(fitFontSize(text.length, width, 40)).toBe(expected);
});

test('stops at the minimum legible size', () => {
  expect(fitFontSize(40, 100, 16)).toBe(9);
});
