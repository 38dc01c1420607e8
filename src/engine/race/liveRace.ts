import type { RaceMetrics, RacePlan } from '../../types/race';
import { interpolateGhostProgressM, interpolateGhostTimeMs } from './ghostTimeline';
import { determineRaceResult } from './raceResult';

export type FinishKind = 'newBest' | 'newRecord' | 'finished';

/** The route's best, or the record when that is the ghost of a distance race. */
export function getBestMs(plan: RacePlan): number | null {
  if (plan.kind === 'route') return plan.bestMs;
  return plan.kind === 'distance' && plan.ghost.kind === 'record' ? plan.ghost.raceMs : null;
}

/** Judges a complete race against the best, whichever ghost was raced. */
export function classifyFinish(raceMs: number, plan: RacePlan): FinishKind {
  const bestMs = getBestMs(plan);
  if (determineRaceResult(raceMs, bestMs) !== 'newBest') return 'finished';
  if (plan.kind === 'route') return 'newBest';
  return bestMs === null ? 'finished' : 'newRecord';
}

/**
 * Converts the gap to a distance, positive when the runner is ahead. Null without a ghost.
 * Unlike ghostProgress, it does not change between fixes.
 */
export function computeGapM(race: RaceMetrics, plan: RacePlan): number | null {
  if (plan.kind === 'anyPath') return race.pathGhost?.gapM ?? null;
  if (plan.ghost === null || race.gapMs === null) return null;
  const { timeline } = plan.ghost;
  const raceMs = interpolateGhostTimeMs(timeline, race.progressM) - race.gapMs;
  return race.progressM - interpolateGhostProgressM(timeline, raceMs);
}
