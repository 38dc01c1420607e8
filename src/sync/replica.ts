import type { Library } from '../library/Library';
import type { Profile } from '../types/profile';
import type { GhostReference } from '../types/race';
import type { Route } from '../types/route';
import type { RunSummary } from '../types/run';
import { createProfilePayload, createRecentRunPayload, createRoutePayload } from './createPayloads';
import type { MessageHeader, MessageToWatch } from './messages';

export const PROFILE_ENTITY_ID = 'profile';
export const RECENT_RUN_COUNT = 10;

/** A record that the watch should have a copy of. */
interface ReplicaEntity {
  /** Changes whenever the message would, and costs no sample read. */
  fingerprint: string;
  createMessage: (header: MessageHeader) => MessageToWatch | Promise<MessageToWatch>;
}

/** Entities by id. */
export type Replica = ReadonlyMap<string, ReplicaEntity>;

function describeProfile(profile: Profile, syncedSince: string): ReplicaEntity {
  const payload = createProfilePayload(profile, syncedSince);
  return {
    fingerprint: JSON.stringify(payload),
    createMessage: (header) => ({ type: 'profileUpsert', ...header, payload }),
  };
}

function describeRoute(route: Route, library: Library): ReplicaEntity {
  const { id, updatedAt, bestRunId, bestMs } = route;
  const best: GhostReference | null =
    bestMs === null ? null : { kind: 'best', runId: bestRunId, raceMs: bestMs };
  return {
    fingerprint: `${updatedAt} ${bestRunId} ${bestMs}`,
    createMessage: async (header) => {
      const race = await library.loadRouteRacePlan(id, best);
      return {
        type: 'routeUpsert',
        ...header,
        payload: createRoutePayload(route, race?.ghost ?? null),
      };
    },
  };
}

function describeRun(run: RunSummary): ReplicaEntity {
  return {
    // Deleting a route unlinks its runs without changing their updatedAt.
    fingerprint: `${run.updatedAt} ${run.routeId}`,
    createMessage: (header) => ({
      type: 'runUpsert',
      ...header,
      payload: createRecentRunPayload(run),
    }),
  };
}

/** Returns everything that the watch should hold. Its size does not grow with the run count. */
export function describeReplica(library: Library, profile: Profile, syncedSince: string): Replica {
  const { routes, runs } = library.getContents();
  const replica = new Map([[PROFILE_ENTITY_ID, describeProfile(profile, syncedSince)]]);
  for (const route of routes) replica.set(route.id, describeRoute(route, library));
  for (const run of runs.slice(0, RECENT_RUN_COUNT)) replica.set(run.id, describeRun(run));
  return replica;
}
