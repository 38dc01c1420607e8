import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Library } from '../library/Library';
import type { RunRecorder } from '../recorder/RunRecorder';
import type { Database } from '../storage/Database';
import { InvalidValueError } from '../storage/JsonStore';
import type { ProfileStore } from './profileStore';
import type { RecoveryStore } from './recoveryStore';

export interface AppState {
  launchStatus: 'loading' | 'ready' | 'failed';
  hasRetryFailed: boolean;
  /** The number of stored values that failed to load. They are kept as they are. */
  unreadableValueCount: number;
  /** Never rejects: a failure sets launchStatus, and the call can be repeated. */
  launchApp: () => Promise<void>;
  /** Continues a failed launch without the values that could not be read. */
  openAnyway: () => Promise<void>;
  /** Also drops a run in progress. Rejects when a write fails, and can then be repeated. */
  deleteAllData: () => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

type Task = () => Promise<void>;

interface AppDependencies {
  database: Database;
  recorder: RunRecorder;
  library: Library;
  profileStore: ProfileStore;
  recoveryStore: RecoveryStore;
  logError: (error: unknown) => void;
  /** Started once the stored data is loaded. A slow or failed one does not hold up the others. */
  launchTasks: readonly Task[];
  /** Stops the work that could write to the library after it is emptied. */
  stopWriters: Task;
  /** Remove the data that features keep outside the library and the profile. */
  deletionTasks: readonly Task[];
}

export function createAppStore(dependencies: AppDependencies): AppStore {
  const { database, recorder, library, profileStore, recoveryStore, logError } = dependencies;

  async function openApp(): Promise<void> {
    profileStore.getState().refreshProfile();
    library.publishContents();
    store.setState({ launchStatus: 'ready' });
    const tasks = [
      library.cleanStorage,
      library.removeUncommittedRoutes,
      ...dependencies.launchTasks,
    ];
    await Promise.all(tasks.map((task) => task().catch(logError)));
  }

  const store: AppStore = createStore<AppState>((set, get) => ({
    launchStatus: 'loading',
    hasRetryFailed: false,
    unreadableValueCount: 0,

    launchApp: async () => {
      const failure = {
        launchStatus: 'failed',
        hasRetryFailed: get().launchStatus === 'failed',
      } as const;
      try {
        const { drafts, readErrors } = await database.load();
        for (const error of readErrors) logError(error);
        recoveryStore.getState().setDrafts(drafts);
        set({ unreadableValueCount: readErrors.length });
        // The value of a failed read still exists, and the app must not act as if it did not.
        if (readErrors.every((error) => error instanceof InvalidValueError)) await openApp();
        else set(failure);
      } catch (error) {
        logError(error);
        set({ ...failure, unreadableValueCount: 0 });
      }
    },

    openAnyway: openApp,

    deleteAllData: async () => {
      await dependencies.stopWriters();
      await recorder.closeRun('discarded');
      recoveryStore.getState().setDrafts([]);
      await library.deleteAllRecords();
      await profileStore.getState().resetProfile();
      for (const task of dependencies.deletionTasks) await task();
      set({ unreadableValueCount: 0 });
    },
  }));
  return store;
}
