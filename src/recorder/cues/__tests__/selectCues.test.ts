import { createLiveRace, createLiveRun } from '../../../../test/fakes/createLiveRun';
import { createCueState, reduceCueState, selectCues } from '../selectCues';

/** 5:00 for the first kilometre, then 4:00 per kilometre. */
const SAMPLES = [
  { distM: 0, movingMs: 0 },
  { distM: 1000, movingMs: 300_000 },
  { distM: 4000, movingMs: 1_020_000 },
];
const FINAL_RACE = { phase: 'complete', isRaceTimeFinal: true, raceMs: 1_548_000 };

function replaySnapshots(runs, splitLengthM = 1000) {
  let state = createCueState(runs[0]);
  return runs.slice(1).flatMap((run, index) => {
    const cues = selectCues(
      { run, previousRun: runs[index], samples: SAMPLES, splitLengthM },
      state,
    );
    for (const cue of cues) state = reduceCueState(state, cue, run.metrics.movingMs);
    return cues;
  });
}

function listKinds(...runs) {
  return replaySnapshots(runs).map(({ kind }) => kind);
}

function createRaceAt(movingS, raceOverrides) {
  return createLiveRace(raceOverrides, { movingMs: movingS * 1000 });
}

test('announces the race start once', () => {
  expect(
    listKinds(createLiveRace({ phase: 'toStart' }), createLiveRace(), createLiveRace()),
  ).toEqual(['raceStart']);
});

test('announces each pause and resume', () => {
  const statuses = ['recording', 'autoPaused', 'autoPaused', 'paused', 'recording'];

  expect(listKinds(...statuses.map((status) => createLiveRun({ status })))).toEqual([
    'autoPaused',
    'paused',
    'resumed',
  ]);
});

describe('splits', () => {
  test('has the duration of the split alone and the gap', () => {
    const runs = [1998, 2002, 2006].map((distanceM) => createLiveRace({}, { distanceM }));

    expect(replaySnapshots(runs)).toEqual([
      { kind: 'split', splitNumber: 2, durationMs: 240_000, gapMs: 12_000 },
    ]);
  });

  test('follows splitLengthM', () => {
    const runs = [990, 1010, 1610].map((distanceM) => createLiveRun({ distanceM }));

    expect(replaySnapshots(runs, 1600)).toEqual([
      { kind: 'split', splitNumber: 1, durationMs: 444_000, gapMs: null },
    ]);
  });

  test('announces only the last of several splits in one step', () => {
    const runs = [900, 3100].map((distanceM) => createLiveRun({ distanceM }));

    expect(replaySnapshots(runs)).toMatchObject([{ splitNumber: 3 }]);
  });

  test.each([{ isOffCourse: true }, FINAL_RACE])('omits the gap for race %j', (race) => {
    const runs = [998, 1002].map((distanceM) => createLiveRace(race, { distanceM }));

    expect(replaySnapshots(runs)).toMatchObject([{ kind: 'split', gapMs: null }]);
  });
});

describe('lead', () => {
  test.each([
    ['ignores a gap inside the dead band', { 0: 0, 60: 2900, 120: -2900 }, []],
    ['announces each change', { 0: 0, 60: 3000, 120: -3000 }, ['leadTaken', 'leadLost']],
    [
      'does not repeat a lead that dipped',
      { 0: 0, 60: 4000, 120: -1000, 180: 4000 },
      ['leadTaken'],
    ],
    [
      'drops a change that ends in the cooldown',
      { 0: 0, 60: 4000, 89: -4000, 90: 4000 },
      ['leadTaken'],
    ],
    ['delays a change that outlasts the cooldown', { 0: 4000, 10: -4000, 30: -4000 }, ['leadLost']],
    ['does not announce the lead of a resumed run', { 600: 9000, 700: 9000 }, []],
  ])('%s', (_, gapMsByMovingS, expectedKinds) => {
    const runs = Object.entries(gapMsByMovingS).map(([movingS, gapMs]) =>
      createRaceAt(Number(movingS), { gapMs }),
    );

    expect(listKinds(...runs)).toEqual(expectedKinds);
  });

  test('waits for the cooldown after the race start', () => {
    const runs = [
      createRaceAt(0, { phase: 'toStart' }),
      createRaceAt(300, { gapMs: 0 }),
      createRaceAt(310, { gapMs: -4000 }),
    ];

    expect(listKinds(...runs)).toEqual(['raceStart']);
  });

  test('is not announced off course', () => {
    expect(
      listKinds(createRaceAt(0), createRaceAt(60, { gapMs: -9000, isOffCourse: true })),
    ).toEqual(['offCourse']);
  });
});

test('announces the course at most every 10 s when isOffCourse alternates', () => {
  const runs = Array.from({ length: 16 }, (_, movingS) =>
    createRaceAt(movingS, { isOffCourse: movingS % 2 === 1 }),
  );

  expect(listKinds(...runs)).toEqual(['offCourse', 'backOnCourse']);
});

describe('GPS', () => {
  test('announces a loss and its end once each', () => {
    const runs = ['good', 'weak', 'lost', 'lost', 'good'].map((gpsState) =>
      createLiveRun({ gpsState }),
    );

    expect(listKinds(...runs)).toEqual(['gpsLost', 'gpsRestored']);
  });

  test('announces a loss during a manual pause only at RESUME', () => {
    const runs = [
      createLiveRun({ status: 'paused' }),
      createLiveRun({ status: 'paused', gpsState: 'lost' }),
      createLiveRun({ gpsState: 'lost' }),
    ];

    expect(listKinds(...runs)).toEqual(['resumed', 'gpsLost']);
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
    ['incomplete', 'raceIncomplete'],
  ])('FINISH in phase %s announces %s', (phase, expectedKind) => {
    const finishedRun = createLiveRace({ ...FINAL_RACE, phase }, { status: 'finishing' });

    expect(listKinds(createLiveRace({ phase }), finishedRun)).toEqual([expectedKind, 'runFinish']);
  });

  test('is judged against bestMs, not against the ghost', () => {
    const finalRun = createLiveRace({ ...FINAL_RACE, gapMs: 31_000 }, {}, { bestMs: 1_500_000 });

    expect(listKinds(createLiveRace(), finalRun)).toEqual(['slower']);
  });
});
