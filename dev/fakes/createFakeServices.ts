import type { Services } from '../../src/services/Services';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeLocationSource } from './FakeLocationSource';
import { ManualClock } from './ManualClock';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

export interface FakeServices extends Services {
  clock: ManualClock;
  loggedErrors: unknown[];
  keyValueStore: MemoryKeyValueStore;
  location: FakeLocationSource;
  keepAwake: FakeKeepAwake;
  haptics: FakeHaptics;
}

let createdIdCount = 0;

function createSequentialId(): string {
  createdIdCount += 1;
  return `00000000-0000-4000-8000-${String(createdIdCount).padStart(12, '0')}`;
}

/** A phone in memory, for the dev entry, the benchmark and tests. */
export function createFakeServices(startTimeMs: number): FakeServices {
  const loggedErrors: unknown[] = [];
  return {
    clock: new ManualClock(startTimeMs),
    createId: createSequentialId,
    loggedErrors,
    logError: (error) => loggedErrors.push(error),
    keyValueStore: new MemoryKeyValueStore(),
    locale: { getUnits: () => 'km', getFirstWeekday: () => 1 },
    location: new FakeLocationSource(),
    keepAwake: new FakeKeepAwake(),
    haptics: new FakeHaptics(),
  };
}
