import type { Library } from '../../library/Library';
import type { PickedFile } from '../../services/files/FileService';
import { mergeProfiles } from '../../storage/mergeProfiles';
import type { Profile } from '../../types/profile';
import type { RunSummary } from '../../types/run';
import { withErrorCode } from '../FileError';
import { createStepReporter, type ProgressReporter } from '../progress';
import type { BackupRecord } from './backupFormat';
import { readBackup } from './readBackup';
import { getRunKey, RecordRestorer } from './RecordRestorer';

/** The file is read once to validate it and once to store it. */
const PASS_COUNT = 2;

export interface RestoreSummary {
  runCount: number;
  routeCount: number;
  /** Runs and routes of which the phone already had the same or a later version. */
  unchangedCount: number;
}

interface RestoreTarget {
  library: Library;
  getProfile: () => Profile;
  updateProfile: (changes: Partial<Profile>) => Promise<void>;
  logError: (error: unknown) => void;
}

/** An export that was in progress during the backup will never report its result. */
function settleHealthStatus(summary: RunSummary): RunSummary {
  if (summary.healthStatus !== 'exporting') return summary;
  return { ...summary, healthStatus: 'failed', healthFailureReason: 'interrupted' };
}

async function readRecordKeys(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<Set<string>> {
  const keys = new Set<string>();
  function addKey(record: BackupRecord): void {
    if (record.type === 'run') keys.add(getRunKey(record.summary));
    else if (record.type === 'route') keys.add(record.route.id);
  }
  await readBackup(file, addKey, reportProgress);
  return keys;
}

/** Merges a backup into the library. It writes nothing unless the whole file is valid. */
export async function restoreBackup(
  { library, getProfile, updateProfile, logError }: RestoreTarget,
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<RestoreSummary> {
  const backupKeys = await readRecordKeys(file, createStepReporter(reportProgress, 0, PASS_COUNT));
  const restorer = new RecordRestorer(library, backupKeys, logError);
  const summary = { runCount: 0, routeCount: 0, unchangedCount: 0 };

  async function storeRecord(record: BackupRecord): Promise<void> {
    if (record.type === 'profile') {
      await updateProfile(mergeProfiles(getProfile(), record.profile));
    } else if (record.type === 'route') {
      const wasStored = await restorer.restoreRoute(record.route);
      summary[wasStored ? 'routeCount' : 'unchangedCount'] += 1;
    } else if (record.type === 'run') {
      const { chunks } = record;
      const wasStored = await restorer.restoreRun({
        ...settleHealthStatus(record.summary),
        chunks,
      });
      summary[wasStored ? 'runCount' : 'unchangedCount'] += 1;
    } else if (record.type === 'hiddenSuggestion') {
      await library.restoreHiddenSuggestion(record.suggestion);
    }
  }

  await readBackup(
    file,
    (record) => withErrorCode('storageFull', () => storeRecord(record)),
    createStepReporter(reportProgress, 1, PASS_COUNT),
  );
  return summary;
}
