import { isMostlyRoute } from '../engine/foundRoutes/samePath';
import {
  findEffortsMs,
  listNewRecords,
  selectRecords,
  type DistanceRecord,
  type NewRecord,
} from '../engine/records/records';
import { selectKeptSamples } from '../engine/samples/keptSamples';
import type { Run, RunSummary } from '../types/run';
import type { FoundRoute, RunAnalysis } from '../types/runAnalysis';
import type { Sample } from '../types/sample';
import { FoundRouteIndex } from './FoundRouteIndex';
import type { LibraryContext } from './LibraryContext';
import { readSamplesOnFoot } from './readSamplesOnFoot';
import { findAnalysis, getRecordingKey, listOutdatedRuns } from './runAnalyses';
import { timeAttempt } from './timeAttempt';
import { withLoggedError } from './withLoggedError';

/** The analyses of this many runs are stored together, and a restart repeats at most these. */
const BATCH_RUN_COUNT = 20;

interface AnalysisTask {
  isCancelled: () => boolean;
  /** Called before each batch, with a value from 0 to 1. A single run is too quick to report. */
  onProgress: (progress: number) => void;
}

export interface AnalysisOperations {
  /**
   * Searches each new or changed run for records and repeated paths, in short time slices. An
   * unreadable run is skipped until the next launch. Calls must not overlap. Resolves to false
   * when no run needed a search.
   */
  analyzeRuns: (task: AnalysisTask) => Promise<boolean>;
  /** Returns the records of the runs that are analysed so far, shortest distance first. */
  getDistanceRecords: () => DistanceRecord[];
  /** Returns the records that run sets against the other runs that are analysed so far. */
  findNewRecords: (run: Run) => Promise<NewRecord[]>;
}

export function createAnalysisOperations(context: LibraryContext): AnalysisOperations {
  const { database, logError, getContents, yieldToEventLoop } = context;
  const { runAnalyses, foundRoutes } = database;
  const foundRouteIndex = new FoundRouteIndex(context);
  const unreadableRunIds = new Set<string>();

  /** Times the run on the route of its path, and on each other route that is most of the run. */
  async function timeAttempts(
    run: RunSummary,
    samples: readonly Sample[],
    pathRoute: FoundRoute | null,
  ): Promise<RunAnalysis['attempts']> {
    const storedAttempts = findAnalysis(database, run)?.attempts ?? {};
    const attempts: RunAnalysis['attempts'] = {};
    for (const route of foundRoutes.getAll()) {
      const isListed = route.runIds.includes(run.id) || route.coveringRunIds.includes(run.id);
      if (route.id in storedAttempts) {
        attempts[route.id] = storedAttempts[route.id];
      } else if (isListed || route.id === pathRoute?.id || isMostlyRoute(run, route)) {
        attempts[route.id] = await timeAttempt(route, samples, yieldToEventLoop);
      }
    }
    return attempts;
  }

  async function analyzeRun(run: RunSummary): Promise<RunAnalysis | null> {
    const samples = await withLoggedError(
      readSamplesOnFoot(database, run.id, yieldToEventLoop),
      logError,
    );
    if (!samples) return null;
    const effortsMs = await findEffortsMs(samples, yieldToEventLoop);
    const route = await foundRouteIndex.resolveRoute(run);
    return {
      id: run.id,
      recordingKey: getRecordingKey(run),
      effortsMs,
      foundRouteId: route?.id ?? null,
      attempts: await timeAttempts(run, samples, route),
    };
  }

  async function analyzeBatch(runs: readonly RunSummary[], task: AnalysisTask): Promise<void> {
    const analyses: RunAnalysis[] = [];
    for (const run of runs) {
      if (task.isCancelled()) break;
      const analysis = await analyzeRun(run);
      if (analysis) analyses.push(analysis);
      else unreadableRunIds.add(run.id);
    }
    await runAnalyses.putAll(analyses);
  }

  async function analyzePendingRuns(task: AnalysisTask): Promise<boolean> {
    await foundRouteIndex.removeOutdatedRoutes();
    for (let doneCount = 0; !task.isCancelled(); doneCount += BATCH_RUN_COUNT) {
      await yieldToEventLoop();
      const pendingRuns = listOutdatedRuns(database, getContents().runs).filter(
        ({ id }) => !unreadableRunIds.has(id),
      );
      if (pendingRuns.length === 0) return doneCount > 0;
      if (pendingRuns.length > 1) task.onProgress(doneCount / (doneCount + pendingRuns.length));
      await analyzeBatch(pendingRuns.slice(0, BATCH_RUN_COUNT), task);
    }
    return true;
  }

  function selectAnalyzedRecords(runs: readonly RunSummary[]): DistanceRecord[] {
    return selectRecords(runs, (run) => findAnalysis(database, run)?.effortsMs ?? []);
  }

  return {
    analyzeRuns: async (task) => {
      const runIds = runAnalyses.getAll().map(({ id }) => id);
      await runAnalyses.remove(runIds.filter((runId) => database.runs.isDeleted(runId)));
      const hasSearched = await analyzePendingRuns(task);
      // The new runs can have outdated a found route.
      if (hasSearched) await analyzePendingRuns(task);
      return hasSearched;
    },
    getDistanceRecords: () => selectAnalyzedRecords(getContents().runs),
    findNewRecords: async (run) => {
      const samples = selectKeptSamples({ ...run, areRidesKept: false });
      const effortsMs = await findEffortsMs(samples, yieldToEventLoop);
      const otherRuns = getContents().runs.filter(({ id }) => id !== run.id);
      return listNewRecords(
        selectRecords([run], () => effortsMs),
        selectAnalyzedRecords(otherRuns),
      );
    },
  };
}
