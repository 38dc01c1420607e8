import { Gunzip } from 'fflate';
import { FileError, withErrorCode } from '../FileError';
import { MAX_IMPORT_BYTES } from '../limits';

/** Deflate expands by up to 1,032 times, so one slice gives at most 9 MB. */
const SLICE_BYTES = 8 * 1024;

/** After this much output, the compression ratio so far predicts the total size. */
const SIZE_ESTIMATE_BYTES = MAX_IMPORT_BYTES / 10;

/** Awaits yieldControl after each slice of the input. */
export async function decompressGzip(
  chunks: readonly Uint8Array[],
  yieldControl: () => Promise<void>,
): Promise<Uint8Array[]> {
  const outputChunks: Uint8Array[] = [];
  const inputBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  let consumedBytes = 0;
  let sizeBytes = 0;
  const gunzip = new Gunzip((chunk) => {
    sizeBytes += chunk.length;
    const estimatedBytes = (sizeBytes * inputBytes) / consumedBytes;
    if (sizeBytes > SIZE_ESTIMATE_BYTES && estimatedBytes > MAX_IMPORT_BYTES) {
      throw new FileError('tooLargeDecompressed');
    }
    if (chunk.length > 0) outputChunks.push(chunk);
  });

  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
      const slice = chunk.subarray(offset, offset + SLICE_BYTES);
      consumedBytes += slice.length;
      await withErrorCode('damaged', () => gunzip.push(slice));
      await yieldControl();
    }
  }
  await withErrorCode('truncated', () => gunzip.push(new Uint8Array(), true));
  if (sizeBytes === 0) throw new FileError('empty');
  return outputChunks;
}
