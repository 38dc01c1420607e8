import * as fc from 'fast-check';
import { RECENT_RUN_COUNT } from '../../src/sync/replica';
import { INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from '../../src/sync/RetryTimer';
import { createShortRun } from '../fakes/PairedDevices';
import { SwiftPairedDevices } from './SwiftPairedDevices';
import { WatchHost } from './WatchHost';

/** The watch retries a failed SAVE after this long. */
const SAVE_RETRY_DELAY_MS = 5000;

jest.setTimeout(5 * 60_000);

const host = new WatchHost();

afterAll(() => host.closePipes());

function selectItem(items, choice) {
  return items[choice % items.length];
}

function createFastRun(choice) {
  return createShortRun(6 + (choice % 7) / 2);
}

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

/** Saves whatever the watch is recording or has recovered, and waits out a failed write. */
async function saveOnWatch(devices) {
  devices.watch.pressCommand('finish');
  devices.watch.saveRun();
  await devices.advanceTime(SAVE_RETRY_DELAY_MS);
}

async function recordWatchRun({ devices, expectedRunIds }, choice) {
  // The watch can still hold its copy of a mirrored run, if it missed the end.
  await saveOnWatch(devices);
  devices.watch.startRun(selectItem(Object.keys(devices.watch.getState().routes).sort(), choice));
  expectedRunIds.add(devices.getWatchRun().plan.runId);
  await devices.phone.playScript(createFastRun(choice));
}

/** Each step receives the simulation and an arbitrary natural number. */
const STEPS = {
  async saveWatchRun(simulation, choice) {
    await recordWatchRun(simulation, choice);
    await saveOnWatch(simulation.devices);
  },
  async recoverWatchRun(simulation, choice) {
    await recordWatchRun(simulation, choice);
    await simulation.devices.watch.restartApp();
    await saveOnWatch(simulation.devices);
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
  restartWatch: ({ devices }) => devices.watch.restartApp(),
  failWatchWrite: ({ devices }, choice) =>
    devices.watch.performAction('failWrite', { successCount: choice % 8 }),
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
  const watch = devices.watch.getState();
  expect(listSortedIds(runs)).toEqual([...expectedRunIds].sort());
  expect(Object.keys(watch.recentRuns).sort()).toEqual(
    listSortedIds(runs.slice(0, RECENT_RUN_COUNT)),
  );
  expect(Object.keys(watch.routes).sort()).toEqual(listSortedIds(routes));
  for (const { id, name, bestMs } of routes) {
    const { route, ghost } = watch.routes[id];
    expect([route.name, ghost?.raceMs ?? null]).toEqual([name, bestMs]);
  }
  expect(watch.profile.units).toBe(devices.phone.runtime.profileStore.getState().profile.units);
  expect([watch.outboxRuns, devices.getSyncState().queuedCount]).toEqual([{}, 0]);
  expect(devices.listLoggedErrors()).toEqual([]);
}

async function runSimulation(steps, faults) {
  const devices = await new SwiftPairedDevices(host).launchApps();
  const simulation = { devices, expectedRunIds: new Set(), delayedPackets: [] };
  injectFaults(simulation, faults);
  for (const [name, choice] of steps) {
    await STEPS[name](simulation, choice);
    await devices.advanceTime(1000);
  }

  await devices.stopIntercepting();
  await devices.setLinkStatus('reachable');
  await devices.advanceTime(1000);
  await saveOnWatch(devices);
  // The first retry can still meet the failure of failWatchWrite.
  await devices.advanceTime(MAX_RETRY_DELAY_MS);
  await devices.advanceTime(MAX_RETRY_DELAY_MS);
  expectConvergence(simulation);

  await STEPS.deliverDelayedPackets(simulation, 0);
  expectConvergence(simulation);
}

test('converges with exactly the saved, undeleted runs under loss, duplication and restarts', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(faultArbitrary, { minLength: 1, maxLength: 13 }),
      runSimulation,
    ),
    { seed: 5, numRuns: 100 },
  );
});
