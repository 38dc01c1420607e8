import type { Library } from '../library/Library';
import type { PickedFile, TemporaryFile } from '../services/files/FileService';
import type { Services } from '../services/Services';
import type { Profile } from '../types/profile';
import type { ActivitySource } from './ActivitySource';
import { getErrorCode, isSystemFailure } from './FileError';
import type { ImportItem } from './ImportItem';
import { canOverride, type ImportResult } from './ImportResult';
import { ItemWriter } from './ItemWriter';
import { createStepReporter, type ProgressReporter, TaskCancelledError } from './progress';
import { readImportItems } from './readImportItems';
import { ResumableTask } from './ResumableTask';
import { visitSources } from './visitSources';

export interface ImporterDependencies extends Pick<
  Services,
  'clock' | 'createId' | 'logError' | 'files'
> {
  library: Library;
  getProfile: () => Profile;
}

/** Imports the files of one selection into the library. */
export class FileImporter {
  readonly results: ImportResult[] = [];
  private readonly task = new ResumableTask((reportProgress) =>
    this.importSelection(reportProgress),
  );
  private readonly temporaryFiles: TemporaryFile[] = [];
  private writer: ItemWriter;

  constructor(
    private readonly selection: readonly PickedFile[],
    private readonly dependencies: ImporterDependencies,
    private readonly onResult: (resultCount: number) => void,
  ) {
    this.writer = this.createWriter();
  }

  /** Starts the import, or continues it where reportProgress rejected. */
  continueImport(reportProgress: ProgressReporter): Promise<void> {
    // The library can change while the import is suspended.
    this.writer = this.createWriter();
    return this.task.run(reportProgress);
  }

  /** Imports a skipped activity anyway, or replaces stored runs with a fuller recording. */
  async overrideResult(result: ImportResult, reportProgress: ProgressReporter): Promise<void> {
    const { source, itemIndex } = result;
    const items = await this.readItems(source, { isForced: true }, reportProgress);
    const resultCount = this.results.filter((other) => other.source === source).length;
    if (items.length > resultCount) return this.expandResult(result, reportProgress);
    const shouldReplace = result.status === 'fuller';
    const outcome = await this.createWriter().writeItem(items.at(itemIndex) ?? items[0], {
      shouldReplace,
    });
    this.results[result.index] = { ...outcome, index: result.index, source, itemIndex };
  }

  /** After this, the import can be neither continued nor overridden. */
  deleteFiles(): void {
    for (const file of this.selection) file.deleteCopy();
    for (const file of this.temporaryFiles) file.deleteFile();
  }

  /** For a file that was skipped unread and has several activities, each with its own sport. */
  private async expandResult(
    result: ImportResult,
    reportProgress: ProgressReporter,
  ): Promise<void> {
    const { listing } = result.source;
    const source: ActivitySource = {
      ...result.source,
      listing: listing && { ...listing, sport: 'foot' },
    };
    const items = await this.readItems(source, { isForced: false }, reportProgress);
    const writer = this.createWriter();
    for (const [itemIndex, item] of items.entries()) {
      const index = itemIndex === 0 ? result.index : this.results.length;
      this.results[index] = { ...(await writer.writeItem(item)), index, source, itemIndex };
    }
  }

  private createWriter(): ItemWriter {
    return new ItemWriter(this.dependencies.library, this.dependencies.logError);
  }

  private createTemporaryFile(): TemporaryFile {
    const file = this.dependencies.files.createTemporaryFile();
    this.temporaryFiles.push(file);
    return file;
  }

  private async importSelection(reportProgress: ProgressReporter): Promise<void> {
    const { selection } = this;
    const visitor = {
      createTemporaryFile: () => this.createTemporaryFile(),
      visitSource: this.importSource.bind(this),
    };
    for (const [index, file] of selection.entries()) {
      await visitSources(
        file,
        visitor,
        createStepReporter(reportProgress, index, selection.length),
      );
    }
    if (!this.results.some(canOverride)) this.deleteFiles();
  }

  private async importSource(
    source: ActivitySource,
    reportProgress: ProgressReporter,
  ): Promise<void> {
    const items = await this.readItems(source, { isForced: false }, reportProgress);
    for (const [itemIndex, item] of items.entries()) {
      await reportProgress(1);
      const outcome = await this.writer.writeItem(item);
      this.results.push({ ...outcome, index: this.results.length, source, itemIndex });
      this.onResult(this.results.length);
    }
  }

  private async readItems(
    source: ActivitySource,
    { isForced }: { isForced: boolean },
    reportProgress: ProgressReporter,
  ): Promise<ImportItem[]> {
    const { clock, createId, getProfile, logError } = this.dependencies;
    const options = { createId, nowMs: clock.now(), autoPause: getProfile().autoPause, isForced };
    try {
      return await readImportItems(source, options, reportProgress);
    } catch (error) {
      if (error instanceof TaskCancelledError) throw error;
      if (isSystemFailure(error)) logError(error);
      return [{ kind: 'rejected', errorCode: getErrorCode(error) }];
    }
  }
}
