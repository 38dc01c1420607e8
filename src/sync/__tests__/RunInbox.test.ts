import { RunScript } from '../../../dev/synthetic/RunScript';
import { createShortRun, PairedDevices } from '../../../test/fakes/PairedDevices';
import { flushPromises } from '../../../test/support/launchPhone';
import version1Messages from '../../../test/fixtures/watch-messages-v1.json';
import unknownType from '../../../test/vectors/messages/rejected/unknownType.json';
import runUpsert from '../../../test/vectors/messages/toPhone/runUpsert.json';
import { INITIAL_RETRY_DELAY_MS } from '../RetryTimer';

const HOUR_MS = 3_600_000;

let devices;

beforeEach(async () => {
  devices = await new PairedDevices().launchApps();
});

function listRunIds() {
  return devices.getLibrary().runs.map(({ id }) => id);
}

function listWatchOutboxIds() {
  return [...devices.watch.storage.outbox.keys()];
}

async function deleteAllData() {
  await devices.phone.runtime.appStore.getState().deleteAllData();
  await flushPromises();
}

test('stores the fixture run with its samples and an outline', async () => {
  await devices.deliverPackets([{ receiver: 'phone', json: JSON.stringify(runUpsert) }]);
  const run = await devices.phone.runtime.library.loadRun(runUpsert.entityId);
  expect(run).toMatchObject({ sampleSource: 'watch', distanceM: 10.02, healthStatus: 'none' });
  expect(run.samples.map(({ altM }) => altM)).toEqual([34, 34.1, null, 34.3]);
  expect(run.outline.polylines).toHaveLength(1);
});

test('stores a run that the first release queued, with its totals and its rides kept', async () => {
  await devices.deliverPackets(
    version1Messages.toPhone.map((json) => ({ receiver: 'phone', json })),
  );
  expect(devices.getLibrary().runs).toMatchObject([{ distanceM: 10.02, areRidesKept: true }]);
});

test('syncs a 4-hour run with no message over 60 KB', async () => {
  await devices.setLinkStatus('unreachable');
  const runId = await devices.saveWatchRun(new RunScript().moveTo(43_200, 0, 3));
  const packets = devices.recordPackets();
  await devices.setLinkStatus('reachable');

  const run = await devices.phone.runtime.library.loadRun(runId);
  expect(run.movingMs).toBe(4 * HOUR_MS);
  expect(run.samples).toHaveLength(14_401);
  expect(devices.phone.runtime.profileStore.getState().profile.highestLevel).toBe(3);
  const messages = packets.filter(({ transport }) => transport === 'message');
  expect(Math.max(...messages.map(({ json }) => Buffer.byteLength(json)))).toBeLessThan(60_000);
  expect(listWatchOutboxIds()).toEqual([]);
});

test('keeps both a rename on the phone and a new best on the watch', async () => {
  const route = await devices.buildRoute();
  await devices.setLinkStatus('unreachable');
  await devices.phone.runtime.library.renameRoute(route.id, 'River Loop');
  const runId = await devices.saveWatchRun(createShortRun(5), route.id);
  await devices.setLinkStatus('reachable');

  expect(devices.getLibrary().routes).toMatchObject([{ name: 'River Loop', bestRunId: runId }]);
  expect(devices.getLibrary().runs[0].result).toBe('newBest');
  expect(devices.watch.sync.findRoute(route.id)).toMatchObject({
    route: { name: 'River Loop' },
    ghost: { runId },
  });
});

describe('the ack of a new best', () => {
  let routeMessages;

  beforeEach(async () => {
    const route = await devices.buildRoute();
    routeMessages = devices.interceptMessages(({ type }) => type === 'routeUpsert');
    await devices.saveWatchRun(createShortRun(5), route.id);
  });

  test('waits until the watch has the new ghost', async () => {
    expect(listWatchOutboxIds()).toHaveLength(1);
    await devices.deliverPackets(routeMessages);
    expect(listWatchOutboxIds()).toEqual([]);
  });

  test('is not blocked by a route that the watch never acknowledges', async () => {
    await devices.advanceTime(INITIAL_RETRY_DELAY_MS);
    expect(listWatchOutboxIds()).toEqual([]);
  });
});

test('logs malformed and unknown messages, and stores the next run', async () => {
  const invalidTexts = ['{"version":', JSON.stringify(unknownType)];
  await devices.deliverPackets(invalidTexts.map((json) => ({ receiver: 'phone', json })));
  const runId = await devices.saveWatchRun();
  expect(devices.phone.services.loggedErrors).toHaveLength(2);
  expect(listRunIds()).toEqual([runId]);
});

test('stores a new best exactly once, whichever write the app stops at', async () => {
  let wasInterrupted = true;
  for (let allowedWriteCount = 0; wasInterrupted; allowedWriteCount += 1) {
    devices = await new PairedDevices().launchApps();
    const route = await devices.buildRoute();
    let writeCount = 0;
    devices.phone.services.keyValueStore.onWrite = () => {
      if ((writeCount += 1) > allowedWriteCount) throw new Error('The app stopped');
    };
    const runId = await devices.saveWatchRun(createShortRun(5), route.id);
    wasInterrupted = writeCount > allowedWriteCount;
    await devices.restartPhone();
    await devices.advanceTime(INITIAL_RETRY_DELAY_MS);

    expect(listRunIds()).toEqual([runId, route.bestRunId]);
    expect((await devices.phone.runtime.library.loadRun(runId)).samples).toHaveLength(49);
    expect(devices.watch.sync.findRoute(route.id).ghost.runId).toBe(runId);
    expect(listWatchOutboxIds()).toEqual([]);
  }
});

test('does not recreate a deleted run when its messages arrive again', async () => {
  const packets = devices.recordPackets();
  await devices.phone.runtime.library.deleteRun(await devices.saveWatchRun());
  await flushPromises();
  await devices.deliverPackets(packets.toReversed());
  expect(listRunIds()).toEqual([]);
  expect(devices.listWatchIds('runUpsert')).toEqual([]);
});

describe('DELETE ALL DATA', () => {
  test('removes the routes and runs on the watch, and a restored route syncs again', async () => {
    const route = await devices.buildRoute();
    await deleteAllData();
    expect(devices.listWatchIds('delete').sort()).toEqual([route.bestRunId, route.id]);

    await devices.phone.runtime.library.restoreRoute(route);
    devices.phone.runtime.library.publishContents();
    await flushPromises();
    expect(devices.listWatchIds('routeUpsert')).toEqual([route.id]);
  });

  test('drops an unsynced earlier run and keeps a later one', async () => {
    await devices.setLinkStatus('unreachable');
    await devices.saveWatchRun();
    await deleteAllData();
    const laterRunId = await devices.saveWatchRun();
    await devices.setLinkStatus('reachable');
    expect(listRunIds()).toEqual([laterRunId]);
    expect(listWatchOutboxIds()).toEqual([]);
  });

  test('drops a run that arrives while the data is being deleted', async () => {
    const runMessages = devices.interceptMessages(({ type }) => type === 'runUpsert');
    await devices.saveWatchRun();
    const { keyValueStore } = devices.phone.services;
    const setItem = keyValueStore.setItem.bind(keyValueStore);
    keyValueStore.setItem = async (key, value) => {
      if (key.startsWith('profile')) await devices.deliverPackets(runMessages.splice(0));
      await setItem(key, value);
    };
    await deleteAllData();
    expect(listRunIds()).toEqual([]);
  });

  test('keeps a later run although the clock was set back', async () => {
    await deleteAllData();
    devices.clock.setTime(devices.clock.now() - HOUR_MS);
    const runId = await devices.saveWatchRun();
    expect(listRunIds()).toEqual([runId]);
  });

  test('replaces the queued files with ones that carry the deletion', async () => {
    await devices.setLinkStatus('unreachable');
    await devices.buildRoute();
    await deleteAllData();
    const queuedTypes = devices.link.queuedFiles.map(({ json }) => JSON.parse(json).type);
    expect(new Set(queuedTypes)).toEqual(new Set(['profileUpsert', 'delete']));
  });
});
