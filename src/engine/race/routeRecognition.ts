import type { Coordinate } from '../../types/geo';
import type { RunSummary } from '../../types/run';
import { getOutlineShape } from '../geo/PathShape';
import { MIN_COMPLETE_FRACTION } from './Attempt';
import { Course, MAX_LATERAL_M, MAX_SKIPPED_FRACTION } from './Course';
import type { RouteGeometry } from './routeGeometry';

/** Cut corners, signal gaps and a noisy route all make a run shorter than the course it covers. */
const MIN_DISTANCE_RATIO = 0.5;
const PROBE_COUNT = 16;
/** A run that misses more than half of a route is a different run, not an attempt with a detour. */
const MAX_MISSED_PROBE_COUNT = PROBE_COUNT / 2;

/** One route is compared with every saved run, so its probes are computed once. */
const probeCache = new WeakMap<RouteGeometry['points'], Coordinate[]>();

/** Evenly spaced points of the route. */
function getProbes(route: RouteGeometry): Coordinate[] {
  const cachedProbes = probeCache.get(route.points);
  if (cachedProbes !== undefined) return cachedProbes;
  const course = new Course(route);
  const probes = Array.from({ length: PROBE_COUNT }, (_, index) =>
    course.getCoordinate((route.lengthM * (index + 0.5)) / PROBE_COUNT),
  );
  probeCache.set(route.points, probes);
  return probes;
}

/**
 * Decides from the summary whether evaluateAttempt is worth the run's samples. It is true for
 * every run that completes the route and follows most of it.
 */
export function mayCompleteRoute(run: RunSummary, route: RouteGeometry): boolean {
  const minCoveredM = (MIN_COMPLETE_FRACTION - MAX_SKIPPED_FRACTION) * route.lengthM;
  if (run.distanceM < MIN_DISTANCE_RATIO * minCoveredM) return false;

  const shape = getOutlineShape(run.outline);
  if (!shape?.isNear(route.points[0], MAX_SKIPPED_FRACTION * route.lengthM + MAX_LATERAL_M))
    return false;
  if (!shape.isNear(route.points[route.points.length - 1], MAX_LATERAL_M)) return false;
  const missedProbes = getProbes(route).filter((probe) => !shape.isNear(probe, MAX_LATERAL_M));
  return missedProbes.length <= MAX_MISSED_PROBE_COUNT;
}
