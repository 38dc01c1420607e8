import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ProgressReporter, TaskCancelledError } from '../importExport/progress';
import type { Clock } from '../services/clock/Clock';
import type { LibraryStore } from './libraryStore';

/** Progress changes in whole percent, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 100;
/** The runner can use other screens during a task, and a batch withholds their changes too. */
const LIBRARY_REFRESH_INTERVAL_MS = 1000;

export type FileTaskKind = 'import' | 'backup' | 'restore';

type FileTask<Result> = (reportProgress: ProgressReporter) => Promise<Result>;

/** The import, backup or restore in progress. Only one runs at a time. */
interface FileTaskState {
  activeKind: FileTaskKind | null;
  /** From 0 to 1. */
  progress: number;
  /** Runs task as one library batch. */
  runTask: <Result>(kind: FileTaskKind, task: FileTask<Result>) => Promise<Result>;
  /** Resolves once the task has stopped and can write nothing more. */
  cancelTask: () => Promise<void>;
}

export type FileTaskStore = StoreApi<FileTaskState>;

interface FileTaskDependencies {
  clock: Clock;
  libraryStore: LibraryStore;
  yieldToEventLoop: () => Promise<void>;
}

export function createFileTaskStore(dependencies: FileTaskDependencies): FileTaskStore {
  const { clock, libraryStore, yieldToEventLoop } = dependencies;
  const { runBatch, refreshLibrary } = libraryStore.getState();
  const mutex = new Mutex();
  let isCancelled = false;
  let refreshedAtMs = 0;

  return createStore((set) => {
    async function reportProgress(progress: number): Promise<void> {
      set({ progress: Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT });
      if (Math.abs(clock.now() - refreshedAtMs) >= LIBRARY_REFRESH_INTERVAL_MS) {
        refreshLibrary();
        refreshedAtMs = clock.now();
      }
      await yieldToEventLoop();
      if (isCancelled) throw new TaskCancelledError();
    }

    async function runTask<Result>(kind: FileTaskKind, task: FileTask<Result>): Promise<Result> {
      isCancelled = false;
      refreshedAtMs = clock.now();
      set({ activeKind: kind, progress: 0 });
      try {
        return await runBatch(() => task(reportProgress));
      } finally {
        set({ activeKind: null });
      }
    }

    return {
      activeKind: null,
      progress: 0,
      runTask: (kind, task) => mutex.runExclusive(() => runTask(kind, task)),
      cancelTask: () => {
        isCancelled = true;
        return mutex.waitForUnlock();
      },
    };
  });
}
