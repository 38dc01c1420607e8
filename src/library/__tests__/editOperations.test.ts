import fc from 'fast-check';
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
