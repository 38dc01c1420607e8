import type { PickedFile } from '../services/files/FileService';
import { FileError, type FileErrorCode, withErrorCode } from './FileError';

/** Parsing one chunk takes about 0.1 s without a JIT, and blocks the UI for that long. */
const CHUNK_BYTES = 128 * 1024;

interface SizeLimit {
  maxBytes: number;
  errorCode: FileErrorCode;
}

/** Passes consecutive parts of file to handleChunk, with the fraction that has been read. */
export async function readChunks(
  file: PickedFile,
  { maxBytes, errorCode }: SizeLimit,
  handleChunk: (chunk: Uint8Array, progress: number) => Promise<void>,
): Promise<void> {
  let offset = 0;
  for (;;) {
    if (Math.max(file.sizeBytes, offset) > maxBytes) throw new FileError(errorCode);
    const chunk = await withErrorCode('unreadable', () => file.readBytes(offset, CHUNK_BYTES));
    offset += chunk.length;
    if (offset === 0) throw new FileError('empty');
    await handleChunk(chunk, offset / Math.max(file.sizeBytes, offset));
    if (chunk.length < CHUNK_BYTES) return;
  }
}
