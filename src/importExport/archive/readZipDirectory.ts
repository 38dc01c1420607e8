import type { ReadableFile } from '../../services/files/FileService';
import { FileError, withErrorCode } from '../FileError';
import { MAX_ENTRY_COUNT, MAX_ZIP_DIRECTORY_BYTES } from '../limits';
import { readView } from '../readChunks';

/** Each record's signature, fixed size and field offsets, from PKWARE's APPNOTE.TXT. */
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20, endRecordOffset: 8 };
const ZIP64_END_RECORD = { size: 56, entryCount: 32, directorySize: 40, directoryOffset: 48 };
const ENTRY_RECORD = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const EXTRA_FIELD = { zip64Id: 1, size: 4, dataLength: 2 };

const MAX_COMMENT_BYTES = 0xffff;
/** In a 32-bit field, it means that the value is in the Zip64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const UINT64_BYTES = 8;
const ENCRYPTED_FLAG = 1;
const ENTRIES_PER_YIELD = 1000;

export interface ZipEntry {
  zip: ReadableFile;
  path: string;
  sizeBytes: number;
  compressedBytes: number;
  /** Where the entry's local header starts in the zip. */
  headerOffset: number;
  compressionMethod: number;
  isEncrypted: boolean;
}

interface ByteRange {
  offset: number;
  length: number;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateZip64Directory(zip: ReadableFile, recordOffset: number): Promise<ByteRange> {
  const record = await readView(zip, recordOffset, ZIP64_END_RECORD.size);
  if (getUint64(record, ZIP64_END_RECORD.entryCount) > MAX_ENTRY_COUNT) {
    throw new FileError('tooManyEntries');
  }
  return {
    offset: getUint64(record, ZIP64_END_RECORD.directoryOffset),
    length: getUint64(record, ZIP64_END_RECORD.directorySize),
  };
}

async function locateDirectory(zip: ReadableFile): Promise<ByteRange> {
  const tailBytes = ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTES;
  const tail = await readView(zip, Math.max(0, zip.sizeBytes - tailBytes), tailBytes);
  let start = tail.byteLength - END_RECORD.size;
  while (start >= 0 && tail.getUint32(start, true) !== END_RECORD.signature) start -= 1;
  if (start < 0) throw new FileError('truncated');

  const locatorStart = start - ZIP64_LOCATOR.size;
  if (locatorStart >= 0 && tail.getUint32(locatorStart, true) === ZIP64_LOCATOR.signature) {
    return locateZip64Directory(zip, getUint64(tail, locatorStart + ZIP64_LOCATOR.endRecordOffset));
  }
  return {
    offset: tail.getUint32(start + END_RECORD.directoryOffset, true),
    length: tail.getUint32(start + END_RECORD.directorySize, true),
  };
}

function findZip64Values(directory: DataView, extraStart: number): number {
  let start = extraStart;
  while (directory.getUint16(start, true) !== EXTRA_FIELD.zip64Id) {
    start += EXTRA_FIELD.size + directory.getUint16(start + EXTRA_FIELD.dataLength, true);
  }
  return start + EXTRA_FIELD.size;
}

function parseEntry(
  zip: ReadableFile,
  directory: DataView,
  start: number,
): { entry: ZipEntry; end: number } {
  const getUint16 = (field: number): number => directory.getUint16(start + field, true);
  const nameStart = start + ENTRY_RECORD.size;
  const nameLength = getUint16(ENTRY_RECORD.nameLength);
  const extraStart = nameStart + nameLength;
  const name = new Uint8Array(directory.buffer, directory.byteOffset + nameStart, nameLength);

  // The Zip64 extra field holds only the values that overflowed, in this order.
  let overflowCount = 0;
  const [sizeBytes, compressedBytes, headerOffset] = [
    ENTRY_RECORD.uncompressedSize,
    ENTRY_RECORD.compressedSize,
    ENTRY_RECORD.headerOffset,
  ].map((field) => {
    const value = directory.getUint32(start + field, true);
    if (value !== ZIP64_MARKER) return value;
    const valueStart = findZip64Values(directory, extraStart) + overflowCount * UINT64_BYTES;
    overflowCount += 1;
    return getUint64(directory, valueStart);
  });

  return {
    entry: {
      zip,
      path: new TextDecoder().decode(name).replaceAll('\\', '/'),
      sizeBytes,
      compressedBytes,
      headerOffset,
      compressionMethod: getUint16(ENTRY_RECORD.method),
      isEncrypted: (getUint16(ENTRY_RECORD.flags) & ENCRYPTED_FLAG) !== 0,
    },
    end: extraStart + getUint16(ENTRY_RECORD.extraLength) + getUint16(ENTRY_RECORD.commentLength),
  };
}

/**
 * Lists the entries of zip from its central directory, and reads none of their data. The zip
 * libraries that can do so need DecompressionStream, Blob streams or Node, which Hermes lacks.
 */
export function readZipDirectory(
  zip: ReadableFile,
  yieldControl: () => Promise<void>,
): Promise<ZipEntry[]> {
  return withErrorCode('damaged', async () => {
    const { offset, length } = await locateDirectory(zip);
    if (length > MAX_ZIP_DIRECTORY_BYTES) throw new FileError('tooManyEntries');
    const directory = await readView(zip, offset, length);
    const entries: ZipEntry[] = [];
    for (let start = 0; start < length;) {
      if (directory.getUint32(start, true) !== ENTRY_RECORD.signature) {
        throw new FileError('damaged');
      }
      const { entry, end } = parseEntry(zip, directory, start);
      if (entries.push(entry) % ENTRIES_PER_YIELD === 0) await yieldControl();
      start = end;
    }
    return entries;
  });
}
