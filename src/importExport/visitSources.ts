import type { PickedFile } from '../services/files/FileService';
import { createFailedSource } from './ActivitySource';
import { type ArchiveDependencies, ArchiveReader } from './archive/ArchiveReader';
import { FileError } from './FileError';
import { HEADER_BYTES, identifyFormat } from './formats/identifyFormat';
import { parseTracks } from './formats/parseTracks';
import { MAX_ARCHIVE_BYTES, MAX_IMPORT_BYTES } from './limits';
import type { ProgressReporter } from './progress';
import { readChunks, readRange } from './readChunks';
import type { Track } from './Track';

async function readFileTracks(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  const chunks: Uint8Array[] = [];
  await readChunks(file, { maxBytes: MAX_IMPORT_BYTES, errorCode: 'tooLarge' }, (chunk) => {
    chunks.push(chunk);
    return reportProgress(0);
  });
  return parseTracks(chunks, reportProgress);
}

/**
 * Visits file itself, or each activity in it if it is a zip, and resolves to which it was. A file
 * that cannot be read becomes a source that rejects. reportProgress must not reject.
 */
export async function visitSources(
  file: PickedFile,
  dependencies: ArchiveDependencies,
  reportProgress: ProgressReporter,
): Promise<'archive' | 'file'> {
  const { visitSource } = dependencies;
  try {
    // Before the first read, which copies the file on Android.
    if (file.sizeBytes > MAX_ARCHIVE_BYTES) throw new FileError('archiveTooLarge');
    if (identifyFormat(await readRange(file, 0, HEADER_BYTES)) === 'zip') {
      await new ArchiveReader(dependencies).visitArchive(file, reportProgress);
      return 'archive';
    }
    await visitSource(
      { fileName: file.name, listing: null, readTracks: (report) => readFileTracks(file, report) },
      reportProgress,
    );
  } catch (error) {
    await visitSource(createFailedSource(file.name, error), reportProgress);
  }
  return 'file';
}
