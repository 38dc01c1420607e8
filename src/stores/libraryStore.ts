import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deriveHistory, type History } from '../engine/history/history';
import type { Tombstone } from '../types/tombstone';
import type { LibraryContext, LibraryDependencies } from './library/LibraryContext';
import { createRaceActions, type RaceActions } from './library/raceActions';
import { createRecognitionActions, type RecognitionActions } from './library/recognitionActions';
import { createRouteActions, type RouteActions } from './library/routeActions';
import { createRunActions, type RunActions } from './library/runActions';

/** The saved runs and routes. An action rejects when its write fails. */
export interface LibraryState
  extends History, RunActions, RouteActions, RaceActions, RecognitionActions {
  tombstones: readonly Tombstone[];
  /** Reads the state from the loaded database. */
  refreshLibrary: () => void;
  /** Removes what an interrupted write left in storage. */
  cleanStorage: () => Promise<void>;
  /** Updates the state once, after all of task's actions, so that a bulk task takes linear time. */
  runBatch: <Result>(task: () => Promise<Result>) => Promise<Result>;
  deleteAllRecords: () => Promise<void>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(dependencies: LibraryDependencies): LibraryStore {
  const { database, clock, logError } = dependencies;
  const { runs, routes } = database;
  const mutex = new Mutex();
  let openBatchCount = 0;

  return createStore((set) => {
    function refreshLibrary(): void {
      set({
        ...deriveHistory(runs.getRecords(), routes.getRecords()),
        tombstones: [...runs.getTombstones(), ...routes.getTombstones()],
      });
    }

    async function runBatch<Result>(task: () => Promise<Result>): Promise<Result> {
      openBatchCount += 1;
      try {
        return await task();
      } finally {
        openBatchCount -= 1;
        if (openBatchCount === 0) refreshLibrary();
      }
    }

    async function applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
      try {
        return await mutex.runExclusive(change);
      } finally {
        if (openBatchCount === 0) refreshLibrary();
      }
    }

    const context: LibraryContext = {
      ...dependencies,
      applyChange,
      removeUnusedValues: () => database.removeUnusedValues().catch(logError),
    };
    const runActions = createRunActions(context);

    return {
      runs: [],
      routes: [],
      lifetimeM: 0,
      tombstones: [],
      ...runActions,
      ...createRouteActions(context, runActions),
      ...createRaceActions(context),
      ...createRecognitionActions(context),
      refreshLibrary,
      cleanStorage: () => mutex.runExclusive(context.removeUnusedValues),
      runBatch,
      deleteAllRecords: () => applyChange(() => database.deleteAllRecords(clock.now())),
    };
  });
}
