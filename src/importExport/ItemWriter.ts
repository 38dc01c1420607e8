import { recomputeFigures } from '../engine/history/runFigures';
import type { Library } from '../library/Library';
import type { RouteRecord } from '../types/route';
import type { Run, RunSummary } from '../types/run';
import { isFullerRecording } from './compareRuns';
import { DuplicateIndex } from './DuplicateIndex';
import { createPreview, type ImportItem } from './ImportItem';
import type { ImportOutcome } from './ImportResult';

/** Gives stored the samples of fuller. It keeps its id, mode, route and health status. */
function replaceRecording(stored: RunSummary, fuller: Run): Run {
  return {
    ...stored,
    name: stored.name ?? fuller.name,
    startedAt: fuller.startedAt,
    endedAt: fuller.endedAt,
    samples: fuller.samples,
    sampleSource: fuller.sampleSource,
    altitudeDatum: fuller.altitudeDatum,
    isIndoor: fuller.isIndoor,
    areRidesKept: fuller.areRidesKept,
    original: null,
  };
}

/** Stores the items that library did not have when the writer was created. */
export class ItemWriter {
  private readonly duplicates: DuplicateIndex;

  constructor(
    private readonly library: Library,
    private readonly logError: (error: unknown) => void,
  ) {
    this.duplicates = new DuplicateIndex(library, logError);
  }

  /** With shouldReplace, a fuller recording replaces the stored ones instead of being offered. */
  async writeItem(item: ImportItem, { shouldReplace = false } = {}): Promise<ImportOutcome> {
    try {
      switch (item.kind) {
        case 'run':
          return await this.writeRun(item.run, item.isPartial, shouldReplace);
        case 'route':
          return await this.writeRoute(item.route, item.isPartial);
        case 'rejected':
          return { ...item, status: 'skipped' };
      }
    } catch (error) {
      this.logError(error);
      await this.library.cleanStorage();
      return { status: 'skipped', errorCode: 'storageFull' };
    }
  }

  private async writeRun(
    run: Run,
    isPartial: boolean,
    shouldReplace: boolean,
  ): Promise<ImportOutcome> {
    const storedRuns = await this.duplicates.findSameRuns(run);
    if (storedRuns.length === 0) {
      await this.library.importRun(run);
      this.duplicates.addRun(run);
      return { status: 'imported', id: run.id, isPartial };
    }
    // An attempt comes first, so that it is the one that a replacement keeps.
    storedRuns.sort(
      (left, right) => Number(left.routeId === null) - Number(right.routeId === null),
    );
    const storedIds = storedRuns.map(({ id }) => id);
    if (!isFullerRecording(run, storedRuns)) return { status: 'duplicate', id: storedIds[0] };
    if (!shouldReplace) return { status: 'fuller', storedIds, preview: createPreview(run) };
    await this.replaceRuns(storedRuns, run);
    return { status: 'imported', id: storedIds[0], isPartial };
  }

  /** The first stored run takes the recording. The others were further parts of it. */
  private async replaceRuns(
    [stored, ...otherParts]: readonly RunSummary[],
    run: Run,
  ): Promise<void> {
    const { library } = this;
    const route = library.getContents().routes.find(({ id }) => id === stored.routeId);
    await library.replaceRun(recomputeFigures(replaceRecording(stored, run), route));
    for (const { id } of otherParts) await library.deleteRun(id);
  }

  private async writeRoute(route: RouteRecord, isPartial: boolean): Promise<ImportOutcome> {
    const storedId = this.duplicates.findRouteId(route);
    if (storedId) return { status: 'duplicate', id: storedId };
    // createRoute is for recordings: it would simplify the points again, and require ten.
    await this.library.restoreRoute(route);
    this.duplicates.addRoute(route);
    return { status: 'imported', id: route.id, isPartial };
  }
}
