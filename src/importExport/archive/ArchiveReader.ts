import type { ReadableFile, TemporaryFile } from '../../services/files/FileService';
import {
  type ActivitySource,
  createFailedSource,
  type Listing,
  type SourceVisitor,
} from '../ActivitySource';
import { FileError, withErrorCode } from '../FileError';
import { getFileName } from '../fileNames';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT, MAX_ZIP_DEPTH } from '../limits';
import { createRangeReporter, type ProgressReporter } from '../progress';
import { parseRunkeeperList, parseStravaList } from './csvLists';
import { type Candidate, identifyEntry, selectCandidates } from './entryKinds';
import { HealthListReader } from './HealthListReader';
import { ListingIndex } from './ListingIndex';
import { readZipDirectory, type ZipEntry } from './readZipDirectory';
import { readEntryText, streamEntry } from './readZipEntry';

/** Unpacking an inner zip takes about this much of its time, and its files take the rest. */
const EXTRACTION_FRACTION = 0.05;

export interface ArchiveDependencies {
  /** The caller deletes the file, once it no longer needs the sources. */
  createTemporaryFile: () => TemporaryFile;
  visitSource: SourceVisitor;
}

async function readHealthList(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Listing[]> {
  const reader = new HealthListReader();
  await streamEntry(entry, reportProgress, (chunk) =>
    withErrorCode('invalidXml', () => reader.addChunk(chunk)),
  );
  return reader.listings;
}

/** Visits the activities of one picked zip and of the zips in it, one at a time. */
export class ArchiveReader {
  private entryCount = 0;
  private unpackedBytes = 0;
  private hasSources = false;

  constructor(private readonly dependencies: ArchiveDependencies) {}

  /** Rejects when zip as a whole cannot be read. A bad entry becomes a source that rejects. */
  async visitArchive(zip: ReadableFile, reportProgress: ProgressReporter): Promise<void> {
    await this.visitZip(zip, reportProgress, 1);
    if (!this.hasSources) throw new FileError('noActivities');
  }

  private visitSource(source: ActivitySource, reportProgress: ProgressReporter): Promise<void> {
    this.hasSources = true;
    return this.dependencies.visitSource(source, reportProgress);
  }

  private async visitZip(
    zip: ReadableFile,
    reportProgress: ProgressReporter,
    depth: number,
  ): Promise<void> {
    const candidates = this.selectWithinLimits(
      await readZipDirectory(zip, () => reportProgress(0)),
    );
    const listings = new ListingIndex(candidates);
    const totalBytes = candidates.reduce((total, entry) => total + entry.compressedBytes, 0) || 1;
    let finishedBytes = 0;
    for (const entry of candidates) {
      const start = finishedBytes / totalBytes;
      finishedBytes += entry.compressedBytes;
      const reportEntryProgress = createRangeReporter(
        reportProgress,
        start,
        finishedBytes / totalBytes,
      );
      await reportEntryProgress(0);
      try {
        await this.visitEntry(entry, { listings, depth }, reportEntryProgress);
      } catch (error) {
        await this.visitSource(
          createFailedSource(getFileName(entry.path), error),
          reportEntryProgress,
        );
      }
    }
    for (const source of listings.listSourcesWithoutFile()) {
      await this.visitSource(source, () => reportProgress(1));
    }
  }

  private selectWithinLimits(entries: readonly ZipEntry[]): Candidate[] {
    this.entryCount += entries.length;
    if (this.entryCount > MAX_ENTRY_COUNT) throw new FileError('tooManyEntries');
    const candidates = selectCandidates(entries);
    this.unpackedBytes += candidates.reduce((total, entry) => total + entry.sizeBytes, 0);
    if (this.unpackedBytes > MAX_ARCHIVE_BYTES) throw new FileError('archiveTooLarge');
    return candidates;
  }

  private async visitEntry(
    entry: Candidate,
    { listings, depth }: { listings: ListingIndex; depth: number },
    reportProgress: ProgressReporter,
  ): Promise<void> {
    switch (await identifyEntry(entry)) {
      case 'stravaList':
        return listings.addList(
          entry.path,
          parseStravaList(await readEntryText(entry, reportProgress)),
        );
      case 'runkeeperList':
        return listings.addList(
          entry.path,
          parseRunkeeperList(await readEntryText(entry, reportProgress)),
        );
      case 'healthList':
        return listings.addList(entry.path, await readHealthList(entry, reportProgress));
      case 'activity': {
        const source = listings.getSource(entry);
        if (source) await this.visitSource(source, reportProgress);
        return;
      }
      case 'zip':
        return this.visitInnerZip(entry, reportProgress, depth + 1);
      case 'unrelated':
    }
  }

  /** A compressed entry has no random access, so the inner zip is unpacked to a file first. */
  private async visitInnerZip(
    entry: ZipEntry,
    reportProgress: ProgressReporter,
    depth: number,
  ): Promise<void> {
    if (depth > MAX_ZIP_DEPTH) throw new FileError('zipTooDeep');
    const zip = await withErrorCode('storageFull', this.dependencies.createTemporaryFile);
    await streamEntry(entry, createRangeReporter(reportProgress, 0, EXTRACTION_FRACTION), (chunk) =>
      withErrorCode('storageFull', () => zip.appendBytes(chunk)),
    );
    await this.visitZip(zip, createRangeReporter(reportProgress, EXTRACTION_FRACTION, 1), depth);
  }
}
