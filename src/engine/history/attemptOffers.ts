import type { RouteRaceFields, RunSummary } from '../../types/run';
import { pickRouteRaceFields } from './runFigures';

export const NO_ROUTE_RACE: RouteRaceFields = {
  attemptRange: null,
  courseProgress: null,
  raceMs: null,
  result: null,
  incompleteReason: null,
  previousBestMs: null,
  ghostKind: null,
  ghostRunId: null,
  ghostMs: null,
};

/** A run without a route that completes a saved route. */
export interface AttemptOffer {
  runId: string;
  routeId: string;
  raceMs: number;
  courseProgress: number;
}

/**
 * Returns the fields that make run an attempt of the offered route. It did not race on that route,
 * so any result and ghost left from a deleted route move to unlinkedRace.
 */
export function createCountedAttempt(offer: AttemptOffer, run: RunSummary): Partial<RunSummary> {
  const { routeId, raceMs, courseProgress } = offer;
  const unlinkedRace =
    run.unlinkedRace ?? (run.courseProgress === null ? null : pickRouteRaceFields(run));
  return { ...NO_ROUTE_RACE, routeId, raceMs, courseProgress, unlinkedRace };
}

/** Returns the fields that undo createCountedAttempt. */
export function removeCountedAttempt({ unlinkedRace }: RunSummary): Partial<RunSummary> {
  return { ...(unlinkedRace ?? NO_ROUTE_RACE), routeId: null, unlinkedRace: null };
}
