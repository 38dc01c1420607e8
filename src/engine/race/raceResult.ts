import type { RaceResult } from '../../types/race';

/** raceMs is null for an incomplete race, and bestMs on a route with no best. A tie is slower. */
export function determineRaceResult(raceMs: number | null, bestMs: number | null): RaceResult {
  if (raceMs === null) return 'incomplete';
  return bestMs === null || raceMs < bestMs ? 'newBest' : 'slower';
}
