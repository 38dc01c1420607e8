import type { RunPlan } from '../types/liveRun';
import type { RouteRacePlan } from '../types/race';

/** Returns null unless plan is a race on a saved route. */
export function getRouteRace(plan: RunPlan | undefined): RouteRacePlan | null {
  return plan?.race?.kind === 'route' ? plan.race : null;
}
