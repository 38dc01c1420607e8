import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import { FileImporter, type ImportResult } from '../importExport/FileImporter';
import {
  createStepReporter,
  type ProgressReporter,
  TaskCancelledError,
} from '../importExport/progress';
import type { Library } from '../library/Library';
import type { Clock } from '../services/clock/Clock';
import type { FileService, PickedFile } from '../services/files/FileService';
import type { FileTaskStore } from './fileTaskStore';
import type { ProfileStore } from './profileStore';
import type { ToastStore } from './toastStore';

/** The current import, or the last one. */
interface ImportState {
  fileCount: number;
  /** Stays below fileCount when the import is cancelled. */
  finishedFileCount: number;
  /** Null until the import has ended. */
  results: readonly ImportResult[] | null;
  /** Opens the file picker and imports the selection. Never rejects. */
  importFiles: () => Promise<void>;
}

export type ImportStore = StoreApi<ImportState>;

interface ImportDependencies {
  clock: Clock;
  createId: () => string;
  logError: (error: unknown) => void;
  files: FileService;
  fileTaskStore: FileTaskStore;
  library: Library;
  profileStore: ProfileStore;
  toastStore: ToastStore;
}

export function createImportStore(dependencies: ImportDependencies): ImportStore {
  const { clock, createId, logError, files } = dependencies;
  const { fileTaskStore, library, profileStore, toastStore } = dependencies;

  return createStore((set) => {
    async function importSelection(
      selection: readonly PickedFile[],
      reportProgress: ProgressReporter,
    ): Promise<void> {
      const { autoPause } = profileStore.getState().profile;
      const options = { createId, autoPause, nowMs: clock.now() };
      const importer = new FileImporter(library, options, logError);
      set({ fileCount: selection.length, finishedFileCount: 0, results: null });
      try {
        for (const [index, file] of selection.entries()) {
          const reportFileProgress = createStepReporter(reportProgress, index, selection.length);
          await reportFileProgress(0);
          await importer.importFile(file, reportFileProgress);
          set({ finishedFileCount: index + 1 });
          // Frees space for the next file.
          file.deleteCopy();
        }
      } finally {
        set({ results: importer.results });
        for (const file of selection) file.deleteCopy();
      }
    }

    return {
      fileCount: 0,
      finishedFileCount: 0,
      results: null,
      importFiles: async () => {
        const { runTask } = fileTaskStore.getState();
        try {
          const selection = await files.pickFiles();
          if (selection.length === 0) return;
          await runTask('import', (reportProgress) => importSelection(selection, reportProgress));
        } catch (error) {
          if (error instanceof TaskCancelledError) return;
          toastStore.getState().showError(t('importExport.import.failed'), error);
        }
      },
    };
  });
}
