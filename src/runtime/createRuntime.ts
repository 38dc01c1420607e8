import type { Services } from '../services/Services';
import { type AppStore, createAppStore } from '../stores/appStore';
import { type Core, createCore } from './createCore';

/** The whole app without its screens. It keeps running while no component is mounted. */
export interface Runtime extends Core {
  appStore: AppStore;
}

export function createRuntime(services: Services): Runtime {
  const core = createCore(services);
  const appStore = createAppStore({ ...core, launchTasks: [], deletionTasks: [] });
  return { ...core, appStore };
}
