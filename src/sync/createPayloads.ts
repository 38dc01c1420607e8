import type { z } from 'zod';
import type { RunPlan } from '../types/liveRun';
import type { Profile } from '../types/profile';
import type { Ghost } from '../types/race';
import type { RouteRecord } from '../types/route';
import type { RunSummary } from '../types/run';
import type { PayloadToWatch } from './messages';
import { type ghostPayloadSchema, recentRunPayloadSchema } from './payloads';

/** The watch shows a ghost of a kind that it does not know as a target time. */
function createGhostPayload(ghost: Ghost): z.infer<typeof ghostPayloadSchema> {
  const { kind, runId, raceMs, timeline } = ghost;
  return { kind: kind === 'best' || kind === 'last' ? kind : 'target', runId, raceMs, timeline };
}

export function createProfilePayload(
  { units, autoPause, equippedItemId, dataDeletedAt }: Profile,
  syncedSince: string,
): PayloadToWatch<'profileUpsert'> {
  return { units, autoPause, equippedItemId, dataDeletedAt, syncedSince };
}

export function createRoutePayload(
  { id, name, points, lengthM }: RouteRecord,
  ghost: Ghost | null,
): PayloadToWatch<'routeUpsert'> {
  return {
    route: { id, name, points: points.map(({ lat, lon }) => ({ lat, lon })), lengthM },
    ghost: ghost && createGhostPayload(ghost),
  };
}

export function createRecentRunPayload(run: RunSummary): PayloadToWatch<'runUpsert'> {
  return recentRunPayloadSchema.parse(run satisfies PayloadToWatch<'runUpsert'>);
}

/** The watch times only a route race. It records any other race as a free run. */
export function createLiveStartPayload({ autoPause, race }: RunPlan): PayloadToWatch<'liveStart'> {
  if (race?.kind !== 'route') return { autoPause, race: null };
  const ghost = race.ghost && createGhostPayload(race.ghost);
  return { autoPause, race: { routeId: race.route.id, ghost, bestMs: race.bestMs } };
}
