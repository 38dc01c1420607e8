import * as fc from 'fast-check';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { RunScript } from '../../../dev/synthetic/RunScript';
import storageVersion1 from '../../../test/fixtures/storage-v1.json';
import { createRun, START_TIME_MS } from '../../../test/support/factories';
import { getLibrary, launchPhone } from '../../../test/support/launchPhone';
import { createTrimPreview, previewKeptPart } from '../../engine/history/trimPreview';

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

async function changeSelection(runId, changes) {
  await phone.runtime.library.changeSampleSelection(runId, changes);
  return phone.runtime.library.loadRun(runId);
}

function createRange(samples, firstIndex, lastIndex) {
  return { startMs: samples.at(firstIndex).t, endMs: samples.at(lastIndex).t };
}

test('an undo restores each run of storage version 1', async () => {
  phone = await launchPhone({ keyValueStore: new MemoryKeyValueStore(storageVersion1) });
  expect.hasAssertions();

  for (const { id } of getLibrary(phone).runs) {
    const run = await phone.runtime.library.loadRun(id);
    await changeSelection(id, { trim: createRange(run.samples, 2, -3) });

    expect(await changeSelection(id, { trim: null })).toEqual({
      ...run,
      updatedAt: expect.any(String),
    });
  }
});

test('an undo after two trims restores totals that the samples do not reproduce', async () => {
  await phone.runtime.library.saveRun(createRun({ distanceM: 5000, movingMs: 1_500_000 }));
  await changeSelection('run-1', {
    trim: { startMs: START_TIME_MS, endMs: START_TIME_MS + 50_000 },
  });
  await changeSelection('run-1', {
    trim: { startMs: START_TIME_MS, endMs: START_TIME_MS + 20_000 },
  });

  expect(await changeSelection('run-1', { trim: null })).toMatchObject({
    distanceM: 5000,
    movingMs: 1_500_000,
  });
});

test('an undo keeps the route that was made of the trimmed run', async () => {
  await phone.recordRun(new RunScript().moveTo(2000, 0, 4));
  const { id, samples } = await phone.runtime.library.loadRun((await phone.saveRun()).id);
  await changeSelection(id, { trim: createRange(samples, 0, 300) });
  const route = await phone.runtime.library.createRouteFromRun(id, 'Canal');

  expect(await changeSelection(id, { trim: null })).toMatchObject({
    routeId: route.id,
    raceMs: 300_000,
  });
});

describe('a route made of the faster second lap of a run', () => {
  const LAP = [
    [200, 0],
    [200, 200],
    [0, 200],
    [0, 0],
  ];
  let run;

  beforeEach(async () => {
    await phone.recordRun(new RunScript().followPath(LAP, 2.5).followPath(LAP, 5).moveTo(-100, 0));
    run = await phone.runtime.library.loadRun((await phone.saveRun()).id);
    await phone.runtime.library.createRouteFromRun(
      run.id,
      'Lap',
      createRange(run.samples, 320, 480),
    );
  });

  test('has the time of that lap as its best', () => {
    expect(getLibrary(phone).routes[0].bestMs).toBe(160_000);
  });

  test('keeps that best when the cool-down is trimmed', async () => {
    await changeSelection(run.id, { trim: createRange(run.samples, 0, 490) });

    expect(getLibrary(phone).routes[0].bestMs).toBe(160_000);
  });
});

describe('an attempt of 4:10 that earlier rules timed at 4:40', () => {
  let run;

  beforeEach(async () => {
    const route = await phone.buildRoute(new RunScript().moveTo(1000, 0, 3), 'Canal');
    const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
    await phone.recordRun(new RunScript().moveTo(50, 0, 50 / 60).moveTo(1200, 0, 5), request);
    run = await phone.runtime.library.loadRun((await phone.saveRun()).id);
    await phone.runtime.library.updateRun(run.id, { raceMs: 280_000 });
  });

  test('keeps its time when the cool-down is trimmed', async () => {
    const { raceMs } = await changeSelection(run.id, { trim: createRange(run.samples, 0, -10) });

    expect(raceMs).toBe(280_000);
  });

  test('gains only the 50 s that a trim of its slow first 50 m saves', async () => {
    const { raceMs } = await changeSelection(run.id, { trim: createRange(run.samples, 60, -1) });

    expect(raceMs).toBe(230_000);
  });
});

describe('a run with a stop and a ride in its middle', () => {
  let run;

  beforeEach(async () => {
    const script = new RunScript().moveTo(400, 0).standStill(30).moveTo(800, 0);
    await phone.recordRun(script.moveTo(2600, 0, 15).moveTo(3200, 0));
    run = await phone.runtime.library.loadRun((await phone.saveRun()).id);
  });

  test('an undo of a trim leaves its ride kept', async () => {
    const keptRun = await changeSelection(run.id, { areRidesKept: true });
    await changeSelection(run.id, { trim: createRange(run.samples, 10, -10) });

    expect(await changeSelection(run.id, { trim: null })).toEqual({
      ...keptRun,
      updatedAt: expect.any(String),
    });
  });

  test('any trim saves the distance that its preview showed', async () => {
    const indices = fc.uniqueArray(fc.nat(run.samples.length - 1), { minLength: 2, maxLength: 2 });
    const property = fc.asyncProperty(indices, fc.boolean(), async (ends, areRidesKept) => {
      const trim = createRange(run.samples, Math.min(...ends), Math.max(...ends));
      const { distanceM } = previewKeptPart(createTrimPreview({ ...run, areRidesKept }), trim);

      expect((await changeSelection(run.id, { trim, areRidesKept })).distanceM).toBeCloseTo(
        distanceM,
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
