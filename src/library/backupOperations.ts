import type { EncodedRun } from '../storage/RunRepository';
import type { RouteRecord } from '../types/route';
import type { RunSummary } from '../types/run';
import type { HiddenSuggestion } from '../types/runAnalysis';
import type { LibraryContext } from './LibraryContext';

/**
 * A restore is a bulk change. A record keeps its updatedAt, so the latest version wins in whatever
 * order backups are restored.
 */
export interface BackupOperations {
  /** True when runs or routes are missing from the contents, because their page is unreadable. */
  hasUnreadablePages: () => boolean;
  listHiddenSuggestions: () => HiddenSuggestion[];
  /** Stores a run from a backup, even a deleted one. Resolves to false if it was already there. */
  restoreRun: (run: EncodedRun) => Promise<boolean>;
  /** Stores a route from a backup, even a deleted one. Resolves to false if it was already there. */
  restoreRoute: (route: RouteRecord) => Promise<boolean>;
  restoreHiddenSuggestion: (suggestion: HiddenSuggestion) => Promise<void>;
}

export function createBackupOperations(context: LibraryContext): BackupOperations {
  const { database, logError, applyBulkChange } = context;
  const { runs, routes, hiddenSuggestions } = database;

  async function repairSamples(stored: RunSummary, run: EncodedRun): Promise<void> {
    const isSameRecording =
      stored.sampleSource === run.sampleSource &&
      stored.startedAt === run.startedAt &&
      stored.endedAt === run.endedAt;
    if (!isSameRecording) return;
    const intactRun = await runs.readEncodedRun(run.id).catch(logError);
    if (!intactRun) await runs.putEncodedRun({ ...stored, chunks: run.chunks });
  }

  async function restoreRun(run: EncodedRun): Promise<boolean> {
    const stored = runs.findRecord(run.id);
    if (stored && stored.updatedAt >= run.updatedAt) {
      await repairSamples(stored, run);
      return false;
    }
    await runs.putEncodedRun(run);
    return true;
  }

  async function restoreRoute(route: RouteRecord): Promise<boolean> {
    const stored = routes.findRecord(route.id);
    if (stored && stored.updatedAt >= route.updatedAt) return false;
    await routes.put(route);
    return true;
  }

  return {
    hasUnreadablePages: () => database.getPageErrors().length > 0,
    listHiddenSuggestions: () => hiddenSuggestions.getAll(),
    restoreRun: (run) => applyBulkChange(() => restoreRun(run)),
    restoreRoute: (route) => applyBulkChange(() => restoreRoute(route)),
    restoreHiddenSuggestion: (suggestion) =>
      applyBulkChange(() => hiddenSuggestions.put(suggestion)),
  };
}
