import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import App from '../App';
import { RuntimeContext } from '../src/hooks/useRuntime';
import { createRuntime, type Runtime } from '../src/runtime/createRuntime';
import { yieldToEventLoop } from '../src/services/clock/adapters/yieldToEventLoop';
import { asyncKeyValueStore } from '../src/services/keyValueStore/adapters/asyncKeyValueStore';
import { enableBrowserAnimationLoops } from './enableBrowserAnimationLoops';
import { createFakeServices } from './fakes/createFakeServices';
import LiveDisplayPreview from './panel/LiveDisplayPreview';
import PanelLayout from './panel/PanelLayout';
import RunnerControls from './panel/RunnerControls';
import SampleDataControls from './panel/SampleDataControls';
import WatchControls from './panel/WatchControls';
import { createSampleFiles } from './sampleFiles/createSampleFiles';
import { RunSimulator } from './simulator/RunSimulator';
import { SimulatedWatch } from './watch/SimulatedWatch';

declare global {
  /** For the debugger's console and the scripts in dev/browser. */
  var pacegeist: { runtime: Runtime; simulator: RunSimulator };
}

// Storage is real, so that runs and Drafts survive a reload.
const services = {
  ...createFakeServices(Date.now()),
  yieldToEventLoop,
  keyValueStore: asyncKeyValueStore,
  createId: randomUUID,
  logError: (error: unknown): void => console.error(error),
};
services.files.multipleSelection = createSampleFiles(services.clock.now());
const runtime = createRuntime(services);
const watch = new SimulatedWatch(services);
const simulator = new RunSimulator(runtime, services, watch);
globalThis.pacegeist = { runtime, simulator };

async function launchSimulation(): Promise<void> {
  await runtime.appStore.getState().launchApp();
  // The fast clock leaves runs in the future. Continuing after them keeps the history in order.
  const storedTimes = [
    ...runtime.libraryStore
      .getState()
      .runs.slice(0, 1)
      .map((run) => run.endedAt),
    ...runtime.recoveryStore.getState().drafts.map((draft) => draft.lastFlushAt),
  ];
  services.clock.setTime(Math.max(Date.now(), ...storedTimes.map(Date.parse)));
  await watch.launchApp();
  simulator.startClock();
}

function DevApp(): ReactElement {
  return (
    <PanelLayout app={<App runtime={runtime} tileMap={null} />}>
      <RuntimeContext value={runtime}>
        <RunnerControls simulator={simulator} location={services.location} />
        <SampleDataControls />
        <WatchControls watch={watch} watchLink={services.watchLink} />
        <LiveDisplayPreview speech={services.speech} />
      </RuntimeContext>
    </PanelLayout>
  );
}

launchSimulation().catch(services.logError);
enableBrowserAnimationLoops();
registerRootComponent(DevApp);
