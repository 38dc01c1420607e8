import type { Library } from '../library/Library';
import type { PickedFile } from '../services/files/FileService';
import type { RouteRecord } from '../types/route';
import type { Run } from '../types/run';
import type { ConversionOptions, ImportItem } from './convertTrack';
import { DuplicateIndex } from './DuplicateIndex';
import { type FileErrorCode, getErrorCode, isSystemFailure } from './FileError';
import { type ProgressReporter, TaskCancelledError } from './progress';
import { readImportItems } from './readImportItems';

interface StoredResult {
  status: 'imported' | 'duplicate';
  /** The id of a run or a route. For a duplicate, it is the one that was already there. */
  id: string;
}

interface SkippedResult {
  status: 'skipped';
  errorCode: FileErrorCode;
}

export type ImportResult = (StoredResult | SkippedResult) & { fileName: string };

/** Imports the files of one selection into library. */
export class FileImporter {
  /** One entry per activity or course, or per file that could not be read. */
  readonly results: ImportResult[] = [];
  private readonly duplicates: DuplicateIndex;

  constructor(
    private readonly library: Library,
    private readonly options: ConversionOptions,
    private readonly logError: (error: unknown) => void,
  ) {
    const { runs, routes } = library.getContents();
    this.duplicates = new DuplicateIndex(runs, routes);
  }

  /** Rejects only with TaskCancelledError. Any other failure becomes a skipped result. */
  async importFile(file: PickedFile, reportProgress: ProgressReporter): Promise<void> {
    for (const item of await this.readItems(file, reportProgress)) {
      this.results.push({ ...(await this.storeItem(item)), fileName: file.name });
    }
  }

  private async readItems(
    file: PickedFile,
    reportProgress: ProgressReporter,
  ): Promise<ImportItem[]> {
    try {
      return await readImportItems(file, this.options, reportProgress);
    } catch (error) {
      if (error instanceof TaskCancelledError) throw error;
      if (isSystemFailure(error)) this.logError(error);
      return [{ kind: 'rejected', errorCode: getErrorCode(error) }];
    }
  }

  private async storeItem(item: ImportItem): Promise<StoredResult | SkippedResult> {
    if (item.kind === 'rejected') return { status: 'skipped', errorCode: item.errorCode };
    try {
      return await (item.kind === 'run' ? this.storeRun(item.run) : this.storeRoute(item.route));
    } catch (error) {
      this.logError(error);
      await this.library.cleanStorage();
      return { status: 'skipped', errorCode: 'storageFull' };
    }
  }

  private async storeRun(run: Run): Promise<StoredResult> {
    const storedId = this.duplicates.findRunId(run);
    if (storedId) return { status: 'duplicate', id: storedId };
    await this.library.importRun(run);
    this.duplicates.addRun(run);
    return { status: 'imported', id: run.id };
  }

  private async storeRoute(route: RouteRecord): Promise<StoredResult> {
    const storedId = this.duplicates.findRouteId(route);
    if (storedId) return { status: 'duplicate', id: storedId };
    await this.library.importRoute(route);
    this.duplicates.addRoute(route);
    return { status: 'imported', id: route.id };
  }
}
