import type { GhostChoice, GhostReference } from '../../types/race';
import type { RouteRecord } from '../../types/route';
import type { Run, RunSummary } from '../../types/run';
import { computeSourceRaceMs } from '../race/sourceRaceTime';

interface CompleteAttempt extends RunSummary {
  raceMs: number;
}

export function isCompleteAttempt(run: RunSummary): run is CompleteAttempt {
  return run.raceMs !== null;
}

export function listAttempts(runs: readonly RunSummary[], routeId: string): RunSummary[] {
  return runs.filter((run) => run.routeId === routeId);
}

/** Expects attempts newest first. A tie keeps the older attempt. */
export function findBestAttempt(attempts: readonly RunSummary[]): CompleteAttempt | undefined {
  let best: CompleteAttempt | undefined;
  for (const attempt of attempts.filter(isCompleteAttempt)) {
    if (!best || attempt.raceMs <= best.raceMs) best = attempt;
  }
  return best;
}

/** Expects attempts newest first. Returns null when choice needs an attempt and none is complete. */
export function selectGhost(
  attempts: readonly RunSummary[],
  choice: GhostChoice,
): GhostReference | null {
  if (choice.kind === 'target') return { kind: 'target', runId: null, raceMs: choice.targetMs };
  const attempt =
    choice.kind === 'best' ? findBestAttempt(attempts) : attempts.find(isCompleteAttempt);
  return attempt ? { kind: choice.kind, runId: attempt.id, raceMs: attempt.raceMs } : null;
}

/** Returns the fields that make a route's source run its first attempt. */
export function createSourceAttempt(run: Run, route: RouteRecord): Partial<RunSummary> {
  return { routeId: route.id, raceMs: computeSourceRaceMs(run, route), courseProgress: 1 };
}
