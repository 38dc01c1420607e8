import { createGuidedRace, createLiveRace } from '../../../../test/fakes/createLiveRun';
import { listKinds, replaySnapshots } from './replaySnapshots';

const OFF_COURSE = { returnVector: { distanceM: 80, direction: 'left' } };
const WRONG_WAY = { isWrongWay: true };

/** One snapshot per second, with the guidance that getGuidance returns for that second. */
function createRuns(secondCount, getGuidance, raceOverrides = {}) {
  return Array.from({ length: secondCount }, (_, movingS) =>
    createGuidedRace(getGuidance(movingS), raceOverrides, { movingMs: movingS * 1000 }),
  );
}

test('announces the race start once', () => {
  expect(
    listKinds(createLiveRace({ phase: 'toStart' }), createLiveRace(), createLiveRace()),
  ).toEqual(['raceStart']);
});

test('announces the course at most every 10 s at the edge of its corridor', () => {
  const runs = createRuns(16, (movingS) => (movingS % 2 === 1 ? OFF_COURSE : {}));

  expect(listKinds(...runs)).toEqual(['offCourse', 'backOnCourse']);
});

test.each([
  ['offCourse', OFF_COURSE],
  ['wrongWay', WRONG_WAY],
])('repeats %s every 30 s, and less often after two minutes', (kind, guidance) => {
  expect(replaySnapshots(createRuns(301, () => guidance))).toMatchObject(
    [1, 31, 61, 91, 121, 151, 189, 236, 295].map((movingS) => ({ kind, movingS })),
  );
});

test('announces the wrong way during the cooldown of another warning', () => {
  const runs = createRuns(3, (movingS) => (movingS < 2 ? OFF_COURSE : WRONG_WAY));

  expect(listKinds(...runs)).toEqual(['offCourse', 'wrongWay']);
});

test('does not say that the runner is back on course before the race has started', () => {
  const runs = createRuns(40, (movingS) => (movingS < 20 ? WRONG_WAY : {}), { phase: 'toStart' });

  expect(listKinds(...runs)).toEqual(['wrongWay']);
});

test('gives no warning during a manual pause', () => {
  const runs = [{}, OFF_COURSE].map((guidance) =>
    createGuidedRace(guidance, {}, { status: 'paused' }),
  );

  expect(listKinds(...runs)).toEqual([]);
});

test('announces a turn on approach and on arrival', () => {
  const nextTurn = { direction: 'left', offsetM: 500 };
  const runs = [390, 402, 450, 480, 490].map((progressM) =>
    createGuidedRace({ nextTurn }, { progressM }),
  );

  expect(replaySnapshots(runs)).toMatchObject([
    { kind: 'turn', direction: 'left', distanceM: 98 },
    { kind: 'turn', direction: 'left', distanceM: null },
  ]);
});
