import type { Route, RouteRecord } from '../../types/route';
import type { RunSummary } from '../../types/run';
import { findBestAttempt } from './attempts';

export interface History {
  /** Newest first. */
  runs: readonly RunSummary[];
  /** Newest first. */
  routes: readonly Route[];
  lifetimeM: number;
}

function compareNewestFirst(leftTimestamp: string, rightTimestamp: string): number {
  if (leftTimestamp === rightTimestamp) return 0;
  return leftTimestamp > rightTimestamp ? -1 : 1;
}

/**
 * Derives bests, attempt counts and lifetime distance, and unlinks the runs of deleted routes.
 * None of these is stored, so an interrupted write cannot make them disagree with the runs.
 */
export function deriveHistory(
  summaries: readonly RunSummary[],
  routeRecords: readonly RouteRecord[],
): History {
  const attemptsByRouteId = new Map(routeRecords.map(({ id }): [string, RunSummary[]] => [id, []]));
  const runs = summaries
    .map((run) =>
      run.routeId === null || attemptsByRouteId.has(run.routeId) ? run : { ...run, routeId: null },
    )
    .sort((left, right) => compareNewestFirst(left.startedAt, right.startedAt));
  for (const run of runs) {
    if (run.routeId !== null) attemptsByRouteId.get(run.routeId)?.push(run);
  }

  const routes = routeRecords
    .map((record): Route => {
      const attempts = attemptsByRouteId.get(record.id) ?? [];
      const best = findBestAttempt(attempts);
      return {
        ...record,
        bestRunId: best?.id ?? null,
        bestMs: best?.raceMs ?? null,
        attemptCount: attempts.length,
      };
    })
    .sort((left, right) => compareNewestFirst(left.createdAt, right.createdAt));

  return { runs, routes, lifetimeM: runs.reduce((totalM, run) => totalM + run.distanceM, 0) };
}
