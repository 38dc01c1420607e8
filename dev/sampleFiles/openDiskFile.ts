import { open, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { PickedFile } from '../../src/services/files/FileService';

async function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  const handle = await open(path);
  try {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Presents a file on this computer as a picked one, without loading it. */
export async function openDiskFile(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    sizeBytes: size,
    readBytes: (offset, length) => readRange(path, offset, length),
    deleteCopy: () => undefined,
  };
}
