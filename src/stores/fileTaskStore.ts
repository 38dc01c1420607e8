import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ProgressReporter, TaskCancelledError } from '../importExport/progress';
import type { Library } from '../library/Library';

/** Progress changes in whole percent, which bounds the number of renders. */
const PROGRESS_STEP_COUNT = 100;

export type FileTaskKind = 'import' | 'backup' | 'restore';

type FileTask<Result> = (reportProgress: ProgressReporter) => Promise<Result>;

/** The import, backup or restore in progress. Only one runs at a time. */
interface FileTaskState {
  activeKind: FileTaskKind | null;
  /** From 0 to 1. */
  progress: number;
  runTask: <Result>(kind: FileTaskKind, task: FileTask<Result>) => Promise<Result>;
  /** Resolves once the task has stopped and can write nothing more. */
  cancelTask: () => Promise<void>;
}

export type FileTaskStore = StoreApi<FileTaskState>;

interface FileTaskDependencies {
  library: Library;
  yieldToEventLoop: () => Promise<void>;
}

export function createFileTaskStore(dependencies: FileTaskDependencies): FileTaskStore {
  const { library, yieldToEventLoop } = dependencies;
  const mutex = new Mutex();
  let isCancelled = false;

  return createStore((set) => {
    async function reportProgress(progress: number): Promise<void> {
      set({ progress: Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT });
      await yieldToEventLoop();
      if (isCancelled) throw new TaskCancelledError();
    }

    async function runTask<Result>(kind: FileTaskKind, task: FileTask<Result>): Promise<Result> {
      isCancelled = false;
      set({ activeKind: kind, progress: 0 });
      try {
        return await task(reportProgress);
      } finally {
        library.publishContents();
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
