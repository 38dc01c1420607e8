import { listAttempts, findBestAttempt } from '../engine/history/attempts';
import { createEvenPaceTimeline, createGhostTimeline } from '../engine/race/ghostTimeline';
import type {
  GhostReference,
  GhostTimeline,
  RacePlan,
  RaceReference,
  RouteRacePlan,
} from '../types/race';
import type { RouteRecord } from '../types/route';
import type { RunSummary } from '../types/run';
import type { LibraryContext } from './LibraryContext';

export interface RaceOperations {
  loadRacePlan: (reference: RaceReference) => Promise<RacePlan | null>;
  /** Resolves to null when the route has been deleted. */
  loadRouteRacePlan: (
    routeId: string,
    ghost: GhostReference | null,
  ) => Promise<RouteRacePlan | null>;
}

export function createRaceOperations({ database, logError }: LibraryContext): RaceOperations {
  const { runs, routes } = database;
  /** START, Finish and Run detail need the same ghost, and matching a marathon is slow. */
  let lastTimeline: { key: string; timeline: GhostTimeline } | null = null;

  async function readTimeline(
    route: RouteRecord,
    run: RunSummary,
    raceMs: number,
  ): Promise<GhostTimeline> {
    const key = [route.id, route.updatedAt, run.id, run.updatedAt, raceMs].join();
    if (lastTimeline?.key !== key) {
      const { samples } = await runs.readRun(run.id);
      lastTimeline = { key, timeline: createGhostTimeline(route, samples, raceMs) };
    }
    return lastTimeline.timeline;
  }

  /** A ghost whose run is deleted or unreadable still runs its time, at an even pace. */
  async function loadTimeline(route: RouteRecord, ghost: GhostReference): Promise<GhostTimeline> {
    const run = ghost.runId === null ? undefined : runs.findRecord(ghost.runId);
    if (run) {
      try {
        return await readTimeline(route, run, ghost.raceMs);
      } catch (error) {
        logError(error);
      }
    }
    return createEvenPaceTimeline(route.lengthM, ghost.raceMs);
  }

  async function loadRouteRacePlan(
    routeId: string,
    ghost: GhostReference | null,
  ): Promise<RouteRacePlan | null> {
    const route = routes.findRecord(routeId);
    if (!route) return null;
    return {
      kind: 'route',
      route,
      ghost: ghost && { ...ghost, timeline: await loadTimeline(route, ghost) },
      bestMs: findBestAttempt(listAttempts(runs.getRecords(), routeId))?.raceMs ?? null,
    };
  }

  return {
    loadRouteRacePlan,
    loadRacePlan: async (reference) =>
      reference.kind === 'route' ? loadRouteRacePlan(reference.routeId, reference.ghost) : null,
  };
}
