import * as fc from 'fast-check';
import { createShortRun, PairedDevices } from '../../../test/fakes/PairedDevices';
import { RECENT_RUN_COUNT } from '../replica';
import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '../RetryTimer';

function selectItem(items, choice) {
  return items[choice % items.length];
}

function createFastRun(choice) {
  return createShortRun(8 + (choice % 7) / 2);
}

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

/** Each step receives the simulation and an arbitrary natural number. */
const STEPS = {
  async saveWatchRun({ devices, expectedRunIds }, choice) {
    // The watch can still hold its copy of a mirrored run, if it missed the end.
    devices.watch.saveRun();
    const routeId = selectItem(devices.listWatchIds('routeUpsert'), choice);
    expectedRunIds.add(await devices.saveWatchRun(createFastRun(choice), routeId));
  },
  async buildMirroredRoute({ devices, expectedRunIds }, choice) {
    expectedRunIds.add(
      (await devices.phone.buildRoute(createFastRun(choice), 'Route')).sourceRunId,
    );
  },
  async deleteRun({ devices, expectedRunIds }, choice) {
    const run = selectItem(devices.getLibrary().runs, choice);
    if (!run) return;
    await devices.phone.runtime.library.deleteRun(run.id);
    expectedRunIds.delete(run.id);
  },
  async renameRoute({ devices }, choice) {
    const route = selectItem(devices.getLibrary().routes, choice);
    if (route) await devices.phone.runtime.library.renameRoute(route.id, `Route ${choice}`);
  },
  async deleteRoute({ devices }, choice) {
    const route = selectItem(devices.getLibrary().routes, choice);
    if (route) await devices.phone.runtime.library.deleteRoute(route.id);
  },
  async deleteAllData({ devices, expectedRunIds }) {
    await devices.phone.runtime.appStore.getState().deleteAllData();
    expectedRunIds.clear();
  },
  changeUnits: ({ devices }, choice) =>
    devices.phone.runtime.profileStore
      .getState()
      .updateProfile({ units: selectItem(['km', 'mi'], choice) }),
  changeLinkStatus: ({ devices }, choice) =>
    devices.setLinkStatus(selectItem(['reachable', 'unreachable'], choice)),
  deliverDelayedPackets: ({ devices, delayedPackets }, choice) =>
    devices.deliverPackets(delayedPackets.splice(choice % (delayedPackets.length + 1)).reverse()),
  waitForRetry: ({ devices }) => devices.advanceTime(INITIAL_RETRY_DELAY_MS),
  restartPhone: ({ devices }) => devices.restartPhone(),
  restartWatch: ({ devices }) => devices.launchWatch(devices.watch.storage),
};

const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(1000));
const faultArbitrary = fc.constantFrom('none', 'drop', 'delay', 'duplicate');

/** Applies faults to consecutive packets, in a cycle. A duplicate's second copy is delayed. */
function injectFaults({ devices, delayedPackets }, faults) {
  let packetCount = 0;
  devices.link.filterPacket = (packet) => {
    const fault = selectItem(faults, (packetCount += 1));
    if (fault === 'delay' || fault === 'duplicate') delayedPackets.push(packet);
    return fault === 'none' || fault === 'duplicate';
  };
}

function expectConvergence({ devices, expectedRunIds }) {
  const { runs, routes } = devices.getLibrary();
  const { sync, storage } = devices.watch;
  expect(listSortedIds(runs)).toEqual([...expectedRunIds].sort());
  expect(devices.listWatchIds('runUpsert').sort()).toEqual(
    listSortedIds(runs.slice(0, RECENT_RUN_COUNT)),
  );
  expect(devices.listWatchIds('routeUpsert').sort()).toEqual(listSortedIds(routes));
  for (const { id, name, bestMs } of routes) {
    const { route, ghost } = sync.findRoute(id);
    expect([route.name, ghost?.raceMs ?? null]).toEqual([name, bestMs]);
  }
  expect(sync.findProfile().units).toBe(
    devices.phone.runtime.profileStore.getState().profile.units,
  );
  expect([storage.outbox.size, devices.getSyncState().queuedCount]).toEqual([0, 0]);
  expect(devices.phone.services.loggedErrors).toEqual([]);
}

async function runSimulation(steps, faults) {
  const devices = await new PairedDevices().launchApps();
  const simulation = { devices, expectedRunIds: new Set(), delayedPackets: [] };
  injectFaults(simulation, faults);
  for (const [name, choice] of steps) {
    await STEPS[name](simulation, choice);
    await devices.advanceTime(1000);
  }

  await devices.stopIntercepting();
  await devices.setLinkStatus('reachable');
  await devices.advanceTime(1000);
  devices.watch.saveRun();
  await devices.advanceTime(MAX_RETRY_DELAY_MS);
  expectConvergence(simulation);

  await STEPS.deliverDelayedPackets(simulation, 0);
  expectConvergence(simulation);
}

test('converges with no run lost, doubled or resurrected, whatever the link does', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(faultArbitrary, { minLength: 1, maxLength: 13 }),
      runSimulation,
    ),
    { seed: 5, numRuns: 100 },
  );
});
