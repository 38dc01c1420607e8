import type { Coordinate } from '../../types/geo';
import type { RunSummary } from '../../types/run';
import { decodeOutline } from '../geo/outline';
import { computeSegmentDistanceM } from '../geo/planar';
import { createProjection, type PlanarPoint } from '../geo/projection';
import { MAX_SKIPPED_FRACTION, MIN_COMPLETE_FRACTION } from './Attempt';
import { Course, MAX_LATERAL_M } from './Course';
import type { RouteGeometry } from './routeGeometry';
import { START_ZONE_M } from './StartDetector';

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

function isNearPath(point: PlanarPoint, path: readonly PlanarPoint[], radiusM: number): boolean {
  const minX = point.x - radiusM;
  const maxX = point.x + radiusM;
  const minY = point.y - radiusM;
  const maxY = point.y + radiusM;
  for (let index = 1; index < path.length; index += 1) {
    const from = path[index - 1];
    const to = path[index];
    if ((from.x < minX && to.x < minX) || (from.x > maxX && to.x > maxX)) continue;
    if ((from.y < minY && to.y < minY) || (from.y > maxY && to.y > maxY)) continue;
    if (computeSegmentDistanceM(point, from, to) <= radiusM) return true;
  }
  return false;
}

/**
 * Decides from the summary whether evaluateAttempt is worth the run's samples. It is true for
 * every run that completes the route and follows most of it.
 */
export function mayCompleteRoute(run: RunSummary, route: RouteGeometry): boolean {
  const minCoveredM = (MIN_COMPLETE_FRACTION - MAX_SKIPPED_FRACTION) * route.lengthM - START_ZONE_M;
  if (run.distanceM < MIN_DISTANCE_RATIO * minCoveredM) return false;

  const projection = createProjection(route.points[0]);
  const paths = decodeOutline(run.outline).map((polyline) =>
    polyline.map((coordinate) => projection.toPlanar(coordinate)),
  );
  const isNearRun = (coordinate: Coordinate, radiusM: number): boolean => {
    const point = projection.toPlanar(coordinate);
    return paths.some((path) => isNearPath(point, path, radiusM + run.outline.toleranceM));
  };
  if (!isNearRun(route.points[0], START_ZONE_M + MAX_LATERAL_M)) return false;
  if (!isNearRun(route.points[route.points.length - 1], MAX_LATERAL_M)) return false;
  const missedProbes = getProbes(route).filter((probe) => !isNearRun(probe, MAX_LATERAL_M));
  return missedProbes.length <= MAX_MISSED_PROBE_COUNT;
}
