import { RunScript } from '../../dev/synthetic/RunScript';
import { createShortRun, PairedDevices } from '../fakes/PairedDevices';
import { flushPromises, getLibrary, launchPhone, restartPhone } from '../support/launchPhone';
import { assertConsistentLibrary, repeatForEachWrite, WRITE_FAULTS } from './writeFaults';

const MAX_LOSS_MS = 10_000;
const SAVE_RETRY_DELAY_MS = 5000;

/** At 4 m/s this takes 400 s, which fills one chunk and starts a second. */
const createCanalRun = (speedMps) => new RunScript().moveTo(1600, 0, speedMps);

let initialPhone;
let route;
let initialRuns;

beforeAll(async () => {
  initialPhone = await launchPhone();
  route = await initialPhone.buildRoute(createCanalRun(3.9), 'Canal');
  await initialPhone.recordRun(createShortRun());
  await initialPhone.saveRun();
  initialRuns = await assertConsistentLibrary(initialPhone);
});

/** Asserts that no saved run is also offered as a Draft. */
async function restartAndCheckDrafts(phone) {
  const restartedPhone = await restartPhone(phone);
  const runIds = getLibrary(restartedPhone).runs.map(({ id }) => id);
  const { drafts } = restartedPhone.runtime.recoveryStore.getState();
  expect(drafts.filter(({ runId }) => runIds.includes(runId))).toEqual([]);
  return restartedPhone;
}

async function restartAndSaveDrafts(phone) {
  // The second launch finds only what the cleanup of the first has left in storage.
  const restartedPhone = await restartAndCheckDrafts(await restartAndCheckDrafts(phone));
  const { drafts, finishDraft } = restartedPhone.runtime.recoveryStore.getState();
  for (const draft of drafts) {
    await finishDraft(draft);
    await restartedPhone.saveRun('New');
  }
  return restartedPhone;
}

describe.each(WRITE_FAULTS)('when any one write %s', (_, shouldFail) => {
  /** Applies change to a copy of initialPhone, restarts it, and passes it to verify. */
  function verifyAfterEachFault(change, verify) {
    return repeatForEachWrite(shouldFail, async (injectFault) => {
      const phone = await restartPhone(initialPhone);
      const fault = injectFault(phone);
      await Promise.allSettled([change(phone)]);
      const restartedPhone = await restartAndSaveDrafts(phone);
      await verify({
        phone: restartedPhone,
        runs: await assertConsistentLibrary(restartedPhone),
        fault,
      });
    });
  }

  async function recordAndSave(phone, script, request) {
    await phone.recordRun(script.sendCommand('finish'), request);
    await phone.runtime.finishStore.getState().saveRun('New');
    phone.services.clock.advanceTime(SAVE_RETRY_DELAY_MS);
    await flushPromises();
  }

  test('recording and saving a race loses at most 10 s and no earlier run', () => {
    const request = { mode: 'ghost', routeId: route.id, ghostChoice: { kind: 'best' } };
    const startMs = initialPhone.services.clock.now();
    return verifyAfterEachFault(
      (phone) => recordAndSave(phone, createCanalRun(4), request),
      ({ runs, fault }) => {
        const [newRun, ...duplicateRuns] = runs.slice(0, -initialRuns.length);
        const lastSampleMs = newRun?.samples.at(-1)?.t ?? startMs;
        expect((fault.timeMs ?? startMs + 400_000) - lastSampleMs).toBeLessThanOrEqual(MAX_LOSS_MS);
        expect(duplicateRuns).toEqual([]);
        expect(runs.slice(-initialRuns.length)).toEqual(initialRuns);
      },
    );
  });

  test('saving a build gives one route with one attempt', () =>
    repeatForEachWrite(shouldFail, async (injectFault) => {
      const phone = await launchPhone();
      await phone.recordRun(createShortRun().sendCommand('finish'), { mode: 'build' });
      injectFault(phone);
      await phone.runtime.finishStore.getState().saveRun('New');

      const { routes } = getLibrary(await restartAndSaveDrafts(phone));
      expect(routes).toMatchObject([{ attemptCount: 1, bestMs: 60_000 }]);
    }));

  test('MAKE ROUTE can be repeated and gives one route', () => {
    const makeRoute = (phone) => phone.runtime.library.createRouteFromRun(initialRuns[0].id, 'New');
    return verifyAfterEachFault(makeRoute, async ({ phone }) => {
      await makeRoute(phone);
      expect(getLibrary(phone).routes).toMatchObject([
        { name: 'New', attemptCount: 1 },
        { name: 'Canal' },
      ]);
    });
  });

  test('deleting the best run removes all of it or none of it', () =>
    verifyAfterEachFault(
      (phone) => phone.runtime.library.deleteRun(route.bestRunId),
      ({ runs }) => expect([initialRuns, [initialRuns[0]]]).toContainEqual(runs),
    ));

  test('deleting a route keeps every run', () =>
    verifyAfterEachFault(
      (phone) => phone.runtime.library.deleteRoute(route.id),
      ({ runs }) => expect(runs.map(({ id }) => id)).toEqual(initialRuns.map(({ id }) => id)),
    ));

  test('DELETE ALL DATA can be repeated and leaves no position', () => {
    const deleteAllData = (phone) => phone.runtime.appStore.getState().deleteAllData();
    return verifyAfterEachFault(deleteAllData, async ({ phone }) => {
      await deleteAllData(phone);
      const values = Object.values(phone.services.keyValueStore.getSnapshot());
      expect(values.join()).not.toMatch(/"lat"|"outline"/);
    });
  });

  test('syncing a new best from the watch stores it once', () =>
    repeatForEachWrite(shouldFail, async (injectFault) => {
      const devices = await new PairedDevices().launchApps();
      const { id: routeId } = await devices.buildRoute();
      injectFault(devices.phone);
      const runId = await devices.saveWatchRun(createShortRun(5), routeId);

      await devices.restartPhone();
      await devices.advanceTime(60_000);
      expect(await assertConsistentLibrary(devices.phone)).toHaveLength(2);
      expect(devices.getLibrary().routes[0].bestRunId).toBe(runId);
    }));
});
