import type { PickedFile } from '../../services/files/FileService';
import { FileError } from '../FileError';
import { MAX_IMPORT_BYTES } from '../limits';
import type { ProgressReporter } from '../progress';
import { readChunks } from '../readChunks';
import type { Track } from '../Track';
import { decompressGzip } from './decompressGzip';
import { identifyFormat } from './identifyFormat';
import { parseFit } from './parseFit';
import { parseXml } from './parseXml';

/** Reads all of the content before any is parsed, so that an oversized file is refused quickly. */
async function readContent(
  file: PickedFile,
  yieldControl: () => Promise<void>,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  await readChunks(file, { maxBytes: MAX_IMPORT_BYTES, errorCode: 'tooLarge' }, (chunk) => {
    chunks.push(chunk);
    return yieldControl();
  });
  return identifyFormat(chunks[0]) === 'gzip' ? decompressGzip(chunks, yieldControl) : chunks;
}

/** Reads a GPX, TCX or FIT file, which can be gzipped. Rejects with FileError for any other. */
export async function readTracks(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  const chunks = await readContent(file, () => reportProgress(0));
  switch (identifyFormat(chunks[0])) {
    case 'xml':
      return parseXml(chunks, reportProgress);
    case 'fit':
      return parseFit(chunks);
    case 'zip':
      throw new FileError('zipArchive');
    case 'backup':
      throw new FileError('backupFile');
    case 'gzip':
    case 'unknown':
      throw new FileError('unknownFormat');
  }
}
