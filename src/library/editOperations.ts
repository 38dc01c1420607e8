import { applySelection } from '../engine/history/runFigures';
import type { SampleSelection } from '../types/sampleSelection';
import type { LibraryContext } from './LibraryContext';
import { markOutdatedWorkout } from './outdatedWorkouts';

export interface EditOperations {
  /**
   * Trims a run, keeps its rides, or undoes either. Its totals and results follow in the same
   * write, and its samples stay as they are.
   */
  changeSampleSelection: (runId: string, changes: Partial<SampleSelection>) => Promise<void>;
}

export function createEditOperations(context: LibraryContext): EditOperations {
  const { database, clock, applyChange } = context;
  const { runs, routes } = database;

  return {
    changeSampleSelection: (runId, changes) =>
      applyChange(async () => {
        const run = await runs.readRun(runId);
        const route = run.routeId === null ? undefined : routes.findRecord(run.routeId);
        const editedRun = { ...runs.getRecord(runId), ...applySelection(run, changes, route) };
        await runs.put(runs.renewUpdatedAt(markOutdatedWorkout(run, editedRun), clock.now()));
      }),
  };
}
