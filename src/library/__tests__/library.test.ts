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

test('making a route from one run twice gives one route', async () => {
  await phone.runtime.library.saveRun(createRun());

  await Promise.all([1, 2].map(() => phone.runtime.library.createRouteFromRun('run-1', 'Canal')));

  expect(getLibrary().routes).toMatchObject([{ sourceRunId: 'run-1', bestMs: 1_500_000 }]);
});

test("a source run's best is rounded to whole seconds, as a race's is", async () => {
  await phone.runtime.library.saveRun(createRun({ movingMs: 99_400 }));

  await phone.runtime.library.createRouteFromRun('run-1', 'Canal');

  expect(getLibrary().routes[0].bestMs).toBe(99_000);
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
  test('gives a deleted run an updatedAt after its tombstone', async () => {
    await phone.runtime.library.saveRun(createRun());
    await phone.runtime.library.deleteRun('run-1');
    const tombstone = phone.runtime.database.runs.get('run-1');

    await phone.runtime.library.restoreRun(createEncodedRun());
    phone.runtime.library.publishContents();

    expect(Date.parse(getLibrary().runs[0].updatedAt)).toBeGreaterThan(
      Date.parse(tombstone.updatedAt),
    );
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
    phone.runtime.library.publishContents();

    expect((await phone.runtime.library.loadRun('run-1')).samples).toEqual(createSamples(100));
  });
});
