import { computeDistanceM } from '../engine/geo/distance';
import type { Coordinate } from '../types/geo';
import type { Route } from '../types/route';

interface RouteEntry {
  route: Route;
  startDistanceM: number | null;
}

/** Lists the nearest start first. Without a position, the routes keep their order. */
export function sortByStartDistance(
  routes: readonly Route[],
  position: Coordinate | null,
): RouteEntry[] {
  if (!position) return routes.map((route) => ({ route, startDistanceM: null }));
  return routes
    .map((route) => ({ route, startDistanceM: computeDistanceM(position, route.points[0]) }))
    .sort((left, right) => left.startDistanceM - right.startDistanceM);
}
