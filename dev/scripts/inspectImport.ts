import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { basename } from 'node:path';
import type { ImportItem } from '../../src/importExport/convertTrack';
import { describeErrorCode, getErrorCode, withErrorCode } from '../../src/importExport/FileError';
import { readImportItems } from '../../src/importExport/readImportItems';
import type { PickedFile } from '../../src/services/files/FileService';

const USAGE = 'Usage: npm run --silent inspect-import -- FILE...';

interface Inspection {
  kind: ImportItem['kind'];
  name: string | null;
  startedAt: string | null;
  distanceM: number | null;
  movingMs: number | null;
  avgHr: number | null;
  avgCadence: number | null;
  message: string | null;
}

async function openFile(path: string): Promise<PickedFile> {
  const blob = await openAsBlob(path);
  return {
    name: basename(path),
    sizeBytes: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    deleteCopy: () => undefined,
  };
}

/** Of several activities in one file, returns the first that would be imported. */
async function readMainItem(path: string): Promise<ImportItem> {
  try {
    const file = await withErrorCode('unreadable', () => openFile(path));
    const options = { createId: randomUUID, nowMs: Date.now(), autoPause: true };
    const items = await readImportItems(file, options, () => Promise.resolve());
    return items.find(({ kind }) => kind !== 'rejected') ?? items[0];
  } catch (error) {
    return { kind: 'rejected', errorCode: getErrorCode(error) };
  }
}

function describeItem(item: ImportItem): Inspection {
  const run = item.kind === 'run' ? item.run : null;
  const route = item.kind === 'route' ? item.route : null;
  return {
    kind: item.kind,
    name: run?.name ?? route?.name ?? null,
    startedAt: run?.startedAt ?? null,
    distanceM: run?.distanceM ?? route?.lengthM ?? null,
    movingMs: run?.movingMs ?? null,
    avgHr: run?.avgHr ?? null,
    avgCadence: run?.avgCadence ?? null,
    message: item.kind === 'rejected' ? describeErrorCode(item.errorCode) : null,
  };
}

async function printInspections(paths: readonly string[]): Promise<void> {
  if (paths.length === 0) {
    console.error(USAGE);
    process.exitCode = 1;
  }
  for (const path of paths) console.log(JSON.stringify(describeItem(await readMainItem(path))));
}

void printInspections(process.argv.slice(2));
