import type { Database } from '../storage/Database';
import type { RunSummary } from '../types/run';
import type { RunAnalysis } from '../types/runAnalysis';

/** Changes whenever a run's kept samples do: by a trim, a kept ride or a replaced recording. */
export function getRecordingKey({ sampleSource, distanceM, movingMs, trim }: RunSummary): string {
  return [sampleSource, distanceM, movingMs, trim?.startMs].join();
}

/** Returns the stored analysis of run, unless its kept samples have changed since. */
export function findAnalysis(database: Database, run: RunSummary): RunAnalysis | null {
  const analysis = database.runAnalyses.get(run.id);
  return analysis?.recordingKey === getRecordingKey(run) ? analysis : null;
}

/** Lists the runs that have no current analysis, or whose found routes have changed since. */
export function listOutdatedRuns(database: Database, runs: readonly RunSummary[]): RunSummary[] {
  const { runAnalyses, foundRoutes } = database;
  const untimedRunIds = new Set(
    foundRoutes
      .getAll()
      .flatMap(({ id, runIds, coveringRunIds }) =>
        [...runIds, ...coveringRunIds].filter(
          (runId) => !(id in (runAnalyses.get(runId)?.attempts ?? {})),
        ),
      ),
  );
  return runs.filter((run) => {
    const analysis = findAnalysis(database, run);
    if (!analysis || untimedRunIds.has(run.id)) return true;
    return analysis.foundRouteId !== null && !foundRoutes.get(analysis.foundRouteId);
  });
}
