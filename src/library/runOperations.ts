import type { EncodedRun } from '../storage/RunRepository';
import type { Run, RunSummary } from '../types/run';
import type { LibraryContext } from './LibraryContext';
import { markOutdatedWorkout } from './outdatedWorkouts';

export interface RunOperations {
  /** Reads a run with its samples. Rejects when they are unreadable. */
  loadRun: (runId: string) => Promise<Run>;
  /** For a backup. It keeps the id of a deleted route, which an older backup can bring back. */
  loadEncodedRun: (runId: string) => Promise<EncodedRun>;
  isRunDeleted: (runId: string) => boolean;
  /** Stores a run from an activity file, as a bulk change. */
  importRun: (run: Run) => Promise<void>;
  /** Stores other samples and totals under the id of a saved run, in one atomic step. */
  replaceRun: (run: Run) => Promise<void>;
  /** Does nothing when the run has been deleted. */
  updateRun: (runId: string, changes: Partial<RunSummary>) => Promise<void>;
  deleteRun: (runId: string) => Promise<void>;
  /** Removes the Draft of a saved or discarded run, with the samples that no saved run uses. */
  removeDraft: (runId: string) => Promise<void>;
}

export function createRunOperations(context: LibraryContext): RunOperations {
  const { database, clock, applyChange, applyBulkChange, removeUnusedValues } = context;
  const { runs, routes, drafts } = database;

  function unlinkDeletedRoute(run: Run): Run {
    return run.routeId === null || routes.findRecord(run.routeId) ? run : { ...run, routeId: null };
  }

  return {
    loadRun: async (runId) => unlinkDeletedRoute(await runs.readRun(runId)),
    loadEncodedRun: (runId) => runs.readEncodedRun(runId),
    isRunDeleted: (runId) => runs.isDeleted(runId),
    importRun: (run) => applyBulkChange(() => runs.putRun(runs.renewUpdatedAt(run, clock.now()))),
    replaceRun: (run) =>
      applyChange(async () => {
        const replacement = markOutdatedWorkout(runs.getRecord(run.id), run);
        await runs.putRun(runs.renewUpdatedAt(replacement, clock.now()));
        await removeUnusedValues();
      }),
    updateRun: (runId, changes) =>
      applyChange(async () => {
        const stored = runs.findRecord(runId);
        if (stored) await runs.put(runs.renewUpdatedAt({ ...stored, ...changes }, clock.now()));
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
  };
}
