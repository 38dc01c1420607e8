import { findBestAttempt, listAttempts } from '../../engine/history/attempts';
import {
  mergeRaceFields,
  replaceCopy,
  shouldReplaceCopy,
} from '../../engine/history/mirroredCopies';
import { determineRaceResult } from '../../engine/race/raceResult';
import type { EncodedRun } from '../../storage/RunRepository';
import type { Run, RunSummary } from '../../types/run';
import { createUpdatedAt } from '../../utils/timestamps';
import type { LibraryContext } from './LibraryContext';

type RecordingListener = (runId: string) => void;

export interface RunActions {
  /** Reads a run with its samples. Rejects when they are unreadable. */
  loadRun: (runId: string) => Promise<Run>;
  /** Like loadRun, for a backup. */
  loadEncodedRun: (runId: string) => Promise<EncodedRun>;
  /** Stores a run that this phone recorded or imported. Saving it again changes nothing. */
  saveRun: (run: Run) => Promise<void>;
  /** Stores a run from the watch, unless it was deleted after its updatedAt. */
  mergeRun: (run: Run) => Promise<void>;
  /** Stores a run from a backup, even a deleted one. Resolves to false if it was already there. */
  restoreRun: (run: EncodedRun) => Promise<boolean>;
  /** Does nothing when the run has been deleted. */
  updateRun: (runId: string, changes: Partial<RunSummary>) => Promise<void>;
  deleteRun: (runId: string) => Promise<void>;
  /** Removes the Draft of a saved or discarded run, with the samples that no saved run uses. */
  removeDraft: (runId: string) => Promise<void>;
  /** Calls listener after a recording from the phone or the watch is stored for the first time. */
  addRecordingListener: (listener: RecordingListener) => void;
}

export function createRunActions(context: LibraryContext): RunActions {
  const { database, clock, applyChange, removeUnusedValues } = context;
  const { runs, routes, drafts } = database;
  const recordingListeners: RecordingListener[] = [];

  function notifyRecordingListeners(run: Run): void {
    if (run.sampleSource === 'import') return;
    for (const listener of recordingListeners) listener(run.id);
  }

  function renewUpdatedAt<Summary extends RunSummary>(run: Summary): Summary {
    const updatedAt = createUpdatedAt(clock.now(), run.updatedAt, runs.get(run.id)?.updatedAt);
    return { ...run, updatedAt };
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
    const stored = runs.getRecord(run.id);
    if (shouldReplaceCopy(stored, run)) {
      await runs.putRun(renewUpdatedAt(replaceCopy(stored, run)));
      await removeUnusedValues();
      notifyRecordingListeners(run);
    } else {
      await runs.put(renewUpdatedAt({ ...mergeRaceFields(stored, run), updatedAt: run.updatedAt }));
    }
  }

  async function storeRun(run: Run): Promise<void> {
    const stored = runs.findRecord(run.id);
    if (stored && stored.sampleSource !== run.sampleSource) {
      await keepOneCopy(updateRaceResult(run));
    } else if (!stored || run.updatedAt > stored.updatedAt) {
      await runs.putRun(renewUpdatedAt(updateRaceResult(run)));
      if (!stored) notifyRecordingListeners(run);
    }
  }

  async function mergeRun(run: Run): Promise<void> {
    const row = runs.get(run.id);
    const wasDeletedLater = row && 'deleted' in row && row.updatedAt >= run.updatedAt;
    if (!wasDeletedLater) await storeRun(run);
  }

  async function restoreRun(run: EncodedRun): Promise<boolean> {
    const stored = runs.findRecord(run.id);
    if (stored && stored.updatedAt >= run.updatedAt) {
      // The samples are the same, and writing them again repairs any that became unreadable.
      if (stored.sampleSource === run.sampleSource) {
        await runs.putEncodedRun({ ...stored, chunks: run.chunks });
      }
      return false;
    }
    await runs.putEncodedRun(runs.get(run.id) ? renewUpdatedAt(run) : run);
    return true;
  }

  function unlinkDeletedRoute<Summary extends RunSummary>(run: Summary): Summary {
    return run.routeId === null || routes.findRecord(run.routeId) ? run : { ...run, routeId: null };
  }

  return {
    loadRun: async (runId) => unlinkDeletedRoute(await runs.readRun(runId)),
    loadEncodedRun: async (runId) => unlinkDeletedRoute(await runs.readEncodedRun(runId)),
    saveRun: (run) => applyChange(() => storeRun(run)),
    mergeRun: (run) => applyChange(() => mergeRun(run)),
    restoreRun: (run) => applyChange(() => restoreRun(run)),
    updateRun: (runId, changes) =>
      applyChange(async () => {
        const stored = runs.findRecord(runId);
        if (stored) await runs.put(renewUpdatedAt({ ...stored, ...changes }));
      }),
    deleteRun: (runId) =>
      applyChange(async () => {
        await runs.deleteRecord(runId, clock.now());
        await removeUnusedValues();
      }),
    removeDraft: (runId) =>
      applyChange(async () => {
        await drafts.removeDrafts([runId]);
        await removeUnusedValues();
      }),
    addRecordingListener: (listener) => {
      recordingListeners.push(listener);
    },
  };
}
