import { type BackupStore, createBackupStore } from '../stores/backupStore';
import { createFileTaskStore, type FileTaskStore } from '../stores/fileTaskStore';
import { createImportStore, type ImportStore } from '../stores/importStore';
import type { Core } from './createCore';

export interface ImportExport {
  fileTaskStore: FileTaskStore;
  importStore: ImportStore;
  backupStore: BackupStore;
  /** Stops the task in progress, then removes its results and every temporary file. */
  resetImportExport: () => Promise<void>;
}

export function createImportExport(core: Core): ImportExport {
  const fileTaskStore = createFileTaskStore(core);
  const importStore = createImportStore({ ...core, fileTaskStore });
  const backupStore = createBackupStore({ ...core, fileTaskStore });
  return {
    fileTaskStore,
    importStore,
    backupStore,
    resetImportExport: async () => {
      await fileTaskStore.getState().cancelTask();
      importStore.getState().clearImport();
      backupStore.setState(backupStore.getInitialState());
      core.files.deleteTemporaryFiles();
    },
  };
}
