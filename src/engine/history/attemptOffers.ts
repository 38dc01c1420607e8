import type { RunSummary } from '../../types/run';

/** A run without a route that completes a saved route. */
export interface AttemptOffer {
  runId: string;
  routeId: string;
  raceMs: number;
  courseProgress: number;
}

/**
 * Returns the fields that make a run an attempt of the offered route. The run did not race on that
 * route, so any result and ghost left from a deleted route are cleared.
 */
export function createCountedAttempt(offer: AttemptOffer): Partial<RunSummary> {
  return {
    routeId: offer.routeId,
    raceMs: offer.raceMs,
    courseProgress: offer.courseProgress,
    result: null,
    incompleteReason: null,
    previousBestMs: null,
    ghostKind: null,
    ghostRunId: null,
    ghostMs: null,
  };
}
