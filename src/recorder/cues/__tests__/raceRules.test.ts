import {
  createAnyPathRace,
  createDistanceRace,
  createLiveRace,
  PATH_GHOST,
} from '../../../../test/fakes/createLiveRun';
import { listKinds, replaySnapshots } from './replaySnapshots';

const FINAL_RACE = { phase: 'complete', isRaceTimeFinal: true, raceMs: 1_548_000 };

function createRaceAt(movingS, raceOverrides) {
  return createLiveRace(raceOverrides, { movingMs: movingS * 1000 });
}

describe('lead', () => {
  test.each([
    ['ignores a gap inside the dead band', { 0: 0, 60: 2900, 120: 2900 }, []],
    [
      'announces each change that holds for 20 s',
      { 0: 0, 10: 3000, 30: 3000, 40: -3000, 60: -3000 },
      ['leadTaken', 'leadLost'],
    ],
    ['drops a change that ends sooner', { 0: 4000, 10: -4000, 29: -4000, 30: 0, 60: -4000 }, []],
    ['does not repeat a lead that dipped', { 0: 4000, 10: -1000, 60: 4000, 90: 4000 }, []],
    ['does not announce the lead of a resumed run', { 600: 9000, 700: 9000 }, []],
  ])('%s', (_, gapMsByMovingS, expectedKinds) => {
    const runs = Object.entries(gapMsByMovingS).map(([movingS, gapMs]) =>
      createRaceAt(Number(movingS), { gapMs }),
    );

    expect(listKinds(...runs)).toEqual(expectedKinds);
  });

  test('is not announced off course', () => {
    const runs = [60, 120].map((movingS) =>
      createRaceAt(movingS, { gapMs: -9000, isOffCourse: true }),
    );

    expect(listKinds(createRaceAt(0), ...runs)).toEqual([]);
  });
});

describe('distance to go', () => {
  test.each([
    ['a route', createLiveRace],
    ['a distance', createDistanceRace],
  ])('comes with the gap at 500 m and 200 m on %s', (_, createRace) => {
    const runs = [504, 500, 496, 201, 197, 100].map((remainingM) => createRace({ remainingM }));

    expect(replaySnapshots(runs)).toMatchObject([
      { kind: 'toGo', remainingM: 500, gapMs: 12_000 },
      { kind: 'toGo', remainingM: 200, gapMs: 12_000 },
    ]);
  });

  test.each([
    ['a race of 400 m', [400, 396, 199]],
    ['a step past both distances', [600, 199, 195]],
  ])('omits 500 m for %s', (_, distancesM) => {
    const runs = distancesM.map((remainingM) => createLiveRace({ remainingM }));

    expect(replaySnapshots(runs)).toMatchObject([{ remainingM: 200 }]);
  });

  test('is the distance that remains after a long step', () => {
    const runs = [700, 340].map((remainingM) => createLiveRace({ remainingM }));

    expect(replaySnapshots(runs)).toMatchObject([{ remainingM: 350 }]);
  });
});

describe('ANY PATH', () => {
  const otherGhost = { ...PATH_GHOST, runId: 'other-run' };

  test.each([
    [
      'announces each ghost and new ground',
      { 0: null, 20: PATH_GHOST, 80: otherGhost, 140: null },
      ['pathGhost', 'pathGhost', 'newGround'],
    ],
    [
      'drops new ground that ends in the cooldown',
      { 0: null, 20: PATH_GHOST, 60: null, 90: PATH_GHOST },
      ['pathGhost'],
    ],
  ])('%s', (_, ghostByMovingS, expectedKinds) => {
    const runs = Object.entries(ghostByMovingS).map(([movingS, ghost]) =>
      createAnyPathRace(ghost, { gapMs: 0 }, { movingMs: movingS * 1000 }),
    );

    expect(listKinds(...runs)).toEqual(expectedKinds);
  });

  test('gives the gap and the distance raced at FINISH', () => {
    const finishedRun = createAnyPathRace(null, { isRaceTimeFinal: true }, { status: 'finishing' });

    expect(replaySnapshots([createAnyPathRace(null), finishedRun])).toMatchObject([
      { kind: 'anyPathResult', gapMs: 12_000, racedM: 2410 },
      { kind: 'runFinish' },
    ]);
  });
});

describe('result', () => {
  test('is announced once, when the race time is final', () => {
    const runs = [
      createLiveRace(),
      createLiveRace({ phase: 'complete', raceMs: 1_547_000 }),
      createLiveRace(FINAL_RACE),
      createLiveRace(FINAL_RACE, { status: 'finishing' }),
    ];

    expect(replaySnapshots(runs)).toMatchObject([
      { kind: 'newBest', raceMs: 1_548_000, bestMs: 1_579_000 },
      { kind: 'runFinish' },
    ]);
  });

  test.each([
    ['complete', 'newBest'],
    ['racing', 'raceIncomplete'],
  ])('FINISH in phase %s announces %s', (phase, expectedKind) => {
    const finishedRun = createLiveRace({ ...FINAL_RACE, phase }, { status: 'finishing' });

    expect(listKinds(createLiveRace({ phase }), finishedRun)).toEqual([expectedKind, 'runFinish']);
  });

  test('is judged against bestMs, not against the ghost', () => {
    const finalRun = createLiveRace({ ...FINAL_RACE, gapMs: 31_000 }, {}, { bestMs: 1_500_000 });

    expect(listKinds(createLiveRace(), finalRun)).toEqual(['finished']);
  });

  test.each([
    ['record', 'newRecord'],
    ['target', 'finished'],
  ])('of a distance race that beats its %s is %s', (ghostKind, expectedKind) => {
    const runs = [{}, FINAL_RACE].map((race) => createDistanceRace(race, ghostKind));

    expect(listKinds(...runs)).toEqual([expectedKind]);
  });

  test('of a race that can no longer complete comes at once, and not again at FINISH', () => {
    const runs = [
      createLiveRace(),
      createLiveRace({ phase: 'incomplete' }),
      createLiveRace({ ...FINAL_RACE, phase: 'incomplete' }, { status: 'finishing' }),
    ];

    expect(listKinds(...runs)).toEqual(['courseSkipped', 'runFinish']);
  });

  test('is not repeated by a fix that arrives after FINISH', () => {
    const finishedRun = createLiveRace(FINAL_RACE, { status: 'finishing' });

    expect(listKinds(createLiveRace(), finishedRun, finishedRun)).toEqual(['newBest', 'runFinish']);
  });
});
