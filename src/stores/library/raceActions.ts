import { listAttempts, findBestAttempt } from '../../engine/history/attempts';
import { createEvenPaceTimeline, createGhostTimeline } from '../../engine/race/ghostTimeline';
import type { GhostReference, GhostTimeline, RacePlan } from '../../types/race';
import type { RouteRecord } from '../../types/route';
import type { LibraryContext } from './LibraryContext';

export interface RaceActions {
  /** Resolves to null when the route has been deleted. */
  loadRacePlan: (routeId: string, ghost: GhostReference | null) => Promise<RacePlan | null>;
}

export function createRaceActions({ database, logError }: LibraryContext): RaceActions {
  const { runs, routes } = database;

  /** A ghost whose run is deleted or unreadable still runs its time, at an even pace. */
  async function loadTimeline(route: RouteRecord, ghost: GhostReference): Promise<GhostTimeline> {
    if (ghost.runId !== null && runs.findRecord(ghost.runId)) {
      try {
        const { samples } = await runs.readRun(ghost.runId);
        return createGhostTimeline(route, samples, ghost.raceMs);
      } catch (error) {
        logError(error);
      }
    }
    return createEvenPaceTimeline(route.lengthM, ghost.raceMs);
  }

  return {
    loadRacePlan: async (routeId, ghost) => {
      const route = routes.findRecord(routeId);
      if (!route) return null;
      return {
        route,
        ghost: ghost && { ...ghost, timeline: await loadTimeline(route, ghost) },
        bestMs: findBestAttempt(listAttempts(runs.getRecords(), routeId))?.raceMs ?? null,
      };
    },
  };
}
