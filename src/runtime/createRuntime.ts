import type { Services } from '../services/Services';
import { type AppStore, createAppStore } from '../stores/appStore';
import { createHealthStore, type HealthStore } from '../stores/healthStore';
import { createHeartRateStore, type HeartRateStore } from '../stores/heartRateStore';
import { attachRecorderListeners } from './attachRecorderListeners';
import { type Core, createCore } from './createCore';
import { createImportExport, type ImportExport } from './createImportExport';
import { createWatchFeatures, type WatchFeatures } from './createWatchFeatures';

/** The whole app without its screens. It keeps running while no component is mounted. */
export interface Runtime extends Core, ImportExport, WatchFeatures {
  appStore: AppStore;
  heartRateStore: HeartRateStore;
  healthStore: HealthStore;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  const healthStore = createHealthStore(core);
  const heartRateStore = createHeartRateStore(core);
  const watchFeatures = createWatchFeatures(core);
  const { watchSync } = watchFeatures;
  const importExport = createImportExport(core);
  const appStore = createAppStore({
    ...core,
    launchTasks: [
      healthStore.getState().recoverExports,
      watchSync.connectWatch,
      importExport.resetImportExport,
    ],
    stopWriters: importExport.resetImportExport,
    deletionTasks: [watchSync.deleteWatchData],
  });
  attachRecorderListeners(core, watchSync);
  return { ...core, ...importExport, ...watchFeatures, appStore, heartRateStore, healthStore };
}
