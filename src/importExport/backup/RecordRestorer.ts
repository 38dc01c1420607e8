import type { Library } from '../../library/Library';
import type { EncodedRun } from '../../storage/RunRepository';
import { decodeChunk } from '../../storage/sampleChunks';
import type { RouteRecord } from '../../types/route';
import type { RunSummary } from '../../types/run';
import { isFullerRecording } from '../compareRuns';
import { DuplicateIndex } from '../DuplicateIndex';

function isUneditedImport(run: RunSummary): boolean {
  return (
    run.sampleSource === 'import' && run.routeId === null && run.original === null && run.isCounted
  );
}

/** Whether run has a part or an edit that the phone's copies of the same activity lack. */
function addsToCopies(run: RunSummary, copies: readonly RunSummary[]): boolean {
  if (isFullerRecording(run, copies)) return true;
  return (
    !isUneditedImport(run) &&
    copies.every((copy) => isUneditedImport(copy) && !isFullerRecording(copy, [run]))
  );
}

/**
 * Stores the runs and routes of one backup. A file that was imported before the backup and again
 * after it has two ids, and stays in the library once.
 */
export class RecordRestorer {
  private readonly duplicates: DuplicateIndex;
  /** The phone's id for each route of the backup that it has under another id. */
  private readonly storedRouteIds = new Map<string | null, string>();

  /** backupIds has the id of every record in the backup. None is a duplicate of another. */
  constructor(
    private readonly library: Library,
    private readonly backupIds: ReadonlySet<string>,
    logError: (error: unknown) => void,
  ) {
    this.duplicates = new DuplicateIndex(library, logError);
  }

  /** Resolves to false if the route was already there. */
  async restoreRoute(route: RouteRecord): Promise<boolean> {
    const storedId = this.duplicates.findRouteId(route);
    const hasOwnId = this.library.getContents().routes.some(({ id }) => id === route.id);
    if (!storedId || hasOwnId || this.backupIds.has(storedId))
      return this.library.restoreRoute(route);
    this.storedRouteIds.set(route.id, storedId);
    return false;
  }

  /** Resolves to false if the run was already there. */
  async restoreRun(run: EncodedRun): Promise<boolean> {
    const copies = await this.findCopies(run);
    if (copies.length > 0 && !addsToCopies(run, copies)) return false;
    const routeId = this.storedRouteIds.get(run.routeId) ?? run.routeId;
    const wasStored = await this.library.restoreRun({ ...run, routeId });
    for (const { id } of copies.filter(isUneditedImport)) await this.library.deleteRun(id);
    return wasStored;
  }

  private async findCopies(run: EncodedRun): Promise<RunSummary[]> {
    const isOnlyOnPhone = ({ id }: RunSummary): boolean => !this.backupIds.has(id);
    // Decoding is slow, so the start and end alone rule out most runs.
    const candidates = await this.duplicates.findSameRuns({ ...run, samples: [] });
    if (!candidates.some(isOnlyOnPhone)) return [];
    const samples = run.chunks.flatMap(decodeChunk);
    return (await this.duplicates.findSameRuns({ ...run, samples })).filter(isOnlyOnPhone);
  }
}
