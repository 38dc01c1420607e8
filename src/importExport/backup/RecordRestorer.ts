import type { Library } from '../../library/Library';
import type { EncodedRun } from '../../storage/RunRepository';
import { decodeChunk } from '../../storage/sampleChunks';
import type { RouteRecord } from '../../types/route';
import type { Run, RunSummary } from '../../types/run';
import { isFullerRecording } from '../compareRuns';
import { DuplicateIndex } from '../DuplicateIndex';
import { FileError } from '../FileError';
import { ItemWriter } from '../ItemWriter';

function isUneditedImport(run: RunSummary): boolean {
  return (
    run.sampleSource === 'import' && run.routeId === null && run.original === null && run.isCounted
  );
}

/** Whether run has a part or an edit that copies lack, and they have nothing of their own. */
function supersedesCopies(run: RunSummary, copies: readonly RunSummary[]): boolean {
  return (
    (!isUneditedImport(run) || isFullerRecording(run, copies)) &&
    copies.every((copy) => isUneditedImport(copy) && !isFullerRecording(copy, [run]))
  );
}

function decodeRun({ chunks, ...summary }: EncodedRun): Run {
  return { ...summary, samples: chunks.flatMap(decodeChunk) };
}

/** Changes when another recording replaces the run's own. */
export function getRunKey({ id, startedAt, endedAt }: RunSummary): string {
  return `${id} ${startedAt} ${endedAt}`;
}

/**
 * Stores the runs and routes of one backup. A file that was imported before the backup and again
 * after it has two ids, and stays in the library once.
 */
export class RecordRestorer {
  private readonly duplicates: DuplicateIndex;
  private readonly itemWriter: ItemWriter;
  /** The phone's id for each route of the backup that it has under another id. */
  private readonly storedRouteIds = new Map<string | null, string>();

  /** backupKeys has the backup's route ids and run keys. None of those duplicates another. */
  constructor(
    private readonly library: Library,
    private readonly backupKeys: ReadonlySet<string>,
    logError: (error: unknown) => void,
  ) {
    this.duplicates = new DuplicateIndex(library, logError);
    this.itemWriter = new ItemWriter(library, logError);
  }

  /** Resolves to false if the route was already there. */
  async restoreRoute(route: RouteRecord): Promise<boolean> {
    const storedId = this.duplicates.findRouteId(route);
    const hasOwnId = this.library.getContents().routes.some(({ id }) => id === route.id);
    if (!storedId || hasOwnId || this.backupKeys.has(storedId)) {
      return this.library.restoreRoute(route);
    }
    this.storedRouteIds.set(route.id, storedId);
    return false;
  }

  /** Resolves to false if the run was already there. */
  async restoreRun(run: EncodedRun): Promise<boolean> {
    const copies = await this.findCopies(run);
    if (copies.length > 0 && !supersedesCopies(run, copies)) return this.extendCopies(run);
    const routeId = this.storedRouteIds.get(run.routeId) ?? run.routeId;
    const wasStored = await this.library.restoreRun({ ...run, routeId });
    for (const { id } of copies) await this.library.deleteRun(id);
    return wasStored;
  }

  /** Gives the phone's edited copy the recording of run, if that is fuller. */
  private async extendCopies(run: EncodedRun): Promise<boolean> {
    const item = { kind: 'run', run: decodeRun(run), isPartial: false } as const;
    const outcome = await this.itemWriter.writeItem(item, { shouldReplace: true });
    if (outcome.status === 'skipped') throw new FileError(outcome.errorCode);
    return outcome.status === 'imported';
  }

  private async findCopies(run: EncodedRun): Promise<RunSummary[]> {
    const isOnlyOnPhone = (stored: RunSummary): boolean =>
      stored.id !== run.id && !this.backupKeys.has(getRunKey(stored));
    // Decoding is slow, so the start and end alone rule out most runs.
    const candidates = await this.duplicates.findSameRuns({ ...run, samples: [] });
    if (!candidates.some(isOnlyOnPhone)) return [];
    return (await this.duplicates.findSameRuns(decodeRun(run))).filter(isOnlyOnPhone);
  }
}
