import { findBestAttempt, listAttempts } from '../engine/history/attempts';
import { determineRaceResult } from '../engine/race/raceResult';
import type { Run } from '../types/run';
import type { LibraryContext } from './LibraryContext';
import { mergeCopies } from './mirroredCopies';
import { markOutdatedWorkout } from './outdatedWorkouts';

type RecordingListener = (runId: string) => void;

/** Stores what the phone and the watch record. Both record a mirrored run, under one id. */
export interface RecordingOperations {
  /** Stores a run that this phone recorded. Saving it again changes nothing. */
  saveRun: (run: Run) => Promise<void>;
  /** Stores a run from the watch, unless it was deleted after its updatedAt. */
  mergeRun: (run: Run) => Promise<void>;
  /** Calls listener after a recording from the phone or the watch is stored for the first time. */
  addRecordingListener: (listener: RecordingListener) => void;
}

export function createRecordingOperations(context: LibraryContext): RecordingOperations {
  const { database, clock, applyChange, removeUnusedValues } = context;
  const { runs, routes } = database;
  const recordingListeners: RecordingListener[] = [];

  function notifyRecordingListeners(run: Run): void {
    for (const listener of recordingListeners) listener(run.id);
  }

  /** The best can change during a race, through a deletion or a run from the other device. */
  function updateRaceResult(run: Run): Run {
    if (run.result === null || run.routeId === null) return run;
    const attempts = listAttempts(runs.getRecords(), run.routeId);
    const previousBestMs =
      findBestAttempt(attempts.filter(({ id }) => id !== run.id))?.raceMs ?? null;
    return { ...run, previousBestMs, result: determineRaceResult(run.raceMs, previousBestMs) };
  }

  async function keepOneCopy(run: Run): Promise<void> {
    const stored = await runs.readRun(run.id);
    const merged = mergeCopies(stored, run, (routeId) => routes.findRecord(routeId));
    if (merged === stored) return;
    // With run's updatedAt, a repeated delivery of run is not newer than the result.
    const result = { ...markOutdatedWorkout(stored, merged), updatedAt: run.updatedAt };
    await runs.putRun(runs.renewUpdatedAt(result, clock.now()));
    await removeUnusedValues();
    if (merged.samples !== stored.samples) notifyRecordingListeners(run);
  }

  async function storeRun(run: Run): Promise<void> {
    const stored = runs.findRecord(run.id);
    if (stored && stored.sampleSource !== run.sampleSource) {
      await keepOneCopy(updateRaceResult(run));
    } else if (!stored || run.updatedAt > stored.updatedAt) {
      await runs.putRun(runs.renewUpdatedAt(updateRaceResult(run), clock.now()));
      if (!stored) notifyRecordingListeners(run);
    }
  }

  async function mergeRun(run: Run): Promise<void> {
    const row = runs.get(run.id);
    const wasDeletedLater = row && 'deleted' in row && row.updatedAt >= run.updatedAt;
    if (!wasDeletedLater) await storeRun(run);
  }

  return {
    saveRun: (run) => applyChange(() => storeRun(run)),
    mergeRun: (run) => applyChange(() => mergeRun(run)),
    addRecordingListener: (listener) => {
      recordingListeners.push(listener);
    },
  };
}
