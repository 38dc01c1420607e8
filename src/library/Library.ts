import { Mutex } from 'async-mutex';
import { deriveHistory, type History } from '../engine/history/history';
import { type AnalysisOperations, createAnalysisOperations } from './analysisOperations';
import { type BackupOperations, createBackupOperations } from './backupOperations';
import { createEditOperations, type EditOperations } from './editOperations';
import type { LibraryContext, LibraryDependencies } from './LibraryContext';
import {
  confirmCommittedRoutes,
  listCommittedRoutes,
  removeUncommittedRoutes,
} from './provisionalRoutes';
import { createRaceOperations, type RaceOperations } from './raceOperations';
import { createRecognitionOperations, type RecognitionOperations } from './recognitionOperations';
import { createRecordingOperations, type RecordingOperations } from './recordingOperations';
import { createRouteOperations, type RouteOperations } from './routeOperations';
import { createRunOperations, type RunOperations } from './runOperations';
import { createSuggestionOperations, type SuggestionOperations } from './suggestionOperations';

const BULK_PUBLISH_INTERVAL_MS = 1000;

type ContentsListener = (contents: History) => void;

/** The only writer of saved runs and routes. An operation rejects when its write fails. */
export interface Library
  extends
    RunOperations,
    EditOperations,
    RecordingOperations,
    RouteOperations,
    RaceOperations,
    RecognitionOperations,
    AnalysisOperations,
    SuggestionOperations,
    BackupOperations {
  /** Returns the contents as they were last published. */
  getContents: () => History;
  addContentsListener: (listener: ContentsListener) => void;
  /** Derives the contents from the loaded database and passes them to each listener. */
  publishContents: () => void;
  /** Removes what an interrupted write left in storage. */
  cleanStorage: () => Promise<void>;
  /** Call it only at launch. */
  removeUncommittedRoutes: () => Promise<void>;
  deleteAllRecords: () => Promise<void>;
}

export function createLibrary(dependencies: LibraryDependencies): Library {
  const { database, clock, logError } = dependencies;
  const mutex = new Mutex();
  const listeners: ContentsListener[] = [];
  let contents = deriveHistory([], []);
  let publishedAtMs = -Infinity;

  function publishContents(): void {
    contents = deriveHistory(database.runs.getRecords(), listCommittedRoutes(database));
    for (const listener of listeners) listener(contents);
    publishedAtMs = clock.now();
  }

  function publishContentsIfDue(): void {
    if (Math.abs(clock.now() - publishedAtMs) >= BULK_PUBLISH_INTERVAL_MS) publishContents();
  }

  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => confirmCommittedRoutes(database).then(change));
  }

  const context: LibraryContext = {
    ...dependencies,
    getContents: () => contents,
    applyChange: (change) => runChange(change).finally(publishContents),
    applyBulkChange: (change) => runChange(change).finally(publishContentsIfDue),
    removeUnusedValues: () => database.removeUnusedValues().catch(logError),
  };
  const runOperations = createRunOperations(context);

  return {
    ...runOperations,
    ...createEditOperations(context),
    ...createRecordingOperations(context),
    ...createRouteOperations(context, runOperations),
    ...createRaceOperations(context),
    ...createRecognitionOperations(context),
    ...createAnalysisOperations(context),
    ...createSuggestionOperations(context),
    ...createBackupOperations(context),
    getContents: context.getContents,
    addContentsListener: (listener) => {
      listeners.push(listener);
    },
    publishContents,
    cleanStorage: () => mutex.runExclusive(context.removeUnusedValues),
    removeUncommittedRoutes: () => mutex.runExclusive(() => removeUncommittedRoutes(database)),
    deleteAllRecords: () => context.applyChange(() => database.deleteAllRecords(clock.now())),
  };
}
