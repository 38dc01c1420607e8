import type { Database, StoredRoute } from '../storage/Database';
import type { RouteRecord } from '../types/route';

// A route and its source run are two writes. The route is written first, as provisional, and exists
// only once the run refers to it, so the second write commits both.

function isCommitted(route: StoredRoute, { runs }: Database): boolean {
  return !route.isProvisional || runs.findRecord(route.sourceRunId ?? '')?.routeId === route.id;
}

export function listCommittedRoutes(database: Database): RouteRecord[] {
  return database.routes
    .getRecords()
    .filter((route) => isCommitted(route, database))
    .map(({ isProvisional: _, ...route }) => route);
}

/** Precedes every change, so that a committed route outlives its link to the source run. */
export async function confirmCommittedRoutes(database: Database): Promise<void> {
  for (const route of database.routes.getRecords()) {
    if (route.isProvisional && isCommitted(route, database)) {
      await database.routes.put({ ...route, isProvisional: false });
    }
  }
}

/** Call it only at launch, when no route is between its two writes. */
export async function removeUncommittedRoutes(database: Database): Promise<void> {
  const { routes, runs } = database;
  // The source run can be on an unreadable page.
  if (runs.loadErrors.length > 0) return;
  const uncommittedRoutes = routes.getRecords().filter((route) => !isCommitted(route, database));
  await routes.remove(uncommittedRoutes.map(({ id }) => id));
}
