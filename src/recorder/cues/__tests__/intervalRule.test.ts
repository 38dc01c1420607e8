import { createLiveRace, createLiveRun } from '../../../../test/fakes/createLiveRun';
import { replaySnapshots } from './replaySnapshots';

describe('splits', () => {
  test('has the duration of the split alone and the gap', () => {
    const runs = [1998, 2002, 2006].map((distanceM) => createLiveRace({}, { distanceM }));

    expect(replaySnapshots(runs)).toMatchObject([
      { kind: 'split', splitNumber: 2, durationMs: 240_000, gapMs: 12_000 },
    ]);
  });

  test('follows the units', () => {
    const runs = [990, 1010, 1610].map((distanceM) => createLiveRun({ distanceM }));

    expect(replaySnapshots(runs, { units: 'mi' })).toMatchObject([
      { kind: 'split', splitNumber: 1, durationMs: 446_243, gapMs: null },
    ]);
  });

  test('announces only the last of several splits in one step', () => {
    const runs = [900, 3100].map((distanceM) => createLiveRun({ distanceM }));

    expect(replaySnapshots(runs)).toMatchObject([{ splitNumber: 3 }]);
  });

  test.each([{ isOffCourse: true }, { phase: 'complete' }])('omits the gap for race %j', (race) => {
    const runs = [998, 1002].map((distanceM) => createLiveRace(race, { distanceM }));

    expect(replaySnapshots(runs)).toMatchObject([{ kind: 'split', gapMs: null }]);
  });
});

test.each([
  ['halfUnit', [125, 250, 375, 500]],
  ['twoUnits', [500]],
  ['twoMinutes', [120, 240, 360, 480, 600]],
  ['fiveMinutes', [300, 600]],
])('at 4 m/s, the interval %s reports at the seconds %j', (cueInterval, expectedSeconds) => {
  const runs = Array.from({ length: 601 }, (_, movingS) =>
    createLiveRun({ movingMs: movingS * 1000, distanceM: movingS * 4 }),
  );

  expect(replaySnapshots(runs, { cueInterval })).toMatchObject(
    expectedSeconds.map((movingS) => ({ kind: 'progress', movingS })),
  );
});

test('a backdated stop repeats no report', () => {
  const runs = [59, 61, 57, 60].map((movingS) => createLiveRun({ movingMs: movingS * 1000 }));

  expect(replaySnapshots(runs, { cueInterval: 'oneMinute' })).toHaveLength(1);
});
