import { randomUUID } from 'node:crypto';
import { t } from '../../src/i18n';
import type { ActivitySource } from '../../src/importExport/ActivitySource';
import { describeErrorCode, getErrorCode, withErrorCode } from '../../src/importExport/FileError';
import type { ImportItem } from '../../src/importExport/ImportItem';
import { readImportItems } from '../../src/importExport/readImportItems';
import { visitSources } from '../../src/importExport/visitSources';
import { FakeFileService } from '../fakes/FakeFileService';
import { openDiskFile } from '../sampleFiles/openDiskFile';

const USAGE = 'Usage: npm run --silent inspect-import -- FILE...';

interface ItemInspection {
  kind: ImportItem['kind'];
  name: string | null;
  startedAt: string | null;
  distanceM: number | null;
  movingMs: number | null;
  elevGainM: number | null;
  avgHr: number | null;
  avgCadence: number | null;
  message: string | null;
}

interface ArchiveInspection {
  kind: 'archive';
  runCount: number;
  routeCount: number;
  skippedCount: number;
}

const ignoreProgress = (): Promise<void> => Promise.resolve();

function getMessage(item: ImportItem): string | null {
  if (item.kind === 'rejected') return describeErrorCode(item.errorCode);
  return item.isPartial ? t('importExport.import.groups.partial') : null;
}

function describeItem(item: ImportItem): ItemInspection {
  const run = item.kind === 'run' ? item.run : null;
  const route = item.kind === 'route' ? item.route : null;
  return {
    kind: item.kind,
    name: run?.name ?? route?.name ?? null,
    startedAt: run?.startedAt ?? null,
    distanceM: run?.distanceM ?? route?.lengthM ?? null,
    movingMs: run?.movingMs ?? null,
    elevGainM: run?.elevGainM ?? null,
    avgHr: run?.avgHr ?? null,
    avgCadence: run?.avgCadence ?? null,
    message: getMessage(item),
  };
}

function describeError(error: unknown): ItemInspection {
  return describeItem({ kind: 'rejected', errorCode: getErrorCode(error) });
}

async function inspectSource(source: ActivitySource): Promise<ItemInspection[]> {
  const options = { createId: randomUUID, nowMs: Date.now(), autoPause: true, isForced: false };
  try {
    return (await readImportItems(source, options, ignoreProgress)).map(describeItem);
  } catch (error) {
    return [describeError(error)];
  }
}

/** Of several activities in a file that is no zip, describes the first that would be imported. */
async function inspectFile(path: string): Promise<ItemInspection | ArchiveInspection> {
  const file = await withErrorCode('unreadable', () => openDiskFile(path));
  const items: ItemInspection[] = [];
  const visitor = {
    createTemporaryFile: () => new FakeFileService().createTemporaryFile(),
    visitSource: async (source: ActivitySource) =>
      void items.push(...(await inspectSource(source))),
  };
  if ((await visitSources(file, visitor, ignoreProgress)) === 'file') {
    return items.find(({ kind }) => kind !== 'rejected') ?? items[0];
  }
  const countItems = (kind: ImportItem['kind']): number =>
    items.filter((item) => item.kind === kind).length;
  return {
    kind: 'archive',
    runCount: countItems('run'),
    routeCount: countItems('route'),
    skippedCount: countItems('rejected'),
  };
}

async function printInspections(paths: readonly string[]): Promise<void> {
  if (paths.length === 0) {
    console.error(USAGE);
    process.exitCode = 1;
  }
  for (const path of paths)
    console.log(JSON.stringify(await inspectFile(path).catch(describeError)));
}

void printInspections(process.argv.slice(2));
