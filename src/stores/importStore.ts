import { createStore, type StoreApi } from 'zustand/vanilla';
import { t } from '../i18n';
import { describeErrorCode } from '../importExport/FileError';
import { FileImporter, type ImporterDependencies } from '../importExport/FileImporter';
import type { ImportResult } from '../importExport/ImportResult';
import { type ProgressReporter, TaskCancelledError } from '../importExport/progress';
import type { PickedFile } from '../services/files/FileService';
import type { FileTaskStore } from './fileTaskStore';
import type { ToastStore } from './toastStore';

/** The current import, or the last one. No action rejects. */
interface ImportState {
  status: 'idle' | 'running' | 'cancelled' | 'finished';
  /** Grows while the import runs. */
  resultCount: number;
  /** Empty while the import runs. */
  results: readonly ImportResult[];
  /** Opens the file picker and imports the selection. */
  importFiles: () => Promise<void>;
  importSelection: (selection: readonly PickedFile[]) => Promise<void>;
  /** Continues a cancelled import where it stopped. */
  continueImport: () => Promise<void>;
  /** IMPORT ANYWAY for a skipped result, and REPLACE for a fuller recording. */
  overrideResult: (result: ImportResult) => Promise<void>;
  /** Forgets the last import, which must not be running. */
  clearImport: () => void;
}

export type ImportStore = StoreApi<ImportState>;

interface ImportDependencies extends ImporterDependencies {
  fileTaskStore: FileTaskStore;
  toastStore: ToastStore;
}

const IDLE_STATE = { status: 'idle', resultCount: 0, results: [] } as const;

export function createImportStore(dependencies: ImportDependencies): ImportStore {
  const { files, fileTaskStore, toastStore } = dependencies;
  const { showError, showToast } = toastStore.getState();
  let importer: FileImporter | null = null;

  function reportFailure(error: unknown): void {
    if (!(error instanceof TaskCancelledError)) showError(t('importExport.import.failed'), error);
  }

  function runTask(task: (reportProgress: ProgressReporter) => Promise<void>): Promise<void> {
    return fileTaskStore.getState().runTask('import', task).catch(reportFailure);
  }

  return createStore((set, get) => {
    async function runImport(
      current: FileImporter,
      reportProgress: ProgressReporter,
    ): Promise<void> {
      set({ status: 'running', results: [] });
      try {
        await current.continueImport(reportProgress);
        set({ status: 'finished', results: [...current.results] });
      } catch (error) {
        const status = error instanceof TaskCancelledError ? 'cancelled' : 'finished';
        set({ status, results: [...current.results] });
        throw error;
      }
    }

    return {
      ...IDLE_STATE,
      importFiles: () => files.pickFiles().then(get().importSelection, reportFailure),
      importSelection: async (selection) => {
        if (selection.length === 0) return;
        await runTask((reportProgress) => {
          get().clearImport();
          importer = new FileImporter(selection, dependencies, (resultCount) =>
            set({ resultCount }),
          );
          return runImport(importer, reportProgress);
        });
      },
      continueImport: () =>
        runTask(async (reportProgress) => {
          if (importer && get().status === 'cancelled') await runImport(importer, reportProgress);
        }),
      overrideResult: (result) =>
        runTask(async (reportProgress) => {
          if (!importer?.results.includes(result)) return;
          await importer.overrideResult(result, reportProgress);
          set({ results: [...importer.results] });
          // The row moves to another group, which can be out of sight.
          const outcome = importer.results[result.index];
          showToast(
            outcome.status === 'skipped'
              ? describeErrorCode(outcome.errorCode)
              : t(`importExport.import.groups.${outcome.status}`),
          );
        }),
      clearImport: () => {
        importer?.deleteFiles();
        importer = null;
        set(IDLE_STATE);
      },
    };
  });
}
