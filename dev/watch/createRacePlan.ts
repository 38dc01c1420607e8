import type { PayloadToWatch } from '../../src/sync/messages';
import type { RouteRacePlan } from '../../src/types/race';

/** Completes a synced route with placeholders for the stored fields that no race reads. */
export function createRacePlan(
  { route, ghost }: PayloadToWatch<'routeUpsert'>,
  bestMs: number | null,
): RouteRacePlan {
  const points = route.points.map((point) => ({ ...point, altM: null, t: 0, accuracyM: 0 }));
  const record = { ...route, points, sourceRunId: null, createdAt: '', updatedAt: '' };
  return { kind: 'route', route: record, ghost, bestMs };
}
