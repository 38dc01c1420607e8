import { createGhostTrack } from '../engine/anyPath/ghostTrack';
import { appendStep, type RunnerStep } from '../engine/anyPath/runnerSteps';
import { forEachInSlices } from '../engine/forEachInSlices';
import { isMostlyRoute, isSamePath } from '../engine/foundRoutes/samePath';
import { MIN_REPEAT_COUNT, selectRoute, type PathRun } from '../engine/foundRoutes/selectRoute';
import type { RunSummary } from '../types/run';
import type { FoundRoute } from '../types/runAnalysis';
import type { LibraryDependencies } from './LibraryContext';
import { readSamplesOnFoot } from './readSamplesOnFoot';
import { getRecordingKey } from './runAnalyses';
import { withLoggedError } from './withLoggedError';

const MIN_RUN_DISTANCE_M = 500;
/** Each of these runs is compared with each other one, so the time grows with its square. */
const MAX_COMPARED_RUN_COUNT = 15;
/** A route is selected again once its path has this many times the runs that it had. */
const RESELECTION_GROWTH = 1.25;

function selectEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((index * items.length) / count)],
  );
}

/** Keeps one stored FoundRoute for each path that was run MIN_REPEAT_COUNT times. */
export class FoundRouteIndex {
  constructor(private readonly dependencies: LibraryDependencies) {}

  /** Returns the found route of run's path, and creates it when the path has enough runs. */
  async resolveRoute(run: RunSummary): Promise<FoundRoute | null> {
    if (run.distanceM < MIN_RUN_DISTANCE_M) return null;
    const routes = this.dependencies.database.foundRoutes.getAll();
    return (
      routes.find(({ runIds }) => runIds.includes(run.id)) ??
      routes.find(({ source }) => isSamePath(run.outline, source.outline)) ??
      this.createRoute(await this.findUnassignedRepeats(run))
    );
  }

  /** Removes each route whose source has changed, or that too few of its runs were compared for. */
  async removeOutdatedRoutes(): Promise<void> {
    const { runs, runAnalyses, foundRoutes } = this.dependencies.database;
    const runCounts = new Map<string | null, number>();
    for (const { foundRouteId } of runAnalyses.getAll()) {
      runCounts.set(foundRouteId, (runCounts.get(foundRouteId) ?? 0) + 1);
    }
    const outdatedRoutes = foundRoutes.getAll().filter(({ id, source, runIds }) => {
      const sourceRun = runs.findRecord(source.runId);
      if (!sourceRun || getRecordingKey(sourceRun) !== source.recordingKey) return true;
      return (runCounts.get(id) ?? 0) >= RESELECTION_GROWTH * runIds.length;
    });
    await foundRoutes.remove(outdatedRoutes.map(({ id }) => id));
  }

  /** Returns the runs of run's path that belong to no found route. */
  private async findUnassignedRepeats(run: RunSummary): Promise<RunSummary[]> {
    const { runs, runAnalyses, foundRoutes } = this.dependencies.database;
    const listedRunIds = new Set(foundRoutes.getAll().flatMap(({ runIds }) => runIds));
    const repeats: RunSummary[] = [];
    await forEachInSlices(
      runs.getRecords(),
      (other) => {
        if (other.distanceM < MIN_RUN_DISTANCE_M || listedRunIds.has(other.id)) return;
        const routeId = runAnalyses.get(other.id)?.foundRouteId;
        if (routeId && foundRoutes.get(routeId)) return;
        if (isSamePath(run.outline, other.outline)) repeats.push(other);
      },
      this.dependencies.yieldToEventLoop,
    );
    return repeats;
  }

  /** An unreadable run is left out. */
  private async readPathRuns(runs: readonly RunSummary[]): Promise<PathRun[]> {
    const { database, logError, yieldToEventLoop } = this.dependencies;
    const pathRuns: PathRun[] = [];
    for (const run of runs) {
      const samples = await withLoggedError(
        readSamplesOnFoot(database, run.id, yieldToEventLoop),
        logError,
      );
      const steps: RunnerStep[] = [];
      await forEachInSlices(samples ?? [], (sample) => appendStep(steps, sample), yieldToEventLoop);
      const track = createGhostTrack(run, steps);
      if (track) pathRuns.push({ run, track, steps });
    }
    return pathRuns;
  }

  private async createRoute(repeats: readonly RunSummary[]): Promise<FoundRoute | null> {
    if (repeats.length < MIN_REPEAT_COUNT) return null;
    const { database, createId, yieldToEventLoop } = this.dependencies;
    const pathRuns = await this.readPathRuns(selectEvenly(repeats, MAX_COMPARED_RUN_COUNT));
    const selection = await selectRoute(pathRuns, yieldToEventLoop);
    if (!selection) return null;
    const { sourceRun, geometry } = selection;
    // The source is a typical run of the path, so it resembles runs that the first one did not.
    const runs = [...repeats, ...(await this.findUnassignedRepeats(sourceRun))];
    const coveringRunIds: string[] = [];
    await forEachInSlices(
      database.runs.getRecords(),
      (run) => isMostlyRoute(run, geometry) && coveringRunIds.push(run.id),
      yieldToEventLoop,
    );
    const route = {
      id: createId(),
      ...geometry,
      source: {
        runId: sourceRun.id,
        recordingKey: getRecordingKey(sourceRun),
        outline: sourceRun.outline,
      },
      runIds: [...new Set(runs.map(({ id }) => id))],
      coveringRunIds,
    };
    await database.foundRoutes.put(route);
    return route;
  }
}
