import type { EncodedRun } from '../storage/RunRepository';
import type { RouteRecord } from '../types/route';
import type { LibraryContext } from './LibraryContext';

/** Each operation is a bulk change. */
export interface RestoreOperations {
  /** Stores a run from a backup, even a deleted one. Resolves to false if it was already there. */
  restoreRun: (run: EncodedRun) => Promise<boolean>;
  /** Stores a route from a backup, even a deleted one. Resolves to false if it was already there. */
  restoreRoute: (route: RouteRecord) => Promise<boolean>;
}

export function createRestoreOperations(context: LibraryContext): RestoreOperations {
  const { database, clock, applyBulkChange } = context;
  const { runs, routes } = database;

  async function restoreRun(run: EncodedRun): Promise<boolean> {
    const stored = runs.findRecord(run.id);
    if (stored && stored.updatedAt >= run.updatedAt) {
      // The samples are the same, and writing them again repairs any that became unreadable.
      if (stored.sampleSource === run.sampleSource) {
        await runs.putEncodedRun({ ...stored, chunks: run.chunks });
      }
      return false;
    }
    await runs.putEncodedRun(runs.get(run.id) ? runs.renewUpdatedAt(run, clock.now()) : run);
    return true;
  }

  async function restoreRoute(route: RouteRecord): Promise<boolean> {
    const stored = routes.findRecord(route.id);
    if (stored && stored.updatedAt >= route.updatedAt) return false;
    await routes.put(routes.get(route.id) ? routes.renewUpdatedAt(route, clock.now()) : route);
    return true;
  }

  return {
    restoreRun: (run) => applyBulkChange(() => restoreRun(run)),
    restoreRoute: (route) => applyBulkChange(() => restoreRoute(route)),
  };
}
