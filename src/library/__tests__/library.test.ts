import { RunScript } from '../../../dev/synthetic/RunScript';
import {
  createEncodedRun,
  createRun,
  createSamples,
  START_TIME_MS,
} from '../../../test/support/factories';
import { flushPromises, launchPhone, restartPhone } from '../../../test/support/launchPhone';
import { createTimestamp } from '../../utils/timestamps';

let phone;

const getLibrary = () => phone.runtime.libraryStore.getState();
const buildRoute = () => phone.buildRoute(new RunScript().moveTo(400, 0), 'Canal');

beforeEach(async () => {
  phone = await launchPhone();
});

test('deleting a run removes its samples', async () => {
  await phone.runtime.library.saveRun(createRun());

  await phone.runtime.library.deleteRun('run-1');

  expect(await phone.services.keyValueStore.getAllKeys()).not.toContain('samples/run-1/phone/0');
});

test('the highest level outlasts the runs that earned it', async () => {
  await phone.runtime.library.saveRun(createRun({ distanceM: 20_000 }));
  await phone.runtime.library.deleteRun('run-1');
  await flushPromises();

  phone = await restartPhone(phone);

  expect(phone.runtime.profileStore.getState().profile.highestLevel).toBe(3);
});

test('an import publishes the contents once', async () => {
  const listener = jest.fn();
  phone.runtime.libraryStore.subscribe(listener);

  for (const id of ['a', 'b']) await phone.runtime.library.importRun(createRun({ id }));
  phone.runtime.library.publishContents();

  expect(listener.mock.calls.map(([state]) => state.runs.length)).toEqual([2]);
});

test('a run that is saved during an import is listed at once', async () => {
  await phone.runtime.fileTaskStore.getState().runTask('import', async () => {
    await phone.runtime.library.importRun(createRun({ id: 'imported' }));

    await phone.runtime.library.saveRun(createRun({ id: 'saved' }));

    expect(getLibrary().runs.map(({ id }) => id)).toContain('saved');
  });
});

test('a route outlives its source run', async () => {
  const route = await buildRoute();

  await phone.runtime.library.deleteRun(route.sourceRunId);
  phone = await restartPhone(phone);

  expect(getLibrary().routes).toMatchObject([{ id: route.id }]);
});

describe('when the route is written and the write of its source run fails', () => {
  function failRunWrites() {
    phone.services.keyValueStore.onWrite = (key) => {
      if (key.startsWith('runs/')) throw new Error('Disk full');
    };
  }

  async function failAndDiscardBuild() {
    await phone.recordRun(new RunScript().moveTo(400, 0).sendCommand('finish'), { mode: 'build' });
    failRunWrites();
    await phone.runtime.finishStore.getState().saveRun('Canal');
    await phone.runtime.finishStore.getState().discardRun();
  }

  test('DISCARD of a build leaves no route', async () => {
    await failAndDiscardBuild();

    expect(getLibrary().routes).toEqual([]);
  });

  test('the next launch removes the points from storage', async () => {
    await failAndDiscardBuild();

    phone = await restartPhone(phone);

    expect(Object.values(phone.services.keyValueStore.getSnapshot()).join()).not.toContain('"lat"');
  });

  test('each retry reuses the stored route', async () => {
    await phone.recordRun(new RunScript().moveTo(400, 0).sendCommand('finish'), { mode: 'build' });
    failRunWrites();

    await phone.runtime.finishStore.getState().saveRun('Canal');
    await phone.runtime.finishStore.getState().saveRun('Canal');

    expect(await phone.services.keyValueStore.getAllKeys()).not.toContain('routes/1');
  });

  test('MAKE ROUTE leaves no route', async () => {
    await phone.runtime.library.saveRun(createRun());
    failRunWrites();

    await expect(phone.runtime.library.createRouteFromRun('run-1', 'Canal')).rejects.toThrow();

    expect(getLibrary().routes).toEqual([]);
  });
});

test('making a route from one run twice gives one route', async () => {
  await phone.runtime.library.saveRun(createRun());

  await phone.runtime.library.createRouteFromRun('run-1', 'Canal');
  await phone.runtime.library.createRouteFromRun('run-1', 'Canal');

  expect(getLibrary().routes).toMatchObject([{ sourceRunId: 'run-1', attemptCount: 1 }]);
});

test('a ghost with unreadable samples runs its time at an even pace', async () => {
  const route = await buildRoute();
  await phone.services.keyValueStore.setItem(`samples/${route.bestRunId}/phone/0`, 'corrupt');

  const ghost = { kind: 'best', runId: route.bestRunId, raceMs: 100_000 };
  const plan = await phone.runtime.library.loadRouteRacePlan(route.id, ghost);

  expect(plan.ghost.timeline).toEqual({ progressM: [0, route.lengthM], timeMs: [0, 100_000] });
});

test('loading the same ghost again reads no samples', async () => {
  const route = await buildRoute();
  const ghost = { kind: 'best', runId: route.bestRunId, raceMs: route.bestMs };
  await phone.runtime.library.loadRouteRacePlan(route.id, ghost);
  phone.services.keyValueStore.onRead = jest.fn();

  await phone.runtime.library.loadRouteRacePlan(route.id, ghost);

  expect(phone.services.keyValueStore.onRead).not.toHaveBeenCalled();
});

describe('mergeRun', () => {
  test('determines the result against the best that the phone knows', async () => {
    const route = await buildRoute();

    await phone.runtime.library.mergeRun(
      createRun({ routeId: route.id, raceMs: 110_000, result: 'newBest' }),
    );

    expect(await phone.runtime.library.loadRun('run-1')).toMatchObject({
      result: 'slower',
      previousBestMs: 100_000,
    });
  });

  test('does not bring back a deleted run, even when the clock of the watch is ahead', async () => {
    const run = createRun({
      sampleSource: 'watch',
      updatedAt: createTimestamp(START_TIME_MS + 60_000),
    });
    await phone.runtime.library.mergeRun(run);
    await phone.runtime.library.deleteRun(run.id);

    await phone.runtime.library.mergeRun(run);

    expect(getLibrary().runs).toEqual([]);
  });
});

describe('restoreRun', () => {
  test('brings back a deleted run', async () => {
    await phone.runtime.library.saveRun(createRun());
    await phone.runtime.library.deleteRun('run-1');

    await phone.runtime.library.restoreRun(createEncodedRun());

    expect(await phone.runtime.library.loadRun('run-1')).toEqual(createRun());
  });

  test('keeps a newer stored summary', async () => {
    await phone.runtime.library.saveRun(createRun({ name: 'Newer' }));

    await phone.runtime.library.restoreRun(createEncodedRun({ name: 'Older' }));

    expect(getLibrary().runs).toMatchObject([{ name: 'Newer' }]);
  });

  test('repairs unreadable samples', async () => {
    await phone.runtime.library.saveRun(createRun());
    await phone.services.keyValueStore.setItem('samples/run-1/phone/0', 'corrupt');

    await phone.runtime.library.restoreRun(createEncodedRun());

    expect((await phone.runtime.library.loadRun('run-1')).samples).toEqual(createSamples(100));
  });
});
