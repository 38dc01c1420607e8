import {
  createAnyPathRace,
  createDistanceRace,
  createGuidedRace,
  createLiveRace,
  createLiveRun,
} from '../../../test/fakes/createLiveRun';
import { formatRaceStatus } from '../formatRaceStatus';

const COMPLETE = { phase: 'complete', raceMs: 1_567_000 };
const NEXT_TURN = { nextTurn: { direction: 'right', offsetM: 2530 } };

test('a free run has no race status', () => {
  expect(formatRaceStatus(createLiveRun(), 'km')).toBeNull();
});

test.each([
  ['+0:12 AHEAD', 'PROJECTED 25:55', 'ahead', createLiveRace()],
  ['-0:04 BEHIND', 'VS BEST', 'behind', createLiveRace({ gapMs: -4000, projectedRaceMs: null })],
  ['+0:12 AHEAD', 'RIGHT IN 120 M →', 'ahead', createGuidedRace(NEXT_TURN)],
  ['RIGHT IN 120 M →', 'PROJECTED 25:55', undefined, createGuidedRace(NEXT_TURN, { gapMs: null })],
  ['NEW BEST 26:07', '+0:12 VS BEST', 'ahead', createLiveRace(COMPLETE)],
  ['NEW RECORD 26:07', '+0:12 VS RECORD', 'ahead', createDistanceRace(COMPLETE)],
  ['FINISHED 26:07', '+0:12 VS TARGET', 'ahead', createDistanceRace(COMPLETE, 'target')],
  ['+0:12 AHEAD', 'VS 3 MAR 2024', 'ahead', createAnyPathRace()],
  ['NEW GROUND', '+0:12 AHEAD', undefined, createAnyPathRace(null)],
  ['NEW GROUND', 'YOU LEAVE A GHOST HERE', undefined, createAnyPathRace(null, { gapMs: null })],
])('shows %s above %s', (headline, detail, standing, run) => {
  expect(formatRaceStatus(run, 'km')).toEqual({ headline, detail, standing });
});

test('gives the way back in feet for a runner who uses miles', () => {
  const run = createGuidedRace({ returnVector: { distanceM: 80, direction: 'behind' } });

  expect(formatRaceStatus(run, 'mi')).toEqual({
    headline: '↓ 260 FT',
    detail: 'COURSE IS BEHIND YOU',
  });
});
