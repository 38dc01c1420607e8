import * as fc from 'fast-check';
import { RunScript } from '../../../../dev/synthetic/RunScript';
import { recordScript } from '../../../../test/support/syntheticRuns';
import { findEffortsMs, RECORD_DISTANCES } from '../records';

const yieldControl = () => Promise.resolve();

function findScriptEffortsMs(script, options = {}) {
  return findEffortsMs(recordScript(script, 0, options).samples, yieldControl);
}

/** Every time at which the run is at distM. There are several during a rest. */
function listTimesMs(samples, distM) {
  return samples.slice(1).flatMap((to, index) => {
    const from = samples[index];
    if (distM < from.distM || distM > to.distM) return [];
    if (from.distM === to.distM) return [from.t, to.t];
    return from.t + ((to.t - from.t) * (distM - from.distM)) / (to.distM - from.distM);
  });
}

/** Tries each sample as the start and as the end, against every interval. */
function searchExhaustively(samples, distanceM) {
  const durationsMs = samples.flatMap(({ t, distM }) => [
    ...listTimesMs(samples, distM + distanceM).map((endMs) => endMs - t),
    ...listTimesMs(samples, distM - distanceM).map((startMs) => t - startMs),
  ]);
  return Math.min(...durationsMs);
}

const samplesArbitrary = fc
  .array(
    fc.record({
      durationS: fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 100, max: 1000 })),
      speedMps: fc
        .integer({ min: 0, max: 24 })
        .map((quarterCount) => Math.max(0, quarterCount - 4) / 4),
    }),
    { minLength: 1, maxLength: 120, size: 'max' },
  )
  .map((intervals) => {
    const samples = [{ t: 0, distM: 0, movingMs: 0 }];
    for (const { durationS, speedMps } of intervals) {
      const t = samples.at(-1).t + durationS * 1000;
      samples.push({ t, distM: samples.at(-1).distM + durationS * speedMps, movingMs: t });
    }
    return samples;
  });

test('every effort equals that of an exhaustive search, to the second', async () => {
  await fc.assert(
    fc.asyncProperty(samplesArbitrary, async (samples) => {
      const expectedMs = RECORD_DISTANCES.map(({ distanceM }) =>
        searchExhaustively(samples, distanceM),
      ).filter(Number.isFinite);
      const effortsMs = await findEffortsMs(samples, yieldControl);

      expect(effortsMs).toHaveLength(expectedMs.length);
      effortsMs.forEach((effortMs, index) => {
        expect(Math.abs(effortMs - expectedMs[index])).toBeLessThan(500.001);
      });
    }),
    { seed: 20_260_601, numRuns: 150 },
  );
});

test('finds the fastest kilometre in the middle of a run', async () => {
  const script = new RunScript().moveTo(250, 0, 2.5).moveTo(1250, 0, 4).moveTo(1500, 0, 2.5);

  expect(await findScriptEffortsMs(script)).toEqual([250_000]);
});

test('a run that is shorter than 1 km has no effort', async () => {
  expect(await findScriptEffortsMs(new RunScript().moveTo(990, 0))).toEqual([]);
});

test.each([
  ['a stop', (script) => script.standStill(60)],
  [
    'a pause',
    (script) => script.sendCommand('pause').standStill(59).sendCommand('resume').standStill(1),
  ],
])('%s inside an effort counts', async (_, addRest) => {
  const script = addRest(new RunScript().moveTo(600, 0)).moveTo(1200, 0);

  expect(await findScriptEffortsMs(script)).toEqual([310_000]);
});

test.each([1000, 6000])(
  'a position that drifts at 10 m/s sets no record, with fixes %i ms apart',
  async (intervalMs) => {
    const script = new RunScript().moveTo(540, 0, 3).moveTo(780, 0, 10).moveTo(1400, 0, 3);
    const [effortMs] = await findScriptEffortsMs(script, { intervalMs });

    expect(effortMs).toBeGreaterThan(328_000);
  },
);

/** Moves the position up to errorM north and back, during the durationS around second 100. */
function createExcursion(errorM, durationS) {
  return (elapsedS) => ({
    x: 0,
    y: errorM * Math.max(0, 1 - Math.abs(elapsedS - 100) / (durationS / 2)),
  });
}

test.each([
  ['60 m sideways and back in 20 s', { getErrorM: createExcursion(60, 20) }],
  ['120 m sideways and back in 40 s', { getErrorM: createExcursion(120, 40) }],
  ['60 m in one of sparse fixes', { getErrorM: createExcursion(60, 2), intervalMs: 10_000 }],
  [
    '100 m at a cold start',
    { getErrorM: (elapsedS) => ({ x: Math.min(0, (100 * elapsedS) / 30 - 100), y: 0 }) },
  ],
])('an error of %s leaves a kilometre of 5:15 as it is', async (_, options) => {
  const [effortMs] = await findScriptEffortsMs(
    new RunScript().moveTo(1100, 0, 1000 / 315),
    options,
  );

  expect(Math.abs(effortMs - 315_000)).toBeLessThanOrEqual(1000);
});

test('a kilometre at twice the speed of the warm-up counts', async () => {
  const script = new RunScript().moveTo(600, 0, 3).moveTo(1620, 0, 6.25).moveTo(2000, 0, 3);

  expect((await findScriptEffortsMs(script))[0]).toBe(160_000);
});

test('a finishing sprint at twice the speed counts', async () => {
  const script = new RunScript().moveTo(900, 0, 3).moveTo(1020, 0, 6);

  expect(await findScriptEffortsMs(script)).toEqual([313_000]);
});

test('the sprint of a fast runner counts', async () => {
  const script = new RunScript().moveTo(935, 0, 5.5).moveTo(1055, 0, 7.5);

  expect(await findScriptEffortsMs(script)).toEqual([176_000]);
});
