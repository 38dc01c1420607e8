import { createSourceAttempt } from '../engine/history/attempts';
import { selectAttemptSamples } from '../engine/history/attemptSamples';
import { createRouteGeometry } from '../engine/race/routeGeometry';
import type { RouteRecord } from '../types/route';
import type { Sample } from '../types/sample';
import type { TimeRange } from '../types/sampleSelection';
import { normalizeName } from '../utils/names';
import { createTimestamp } from '../utils/timestamps';
import type { LibraryContext } from './LibraryContext';
import type { RunOperations } from './runOperations';

interface RouteSource {
  name: string;
  points: readonly Sample[];
  sourceRunId: string | null;
}

/** A name must satisfy isValidName. */
export interface RouteOperations {
  /**
   * Simplifies and stores a route. Resolves to null when it is too short. A route with a
   * sourceRunId appears once that run is stored with the route's id.
   */
  createRoute: (source: RouteSource) => Promise<RouteRecord | null>;
  /**
   * Creates a route from a saved run, or from a part of it, which becomes its first attempt.
   * Resolves to null when it is too short.
   */
  createRouteFromRun: (
    runId: string,
    name: string,
    part?: TimeRange,
  ) => Promise<RouteRecord | null>;
  /** Stores a course from a file, as a bulk change. */
  importRoute: (route: RouteRecord) => Promise<void>;
  renameRoute: (routeId: string, name: string) => Promise<void>;
  /** The route's runs are kept, with no routeId. */
  deleteRoute: (routeId: string) => Promise<void>;
}

export function createRouteOperations(
  context: LibraryContext,
  runOperations: RunOperations,
): RouteOperations {
  const { clock, createId, applyChange, applyBulkChange } = context;
  const { routes } = context.database;

  async function createRoute({
    name,
    points,
    sourceRunId,
  }: RouteSource): Promise<RouteRecord | null> {
    const geometry = createRouteGeometry(points);
    if (!geometry) return null;
    // A retry replaces the uncommitted route that the failed attempt left.
    const earlierRoute = routes
      .getRecords()
      .find((route) => route.isProvisional && route.sourceRunId === sourceRunId);
    const createdAt = createTimestamp(clock.now());
    const route = {
      id: earlierRoute?.id ?? createId(),
      name: normalizeName(name),
      ...geometry,
      createdAt,
      sourceRunId,
      updatedAt: createdAt,
    };
    await routes.put({ ...route, isProvisional: sourceRunId !== null });
    return route;
  }

  return {
    createRoute: (source) => applyChange(() => createRoute(source)),
    createRouteFromRun: async (runId, name, part) => {
      const run = { ...(await runOperations.loadRun(runId)), attemptRange: part ?? null };
      const linkedRoute = routes.findRecord(run.routeId ?? '');
      if (linkedRoute?.sourceRunId === runId) return linkedRoute;
      const source = { name, points: selectAttemptSamples(run), sourceRunId: runId };
      const route = await applyChange(() => createRoute(source));
      if (route) await runOperations.updateRun(runId, createSourceAttempt(run, route));
      return route;
    },
    importRoute: (route) => applyBulkChange(() => routes.put(route)),
    renameRoute: (routeId, name) =>
      applyChange(() =>
        routes.put(
          routes.renewUpdatedAt(
            { ...routes.getRecord(routeId), name: normalizeName(name) },
            clock.now(),
          ),
        ),
      ),
    deleteRoute: (routeId) => applyChange(() => routes.deleteRecord(routeId, clock.now())),
  };
}
