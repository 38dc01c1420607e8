import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '../runtime/createCore';

export interface AppState {
  launchStatus: 'loading' | 'ready' | 'failed';
  /** The number of stored values that failed to load. They are kept as they are. */
  unreadableValueCount: number;
  /** Never rejects: a failure sets launchStatus, and the call can be repeated. */
  launchApp: () => Promise<void>;
  /** Also drops a run in progress. Rejects when a write fails, and can then be repeated. */
  deleteAllData: () => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

type Task = () => Promise<void>;

interface AppDependencies extends Core {
  /** Started once the stored data is loaded. A slow or failed one does not hold up the others. */
  launchTasks: readonly Task[];
  /** Stops the work that could write to the library after it is emptied. */
  stopWriters: Task;
  /** Remove the data that features keep outside the library and the profile. */
  deletionTasks: readonly Task[];
}

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { database, recorder, libraryStore, profileStore, recoveryStore, logError } = dependencies;

  return createStore((set) => ({
    launchStatus: 'loading',
    unreadableValueCount: 0,

    launchApp: async () => {
      try {
        const { drafts, readErrors } = await database.load();
        for (const error of readErrors) logError(error);
        profileStore.getState().refreshProfile();
        libraryStore.getState().refreshLibrary();
        recoveryStore.getState().setDrafts(drafts);
        set({ launchStatus: 'ready', unreadableValueCount: readErrors.length });
      } catch (error) {
        logError(error);
        set({ launchStatus: 'failed' });
        return;
      }
      const tasks = [libraryStore.getState().cleanStorage, ...dependencies.launchTasks];
      await Promise.all(tasks.map((task) => task().catch(logError)));
    },

    deleteAllData: async () => {
      await dependencies.stopWriters();
      await recorder.closeRun();
      recoveryStore.getState().setDrafts([]);
      await libraryStore.getState().deleteAllRecords();
      await profileStore.getState().resetProfile();
      for (const task of dependencies.deletionTasks) await task();
      set({ unreadableValueCount: 0 });
    },
  }));
}
