import type { Services } from '../services/Services';
import { type BackupStore, createBackupStore } from '../stores/backupStore';
import { createFileTaskStore, type FileTaskStore } from '../stores/fileTaskStore';
import { createImportStore, type ImportStore } from '../stores/importStore';
import type { LibraryStore } from '../stores/libraryStore';
import type { ProfileStore } from '../stores/profileStore';
import type { ToastStore } from '../stores/toastStore';

export interface ImportExport {
  fileTaskStore: FileTaskStore;
  importStore: ImportStore;
  backupStore: BackupStore;
  /** Stops the task in progress, then removes its results and every temporary file. */
  resetImportExport: () => Promise<void>;
}

interface ImportExportDependencies extends Pick<
  Services,
  'clock' | 'createId' | 'logError' | 'yieldToEventLoop' | 'files'
> {
  libraryStore: LibraryStore;
  profileStore: ProfileStore;
  toastStore: ToastStore;
}

export function createImportExport(dependencies: ImportExportDependencies): ImportExport {
  const fileTaskStore = createFileTaskStore(dependencies);
  const importStore = createImportStore({ ...dependencies, fileTaskStore });
  const backupStore = createBackupStore({ ...dependencies, fileTaskStore });
  return {
    fileTaskStore,
    importStore,
    backupStore,
    resetImportExport: async () => {
      await fileTaskStore.getState().cancelTask();
      importStore.setState(importStore.getInitialState());
      backupStore.setState(backupStore.getInitialState());
      dependencies.files.deleteTemporaryFiles();
    },
  };
}
