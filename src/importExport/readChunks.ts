import type { ReadableFile } from '../services/files/FileService';
import { FileError, type FileErrorCode, withErrorCode } from './FileError';

/** Parsing one chunk blocks the UI, for some tens of milliseconds without a JIT. */
export const CHUNK_BYTES = 128 * 1024;

interface SizeLimit {
  maxBytes: number;
  errorCode: FileErrorCode;
}

export function readRange(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  return withErrorCode('unreadable', () => file.readBytes(offset, length));
}

export async function readView(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = await readRange(file, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Passes consecutive parts of file to handleChunk, with the fraction that has been read. */
export async function readChunks(
  file: ReadableFile,
  { maxBytes, errorCode }: SizeLimit,
  handleChunk: (chunk: Uint8Array, progress: number) => Promise<void>,
): Promise<void> {
  let offset = 0;
  for (;;) {
    if (Math.max(file.sizeBytes, offset) > maxBytes) throw new FileError(errorCode);
    const chunk = await readRange(file, offset, CHUNK_BYTES);
    offset += chunk.length;
    if (offset === 0) throw new FileError('empty');
    await handleChunk(chunk, offset / Math.max(file.sizeBytes, offset));
    if (chunk.length < CHUNK_BYTES) return;
  }
}
