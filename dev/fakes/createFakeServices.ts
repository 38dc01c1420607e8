import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBattery } from './FakeBattery';
import { FakeFileService } from './FakeFileService';
import { FakeHaptics } from './FakeHaptics';
import { FakeHealthExporter } from './FakeHealthExporter';
import { FakeHeartRateMonitor } from './FakeHeartRateMonitor';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeLinks } from './FakeLinks';
import { FakeLiveDisplay } from './FakeLiveDisplay';
import { FakeLocationSource } from './FakeLocationSource';
import { FakeSpeech } from './FakeSpeech';
import { FakeStepCounter } from './FakeStepCounter';
import { LoopbackWatchLink } from './LoopbackWatchLink';
import { ManualClock } from './ManualClock';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

export interface FakeServices extends Services {
  clock: ManualClock;
  loggedErrors: unknown[];
  appLifecycle: FakeAppLifecycle;
  battery: FakeBattery;
  keyValueStore: MemoryKeyValueStore;
  links: FakeLinks;
  location: FakeLocationSource;
  keepAwake: FakeKeepAwake;
  haptics: FakeHaptics;
  speech: FakeSpeech;
  liveDisplay: FakeLiveDisplay;
  healthExporter: FakeHealthExporter;
  heartRateMonitor: FakeHeartRateMonitor;
  stepCounter: FakeStepCounter;
  watchLink: LoopbackWatchLink;
  files: FakeFileService;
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
    logError: (error) => {
      loggedErrors.push(error);
    },
    yieldToEventLoop: () => Promise.resolve(),
    appLifecycle: new FakeAppLifecycle(),
    battery: new FakeBattery(),
    keyValueStore: new MemoryKeyValueStore(),
    links: new FakeLinks(),
    locale: { getUnits: () => 'km', getFirstWeekday: () => 1 },
    location: new FakeLocationSource(),
    keepAwake: new FakeKeepAwake(),
    haptics: new FakeHaptics(),
    speech: new FakeSpeech(),
    liveDisplay: new FakeLiveDisplay(),
    healthExporter: new FakeHealthExporter(),
    heartRateMonitor: new FakeHeartRateMonitor(),
    stepCounter: new FakeStepCounter(),
    watchLink: new LoopbackWatchLink(),
    files: new FakeFileService(),
  };
}
