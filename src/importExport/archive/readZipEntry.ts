import { Inflate } from 'fflate';
import { FileError, withErrorCode } from '../FileError';
import { DEFLATE_SLICE_BYTES } from '../formats/decompressGzip';
import { HEADER_BYTES } from '../formats/identifyFormat';
import { MAX_IMPORT_BYTES } from '../limits';
import type { ProgressReporter } from '../progress';
import { CHUNK_BYTES, readRange, readView } from '../readChunks';
import type { ZipEntry } from './readZipDirectory';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const COMPRESSION_METHODS = { stored: 0, deflate: 8 };

async function findDataOffset({ zip, headerOffset }: ZipEntry): Promise<number> {
  const header = await readView(zip, headerOffset, LOCAL_HEADER.size);
  if (
    header.byteLength < LOCAL_HEADER.size ||
    header.getUint32(0, true) !== LOCAL_HEADER.signature
  ) {
    throw new FileError('damaged');
  }
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
  return headerOffset + LOCAL_HEADER.size + nameLength + extraLength;
}

/** Returns a function that takes the next compressed bytes of file and returns their content. */
function createDecompressor(entry: ZipEntry): (bytes: Uint8Array) => Promise<Uint8Array> {
  const { isEncrypted, compressionMethod } = entry;
  if (isEncrypted || !Object.values(COMPRESSION_METHODS).includes(compressionMethod)) {
    throw new FileError('unsupportedZip');
  }
  if (compressionMethod === COMPRESSION_METHODS.stored) return (bytes) => Promise.resolve(bytes);
  const inflate = new Inflate();
  return async (bytes) => {
    let content: Uint8Array = new Uint8Array();
    inflate.ondata = (output) => (content = output);
    await withErrorCode('damaged', () => inflate.push(bytes));
    return content;
  };
}

/** Reads just enough of entry to identify its format. An uncompressed block only inflates whole. */
export async function readEntryHeader(entry: ZipEntry): Promise<Uint8Array> {
  const decompress = createDecompressor(entry);
  const dataOffset = await findDataOffset(entry);
  for (let offset = 0; offset < entry.compressedBytes; offset += HEADER_BYTES) {
    const length = Math.min(HEADER_BYTES, entry.compressedBytes - offset);
    const header = await decompress(await readRange(entry.zip, dataOffset + offset, length));
    if (header.length > 0) return header;
  }
  return new Uint8Array();
}

/** Passes consecutive parts of entry's content to handleChunk, and keeps none of them. */
export async function streamEntry(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
  handleChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const decompress = createDecompressor(entry);
  const dataOffset = await findDataOffset(entry);
  let sizeBytes = 0;
  for (let offset = 0; offset < entry.compressedBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, entry.compressedBytes - offset);
    const bytes = await readRange(entry.zip, dataOffset + offset, length);
    if (bytes.length < length) throw new FileError('truncated');
    for (let start = 0; start < length; start += DEFLATE_SLICE_BYTES) {
      await reportProgress((offset + start) / entry.compressedBytes);
      const chunk = await decompress(bytes.subarray(start, start + DEFLATE_SLICE_BYTES));
      sizeBytes += chunk.length;
      // The limits were checked against the declared size.
      if (sizeBytes > entry.sizeBytes) throw new FileError('damaged');
      if (chunk.length > 0) await handleChunk(chunk);
    }
  }
}

export async function readEntryChunks(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<Uint8Array[]> {
  if (entry.sizeBytes > MAX_IMPORT_BYTES) throw new FileError('tooLargeDecompressed');
  const chunks: Uint8Array[] = [];
  await streamEntry(entry, reportProgress, (chunk) => void chunks.push(chunk));
  if (chunks.length === 0) throw new FileError('empty');
  return chunks;
}

export async function readEntryText(
  entry: ZipEntry,
  reportProgress: ProgressReporter,
): Promise<string> {
  const decoder = new TextDecoder();
  const chunks = await readEntryChunks(entry, reportProgress);
  return chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
}
