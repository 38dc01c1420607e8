import { overrideFixes } from '../../../../dev/synthetic/generateEvents';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { expectWithin } from '../../__tests__/assertions';
import { replayScript } from '../../__tests__/replay';
import { findRides } from '../keptSamples';

/** Runs 1 km in 250 s, and then goes on east in legs of [distanceM, speedMps, stopS]. */
function createScript(...legs) {
  const script = new RunScript().moveTo(1000, 0);
  for (const [distanceM, speedMps, stopS = 0] of legs) {
    script.moveTo(script.getPosition(Infinity).x + distanceM, 0, speedMps).standStill(stopS);
  }
  return script;
}

const repeatLegs = (count, ...legs) => Array.from({ length: count }, () => legs).flat();

describe.each([1000, 5000])('with a fix every %i ms', (intervalMs) => {
  test.each([
    ['a drive and the parking after it', [[5000, 25, 1800]]],
    ['a lift of 600 m at 8 m/s', [[600, 8]]],
    ['a drive that FINISH interrupts', [[3000, 20]]],
    ['a drive with traffic lights', repeatLegs(3, [800, 10, 40])],
    ['a bus that stops every 225 m', repeatLegs(10, [225, 9, 40])],
    ['stop-and-go traffic', [...repeatLegs(8, [200, 10], [50, 2, 15]), [200, 10]]],
  ])('leaves out %s', (_, legs) => {
    const { run } = replayScript(createScript(...legs), { intervalMs });
    expectWithin(run.distanceM, 1000, 1);
    expect(run.movingMs).toBe(250_000);
  });

  test.each([
    [
      '200 m in 25 s',
      [
        [200, 8],
        [200, 2],
      ],
    ],
    ['400 m in 55 s', [[400, 7.3, 30]]],
    ['1 km in 2:34', [[1000, 6.5]]],
    ['1,500 m in 3:45', [[1500, 6.67]]],
    ['ten sprints with a minute of rest', repeatLegs(10, [200, 8, 60])],
  ])('keeps %s', (_, legs) => {
    const script = createScript(...legs);
    const { run } = replayScript(script, { intervalMs });
    expectWithin(run.distanceM, script.getPosition(Infinity).distanceM, 1);
  });
});

test('keeps the running after a ride', () => {
  const { run } = replayScript(createScript([3000, 10], [1000, 4]));
  expectWithin(run.distanceM, 2000, 1);
  expect(run.movingMs).toBe(500_000);
});

test('reports the distance of a ride, also above 12 m/s', () => {
  const rides = findRides(replayScript(createScript([5000, 25, 60])).run.samples);
  expect(rides.map(({ distanceM }) => Math.round(distanceM))).toEqual([5000]);
});

test('holds the live totals from the recognition of a ride until the runner is on foot', () => {
  const { ticks } = replayScript(createScript([3000, 10], [1000, 4]));
  expect([ticks[400], ticks[650]]).toMatchObject([
    { isRiding: true, movingMs: 250_000, currentPaceSPerKm: null },
    { isRiding: false, movingMs: 350_000 },
  ]);
});

test('a fast stretch of under a minute keeps its time and adds no distance', () => {
  const { run } = replayScript(createScript([440, 11], [1000, 4]));
  expectWithin(run.distanceM, 2000, 1);
  expect(run.movingMs).toBe(540_000);
});

describe("a speed far above the runner's own is a ride", () => {
  test('in a signal gap', () => {
    const { run } = replayScript(createScript([3000, 6], [400, 4]), overrideFixes(250, 750, null));
    expectWithin(run.distanceM, 1400, 1);
  });

  test('after a wait in the same gap', () => {
    const script = createScript([0, 1, 300], [2000, 10], [400, 4]);
    const { run } = replayScript(script, overrideFixes(250, 750, { accuracyM: 65 }));
    expectWithin(run.distanceM, 1400, 1);
  });
});

test('keeps a downhill mile in 3:55 that has running steps', () => {
  const signal = overrideFixes(0, Infinity, { cadence: 190 });
  expectWithin(replayScript(createScript([1609, 6.85]), signal).run.distanceM, 2609, 1);
});

describe('after the running steps have ceased', () => {
  function replayWithEarlySteps(legs, laterCadence = null) {
    const overrideFix = (elapsedS) => ({ cadence: elapsedS <= 250 ? 170 : laterCadence });
    return replayScript(createScript(...legs), { overrideFix }).run;
  }

  test.each([
    ['a bicycle, from its 30th second', [[4000, 6]], 1180],
    [
      'a bicycle that gathers speed',
      [
        [600, 5],
        [3000, 6],
      ],
      1600,
    ],
    ['a car that stops every 30 s, from its third start', repeatLegs(20, [210, 7, 25]), 1420],
  ])('leaves out %s', (_, legs, expectedM) => {
    expectWithin(replayWithEarlySteps([[0, 1, 20], ...legs]).distanceM, expectedM, 1);
  });

  test('keeps sprints that end before the step counter reports them', () => {
    const legs = [[0, 1, 20], ...repeatLegs(12, [140, 7, 20])];
    expectWithin(replayWithEarlySteps(legs).distanceM, 2680, 1);
  });

  test("keeps running at the runner's own speed after a ride, as behind a pushchair", () => {
    expectWithin(
      replayWithEarlySteps([
        [3000, 10],
        [4000, 4],
      ]).distanceM,
      5000,
      1,
    );
  });

  test('keeps fast running whose cadence is undercounted', () => {
    expectWithin(replayWithEarlySteps([[3000, 6]], 120).distanceM, 4000, 1);
  });
});
