import { Gunzip } from 'fflate';
import { FileError, withErrorCode } from '../FileError';
import { MAX_IMPORT_BYTES } from '../limits';

/** Deflate expands by up to 1,032 times, so one slice gives at most 9 MB. */
export const DEFLATE_SLICE_BYTES = 8 * 1024;

/**
 * After this much output, a file is refused early if both its trailer and its compression ratio so
 * far put it above the limit. The ratio varies within a file, and a truncated file has no trailer.
 */
const EARLY_REFUSAL_BYTES = MAX_IMPORT_BYTES / 10;
/** A gzip file ends with the decompressed size of its last member, as a little-endian uint32. */
const SIZE_FIELD_BYTES = 4;

function readDeclaredBytes(chunks: readonly Uint8Array[]): number {
  const lastBytes = chunks.slice(-2).flatMap((chunk) => [...chunk.subarray(-SIZE_FIELD_BYTES)]);
  return lastBytes.slice(-SIZE_FIELD_BYTES).reduceRight((size, byte) => size * 256 + byte, 0);
}

/** Awaits yieldControl after each slice of the input. A truncated file gives its first part. */
export async function decompressGzip(
  chunks: readonly Uint8Array[],
  yieldControl: () => Promise<void>,
): Promise<Uint8Array[]> {
  const outputChunks: Uint8Array[] = [];
  const inputBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  const declaredBytes = readDeclaredBytes(chunks);
  let consumedBytes = 0;
  let sizeBytes = 0;
  const gunzip = new Gunzip((chunk) => {
    sizeBytes += chunk.length;
    const expectedBytes = Math.min(declaredBytes, (sizeBytes * inputBytes) / consumedBytes);
    const maxBytes = expectedBytes > MAX_IMPORT_BYTES ? EARLY_REFUSAL_BYTES : MAX_IMPORT_BYTES;
    if (sizeBytes > maxBytes) throw new FileError('tooLargeDecompressed');
    if (chunk.length > 0) outputChunks.push(chunk);
  });

  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += DEFLATE_SLICE_BYTES) {
      const slice = chunk.subarray(offset, offset + DEFLATE_SLICE_BYTES);
      consumedBytes += slice.length;
      await withErrorCode('damaged', () => gunzip.push(slice));
      await yieldControl();
    }
  }
  if (sizeBytes > 0) return outputChunks;
  await withErrorCode('truncated', () => gunzip.push(new Uint8Array(), true));
  throw new FileError('empty');
}
