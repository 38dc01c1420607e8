import { FileError } from '../FileError';
import type { ProgressReporter } from '../progress';
import type { Track } from '../Track';
import { decompressGzip } from './decompressGzip';
import { identifyFormat } from './identifyFormat';
import { parseFit } from './parseFit';
import { parseXml } from './parseXml';

/**
 * Parses a GPX, TCX or FIT file, which can be gzipped. Rejects with FileError for any other. All of
 * it is decompressed before any is parsed, so that an oversized file is refused quickly.
 */
export async function parseTracks(
  fileChunks: readonly Uint8Array[],
  reportProgress: ProgressReporter,
): Promise<Track[]> {
  const isGzip = identifyFormat(fileChunks[0]) === 'gzip';
  const chunks = isGzip ? await decompressGzip(fileChunks, () => reportProgress(0)) : fileChunks;
  switch (identifyFormat(chunks[0])) {
    case 'xml':
      return parseXml(chunks, reportProgress);
    case 'fit':
      return parseFit(chunks);
    case 'backup':
      throw new FileError('backupFile');
    case 'zip':
    case 'gzip':
    case 'unknown':
      throw new FileError('unknownFormat');
  }
}
