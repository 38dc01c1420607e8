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

test('a warning that comes and goes with no progress is announced once', () => {
  const runs = createRuns(30, (movingS) => (movingS % 2 === 1 ? OFF_COURSE : {}));

  expect(listKinds(...runs)).toEqual(['offCourse']);
});

test.each([
  [29, ['offCourse']],
  [30, ['offCourse', 'backOnCourse']],
])('%i m of progress after a warning gives %j', (progressM, expectedKinds) => {
  const offCourseRun = createGuidedRace(OFF_COURSE, { progressM: 0 });

  expect(listKinds(offCourseRun, offCourseRun, createGuidedRace({}, { progressM }))).toEqual(
    expectedKinds,
  );
});

test('a false start after the wrong way is not announced', () => {
  const wrongWayRun = createGuidedRace(WRONG_WAY, { phase: 'toStart' });

  expect(listKinds(wrongWayRun, wrongWayRun, createGuidedRace({}))).toEqual(['wrongWay']);
});

test.each([
  ['offCourse', OFF_COURSE],
  ['wrongWay', WRONG_WAY],
])('repeats %s every 30 s, and less often after two minutes', (kind, guidance) => {
  expect(replaySnapshots(createRuns(301, () => guidance))).toMatchObject(
    [1, 31, 61, 91, 121, 151, 189, 236, 295].map((movingS) => ({ kind, movingS })),
  );
});

test('announces the wrong way at once after another warning', () => {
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

test('announces a turn that follows closely on another only on arrival', () => {
  const nextTurn = { direction: 'left', offsetM: 500 };
  const runs = [450, 460, 480].map((progressM) => createGuidedRace({ nextTurn }, { progressM }));

  expect(replaySnapshots(runs)).toMatchObject([{ kind: 'turn', distanceM: null }]);
});
