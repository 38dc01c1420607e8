import type { RunSummary } from '../../types/run';

const MIN_SOURCE_RUN_DISTANCE_M = 1000;

/** An ANY PATH or distance race follows no route, so it qualifies as a free run does. */
export function canMakeRoute(run: RunSummary): boolean {
  const hasFreePath = run.mode === 'free' || run.anyPathRace !== null || run.distanceRace !== null;
  const isLongEnough = run.distanceM >= MIN_SOURCE_RUN_DISTANCE_M;
  return hasFreePath && isLongEnough && run.routeId === null && !run.isIndoor;
}

export function canTrim(run: RunSummary): boolean {
  return !run.isIndoor && (run.distanceM > 0 || run.trim !== null);
}
