import { PATH_GHOST } from '../../../../test/fakes/createLiveRun';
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
  ["You finished in 25 minutes. That's 9 seconds off your best.", 'finished', 1_491_000, -9000],
  [
    "You finished in 25 minutes. That's 9 seconds off your best. You beat your ghost by 5 seconds.",
    'finished',
    1_491_000,
    5000,
  ],
  ['You finished in 25 minutes. That ties your best.', 'finished', 1_500_000, 0],
  ['You finished in 25 minutes. Your ghost won by 8 seconds.', 'finished', null, -8000],
  [
    "New record! You finished in 25 minutes. That's 4 seconds faster than before.",
    'newRecord',
    1_504_000,
    4000,
  ],
])('result: %s', (expectedText, kind, bestMs, gapMs) => {
  expect(formatCue({ kind, raceMs: 1_500_000, bestMs, gapMs }, 'km')).toBe(expectedText);
});

test.each([
  ['Run finished. 1.61 kilometres in 8 minutes.', 'km'],
  ['Run finished. 1 mile in 8 minutes.', 'mi'],
])('finish: %s', (expectedText, units) => {
  expect(
    formatCue({ kind: 'runFinish', distanceM: 1610, movingMs: 480_000, gapMs: null }, units),
  ).toBe(expectedText);
});

test.each([
  [
    "500 metres to go. You're 4 seconds behind.",
    'km',
    { kind: 'toGo', remainingM: 500, gapMs: -4000 },
  ],
  ['0.3 miles to go.', 'mi', { kind: 'toGo', remainingM: 500, gapMs: null }],
  ['660 feet to go.', 'mi', { kind: 'toGo', remainingM: 200, gapMs: null }],
  [
    "1.5 kilometres in 7 minutes. You're 2 seconds ahead.",
    'km',
    { kind: 'progress', distanceM: 1502, movingMs: 420_000, gapMs: 2000 },
  ],
  [
    "You're off course. The course is 80 metres to your left.",
    'km',
    { kind: 'offCourse', returnVector: { distanceM: 77, direction: 'left' } },
  ],
  ['Turn right in 100 metres.', 'km', { kind: 'turn', direction: 'right', distanceM: 98 }],
  ['Turn around.', 'km', { kind: 'turn', direction: 'around', distanceM: null }],
  [
    'Racing your ghost from 3 March.',
    'km',
    { kind: 'pathGhost', ghostRun: PATH_GHOST, isSameYear: true },
  ],
  [
    'Racing your ghost from 3 March 2024.',
    'km',
    { kind: 'pathGhost', ghostRun: PATH_GHOST, isSameYear: false },
  ],
  [
    'You raced 2 miles. You beat your ghost by 9 seconds.',
    'mi',
    { kind: 'anyPathResult', gapMs: 9000, racedM: 3219 },
  ],
])('says "%s"', (expectedText, units, cue) => {
  expect(formatCue(cue, units)).toBe(expectedText);
});
