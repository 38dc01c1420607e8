import { format } from 'date-fns/format';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { BACKUP_EXTENSION } from '../importExport/backup/backupFormat';
import { restoreBackup, type RestoreSummary } from '../importExport/backup/restoreBackup';
import { type BackupSummary, writeBackup } from '../importExport/backup/writeBackup';
import {
  type FileErrorCode,
  getErrorCode,
  isSystemFailure,
  withErrorCode,
} from '../importExport/FileError';
import { createFileName } from '../importExport/fileNames';
import { type ProgressReporter, TaskCancelledError } from '../importExport/progress';
import type { Library } from '../library/Library';
import type { Clock } from '../services/clock/Clock';
import type { FileService, OutputFile, PickedFile } from '../services/files/FileService';
import type { FileTaskStore } from './fileTaskStore';
import type { ProfileStore } from './profileStore';

/** Each type starts with the FileTaskKind that it belongs to. */
export type BackupOutcome =
  | ({ type: 'backupCreated' | 'backupIncomplete' } & BackupSummary)
  | { type: 'backupFailed' }
  | ({ type: 'restoreFinished' } & RestoreSummary)
  | { type: 'restoreCancelled' }
  | { type: 'restoreFailed'; errorCode: FileErrorCode };

/** Neither action rejects: a failure becomes the outcome. */
interface BackupState {
  /** How the last backup or restore ended. */
  outcome: BackupOutcome | null;
  /** Writes a backup file and opens the share sheet for it. */
  shareBackup: () => Promise<void>;
  /** Opens the file picker and restores the chosen backup. */
  restoreFromFile: () => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

interface BackupDependencies {
  clock: Clock;
  logError: (error: unknown) => void;
  files: FileService;
  fileTaskStore: FileTaskStore;
  library: Library;
  profileStore: ProfileStore;
}

export function createBackupStore(dependencies: BackupDependencies): BackupStore {
  const { clock, logError, files, fileTaskStore, library, profileStore } = dependencies;
  const { getProfile, updateProfile } = profileStore.getState();
  const { runTask } = fileTaskStore.getState();

  return createStore((set) => {
    async function createBackupFile(reportProgress: ProgressReporter): Promise<OutputFile> {
      const title = `backup ${format(clock.now(), 'yyyy-MM-dd')}`;
      const file = files.createOutputFile('backup', createFileName(title, BACKUP_EXTENSION));
      const writeText = (text: string): void => file.appendText(text);
      try {
        const summary = await writeBackup(
          { library, getProfile, logError },
          writeText,
          reportProgress,
        );
        set({
          outcome: { type: summary.isComplete ? 'backupCreated' : 'backupIncomplete', ...summary },
        });
        return file;
      } catch (error) {
        file.deleteFile();
        throw error;
      }
    }

    async function restoreFile(file: PickedFile, reportProgress: ProgressReporter): Promise<void> {
      try {
        const summary = await restoreBackup(
          { library, getProfile, updateProfile, logError },
          file,
          reportProgress,
        );
        set({ outcome: { type: 'restoreFinished', ...summary } });
      } catch (error) {
        if (!(error instanceof TaskCancelledError)) throw error;
        set({ outcome: { type: 'restoreCancelled' } });
      } finally {
        await library.cleanStorage();
        file.deleteCopy();
      }
    }

    return {
      outcome: null,
      shareBackup: async () => {
        set({ outcome: null });
        try {
          const file = await runTask('backup', createBackupFile);
          await file.openShareSheet();
        } catch (error) {
          if (error instanceof TaskCancelledError) return;
          logError(error);
          set({ outcome: { type: 'backupFailed' } });
        }
      },
      restoreFromFile: async () => {
        set({ outcome: null });
        try {
          const file = await withErrorCode('unreadable', () => files.pickFile());
          if (file) await runTask('restore', (reportProgress) => restoreFile(file, reportProgress));
        } catch (error) {
          if (isSystemFailure(error)) logError(error);
          set({ outcome: { type: 'restoreFailed', errorCode: getErrorCode(error) } });
        }
      },
    };
  });
}
