import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { FakePhone } from '../../dev/fakes/FakePhone';
import { MemoryKeyValueStore } from '../../dev/fakes/MemoryKeyValueStore';
import { START_TIME_MS } from './factories';

/** Launches a fresh install, with no screens. */
export function launchPhone(serviceOverrides = {}, startTimeMs = START_TIME_MS) {
  return new FakePhone({ ...createFakeServices(startTimeMs), ...serviceOverrides }).launchApp();
}

/** Force-quits phone and launches the app again. Only the stored values and the time carry over. */
export function restartPhone(phone, serviceOverrides = {}) {
  const keyValueStore = new MemoryKeyValueStore(phone.services.keyValueStore.getSnapshot());
  return launchPhone({ keyValueStore, ...serviceOverrides }, phone.services.clock.now());
}

export function getLibrary(phone) {
  return phone.runtime.libraryStore.getState();
}

/** Waits for the work that the runtime started in the background. */
export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}
