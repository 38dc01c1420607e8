import { flushPromises } from '../support/launchPhone';

/** Each fault decides, from the index of a write and the index under test, whether it fails. */
export const WRITE_FAULTS = [
  ['fails', (writeIndex, faultIndex) => writeIndex === faultIndex],
  ['is interrupted', (writeIndex, faultIndex) => writeIndex >= faultIndex],
];

async function repeatForEachCall(hookName, shouldFail, scenario) {
  let faultIndex = -1;
  let callCount = 0;

  function injectFault({ services }) {
    const fault = { timeMs: null };
    services.keyValueStore[hookName] = (key) => {
      callCount += 1;
      if (!shouldFail(callCount - 1, faultIndex)) return;
      fault.timeMs ??= services.clock.now();
      throw new Error(`Injected fault at ${hookName} call ${faultIndex}, key "${key}"`);
    };
    return fault;
  }

  // The last iteration has its fault after the last call, so it is the run without a fault.
  while (faultIndex < callCount) {
    faultIndex += 1;
    callCount = 0;
    await scenario(injectFault);
    await flushPromises();
  }
  expect(faultIndex).toBeGreaterThan(0);
}

/**
 * Runs scenario once for each storage write that it makes, with the fault at that write.
 * The scenario calls injectFault(phone) at the point from which writes count.
 */
export function repeatForEachWrite(shouldFail, scenario) {
  return repeatForEachCall('onWrite', shouldFail, scenario);
}

/** Like repeatForEachWrite, for reads. */
export function repeatForEachRead(shouldFail, scenario) {
  return repeatForEachCall('onRead', shouldFail, scenario);
}

function listOrphanedChunkKeys(phone, runs) {
  const prefixes = runs.map(
    (run) =>
      `samples/${run.id}/${[run.sampleSource, run.sampleRevision].filter(Boolean).join('.')}/`,
  );
  return Object.keys(phone.services.keyValueStore.getSnapshot()).filter(
    (key) => key.startsWith('samples/') && !prefixes.some((prefix) => key.startsWith(prefix)),
  );
}

/**
 * Asserts that storage is readable and holds only the samples of saved runs, and that bests and
 * totals agree with the runs. Returns the runs.
 */
export async function assertConsistentLibrary(phone) {
  const { runs, routes, lifetimeM } = phone.runtime.libraryStore.getState();
  const { loadRun } = phone.runtime.library;
  expect(phone.runtime.appStore.getState().unreadableValueCount).toBe(0);
  expect(lifetimeM).toBeCloseTo(runs.reduce((totalM, run) => totalM + run.distanceM, 0));
  for (const route of routes) {
    const attempts = runs.filter((run) => run.routeId === route.id);
    expect(route.bestMs ?? Infinity).toBe(
      Math.min(...attempts.map((run) => run.raceMs ?? Infinity)),
    );
  }
  expect(listOrphanedChunkKeys(phone, runs)).toEqual([]);
  const loadedRuns = await Promise.all(runs.map(({ id }) => loadRun(id)));
  for (const run of loadedRuns) expect(run.samples.at(-1)?.distM ?? 0).toBe(run.distanceM);
  return loadedRuns;
}
