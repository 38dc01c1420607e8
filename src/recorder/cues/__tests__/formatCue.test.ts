import { formatCue } from '../formatCue';

test.each([
  ['Kilometre 2, in 5 minutes 8 seconds.', 'km', 308_000, null],
  ["Mile 2, in 8 minutes. You're 12 seconds ahead.", 'mi', 479_600, 12_000],
  ["Kilometre 2, in 1 hour 1 second. You're 1 minute behind.", 'km', 3_601_000, -60_000],
  ["Kilometre 2, in 4 minutes. You're level with your ghost.", 'km', 240_000, -400],
])('split: %s', (expectedText, units, durationMs, gapMs) => {
  expect(formatCue({ kind: 'split', splitNumber: 2, durationMs, gapMs }, units)).toBe(expectedText);
});

test.each([
  ['New best! You finished in 25 minutes.', 'newBest', null, null],
  [
    "New best! You finished in 25 minutes. That's less than a second faster than before.",
    'newBest',
    1_500_300,
    300,
  ],
  ["You finished in 25 minutes. That's 9 seconds off your best.", 'slower', 1_491_000, -9000],
  [
    "You finished in 25 minutes. That's 9 seconds off your best. You beat your ghost by 5 seconds.",
    'slower',
    1_491_000,
    5000,
  ],
])('result: %s', (expectedText, kind, bestMs, gapMs) => {
  expect(formatCue({ kind, raceMs: 1_500_000, bestMs, gapMs }, 'km')).toBe(expectedText);
});

test.each([
  ['Run finished. 1.61 kilometres in 8 minutes.', 'km'],
  ['Run finished. 1 mile in 8 minutes.', 'mi'],
])('finish: %s', (expectedText, units) => {
  expect(formatCue({ kind: 'runFinish', distanceM: 1610, movingMs: 480_000 }, units)).toBe(
    expectedText,
  );
});
