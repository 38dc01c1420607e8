import type { Library } from '../../library/Library';
import { routeRecordSchema } from '../../storage/schemas';
import type { Profile } from '../../types/profile';
import type { ProgressReporter } from '../progress';
import { BACKUP_HEADER, type BackupRecord, portableProfileSchema } from './backupFormat';

export interface BackupSummary {
  runCount: number;
  routeCount: number;
  /** False when a stored value could not be read, so that the file lacks its records. */
  isComplete: boolean;
}

interface BackupSource {
  library: Library;
  getProfile: () => Profile;
  logError: (error: unknown) => void;
}

/** Writes one line per call of writeText, and holds the samples of one run at a time. */
export async function writeBackup(
  { library, getProfile, logError }: BackupSource,
  writeText: (text: string) => void,
  reportProgress: ProgressReporter,
): Promise<BackupSummary> {
  const { runs, routes } = library.getContents();
  const summary = {
    runCount: 0,
    routeCount: routes.length,
    isComplete: !library.hasUnreadablePages(),
  };
  let recordCount = 0;

  function writeRecord(record: BackupRecord): void {
    writeText(`${JSON.stringify(record)}\n`);
    recordCount += 1;
  }

  writeText(`${JSON.stringify(BACKUP_HEADER)}\n`);
  // A restore follows this order, so highestLevel is known before any run can cause a level-up.
  writeRecord({
    type: 'profile',
    profile: portableProfileSchema.parse(getProfile()),
  });
  for (const route of routes) writeRecord({ type: 'route', route: routeRecordSchema.parse(route) });
  for (const [index, { id }] of runs.entries()) {
    await reportProgress(index / runs.length);
    if (library.isRunDeleted(id)) continue;
    const run = await library.loadEncodedRun(id).catch(logError);
    if (run) {
      const { chunks, ...runSummary } = run;
      writeRecord({ type: 'run', summary: runSummary, chunks });
      summary.runCount += 1;
    } else {
      summary.isComplete = false;
    }
  }
  for (const suggestion of library.listHiddenSuggestions()) {
    writeRecord({ type: 'hiddenSuggestion', suggestion });
  }
  writeRecord({ type: 'end', recordCount });
  await reportProgress(1);
  return summary;
}
