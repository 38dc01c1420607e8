import { createImportExport, type ImportExport } from '../importExport/createImportExport';
import { attachCues } from '../recorder/cues/attachCues';
import { attachLiveDisplay } from '../recorder/liveDisplay/attachLiveDisplay';
import { attachCadenceReader } from '../recorder/sensors/cadenceReader';
import { attachHeartRateReader } from '../recorder/sensors/heartRateReader';
import type { Services } from '../services/Services';
import { type AppStore, createAppStore } from '../stores/appStore';
import { createHealthStore, type HealthStore } from '../stores/healthStore';
import { createHeartRateStore, type HeartRateStore } from '../stores/heartRateStore';
import type { SyncStore } from '../stores/syncStore';
import type { WatchRunStore } from '../stores/watchRunStore';
import { createWatchSync } from '../sync/createWatchSync';
import { type Core, createCore } from './createCore';

/** The whole app without its screens. It keeps running while no component is mounted. */
export interface Runtime extends Core, ImportExport {
  appStore: AppStore;
  heartRateStore: HeartRateStore;
  healthStore: HealthStore;
  syncStore: SyncStore;
  watchRunStore: WatchRunStore;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  attachLiveDisplay(core);
  attachCues(core);
  attachCadenceReader(core);
  attachHeartRateReader(core);

  const healthStore = createHealthStore(core);
  const heartRateStore = createHeartRateStore(core);
  const { syncStore, watchRunStore, connectWatch, deleteWatchData } = createWatchSync(core);
  const importExport = createImportExport(core);
  const appStore = createAppStore({
    ...core,
    launchTasks: [
      healthStore.getState().failInterruptedExports,
      connectWatch,
      importExport.resetImportExport,
    ],
    stopWriters: importExport.resetImportExport,
    deletionTasks: [deleteWatchData],
  });
  return {
    ...core,
    ...importExport,
    appStore,
    heartRateStore,
    healthStore,
    syncStore,
    watchRunStore,
  };
}
