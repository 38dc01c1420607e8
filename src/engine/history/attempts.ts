import type { GhostChoice, GhostReference } from '../../types/race';
import type { RouteRecord } from '../../types/route';
import type { Run, RunSummary } from '../../types/run';
import { evaluateAttempt } from '../race/evaluateAttempt';
import { selectAttemptSamples } from './attemptSamples';

interface CompleteAttempt extends RunSummary {
  raceMs: number;
}

function isCompleteAttempt(run: RunSummary): run is CompleteAttempt {
  return run.raceMs !== null;
}

/** A ranked attempt competes for its route's best. */
export function isRankedAttempt(run: RunSummary): run is CompleteAttempt {
  return run.isCounted && isCompleteAttempt(run);
}

export function listAttempts(runs: readonly RunSummary[], routeId: string): RunSummary[] {
  return runs.filter((run) => run.routeId === routeId);
}

/** Expects attempts newest first. A tie keeps the older attempt. */
export function findBestAttempt(attempts: readonly RunSummary[]): CompleteAttempt | undefined {
  let best: CompleteAttempt | undefined;
  for (const attempt of attempts.filter(isRankedAttempt)) {
    if (!best || attempt.raceMs <= best.raceMs) best = attempt;
  }
  return best;
}

/**
 * Returns the best that a saved race is compared with. That is its previousBestMs, until that time
 * is deleted, trimmed or not counted. Then it is the best of the earlier attempts that remain.
 */
export function findPreviousBestMs(race: RunSummary, runs: readonly RunSummary[]): number | null {
  const { id, routeId, startedAt, previousBestMs } = race;
  if (routeId === null || previousBestMs === null) return previousBestMs;
  const rivals = listAttempts(runs, routeId).filter((run) => run.id !== id && run.isCounted);
  if (rivals.some(({ raceMs }) => raceMs === previousBestMs)) return previousBestMs;
  return findBestAttempt(rivals.filter((run) => run.startedAt < startedAt))?.raceMs ?? null;
}

function findGhostAttempt(
  attempts: readonly RunSummary[],
  choice: Exclude<GhostChoice, { kind: 'target' }>,
): CompleteAttempt | undefined {
  switch (choice.kind) {
    case 'best':
      return findBestAttempt(attempts);
    case 'last':
      return attempts.find(isRankedAttempt);
    case 'attempt':
      return attempts.filter(isCompleteAttempt).find(({ id }) => id === choice.runId);
  }
}

/** Expects attempts newest first. Returns null when choice needs an attempt and none fits. */
export function selectGhost(
  attempts: readonly RunSummary[],
  choice: GhostChoice,
): GhostReference | null {
  if (choice.kind === 'target') return { kind: 'target', runId: null, raceMs: choice.targetMs };
  const attempt = findGhostAttempt(attempts, choice);
  return attempt ? { kind: choice.kind, runId: attempt.id, raceMs: attempt.raceMs } : null;
}

/** Returns the fields that make a route's source run its first attempt. */
export function createSourceAttempt(run: Run, route: RouteRecord): Partial<RunSummary> {
  const attempt = evaluateAttempt(route, selectAttemptSamples(run));
  return { routeId: route.id, attemptRange: run.attemptRange, ...attempt };
}
