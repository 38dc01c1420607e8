import { createSourceAttempt } from '../../engine/history/attempts';
import { createRouteGeometry } from '../../engine/race/routeGeometry';
import type { GeoPoint } from '../../types/geo';
import type { RouteRecord } from '../../types/route';
import { normalizeName } from '../../utils/names';
import { createTimestamp, createUpdatedAt } from '../../utils/timestamps';
import type { LibraryContext } from './LibraryContext';
import type { RunActions } from './runActions';

interface RouteSource {
  name: string;
  points: readonly GeoPoint[];
  sourceRunId: string | null;
}

/** A name must satisfy isValidName. */
export interface RouteActions {
  /** Simplifies and stores a route. Resolves to null when it is too short. */
  createRoute: (source: RouteSource) => Promise<RouteRecord | null>;
  /** Creates a route whose first attempt is the saved run. Resolves to null when it is too short. */
  createRouteFromRun: (runId: string, name: string) => Promise<RouteRecord | null>;
  /** Stores a route from a backup, even a deleted one. Resolves to false if it was already there. */
  restoreRoute: (route: RouteRecord) => Promise<boolean>;
  renameRoute: (routeId: string, name: string) => Promise<void>;
  /** The route's runs are kept, with no routeId. */
  deleteRoute: (routeId: string) => Promise<void>;
}

export function createRouteActions(context: LibraryContext, runActions: RunActions): RouteActions {
  const { clock, createId, applyChange } = context;
  const { routes } = context.database;

  function renewUpdatedAt(route: RouteRecord): RouteRecord {
    const storedUpdatedAt = routes.get(route.id)?.updatedAt;
    return { ...route, updatedAt: createUpdatedAt(clock.now(), route.updatedAt, storedUpdatedAt) };
  }

  async function createRoute({
    name,
    points,
    sourceRunId,
  }: RouteSource): Promise<RouteRecord | null> {
    const geometry = createRouteGeometry(points);
    if (!geometry) return null;
    // A retry, or a save after a crash, replaces the route that the first try left.
    const earlierRoute = routes
      .getRecords()
      .find((route) => sourceRunId !== null && route.sourceRunId === sourceRunId);
    const createdAt = createTimestamp(clock.now());
    const route = renewUpdatedAt({
      id: earlierRoute?.id ?? createId(),
      name: normalizeName(name),
      ...geometry,
      createdAt,
      sourceRunId,
      updatedAt: createdAt,
    });
    await routes.put(route);
    return route;
  }

  async function restoreRoute(route: RouteRecord): Promise<boolean> {
    const stored = routes.findRecord(route.id);
    if (stored && stored.updatedAt >= route.updatedAt) return false;
    await routes.put(routes.get(route.id) ? renewUpdatedAt(route) : route);
    return true;
  }

  return {
    createRoute: (source) => applyChange(() => createRoute(source)),
    createRouteFromRun: async (runId, name) => {
      const run = await runActions.loadRun(runId);
      const source = { name, points: run.samples, sourceRunId: runId };
      const route = await applyChange(() => createRoute(source));
      if (route) await runActions.updateRun(runId, createSourceAttempt(run, route));
      return route;
    },
    restoreRoute: (route) => applyChange(() => restoreRoute(route)),
    renameRoute: (routeId, name) =>
      applyChange(() =>
        routes.put(renewUpdatedAt({ ...routes.getRecord(routeId), name: normalizeName(name) })),
      ),
    deleteRoute: (routeId) => applyChange(() => routes.deleteRecord(routeId, clock.now())),
  };
}
