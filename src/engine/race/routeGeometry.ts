import type { GeoPoint } from '../../types/geo';
import type { RouteRecord } from '../../types/route';
import type { Sample } from '../../types/sample';
import { computeCumulativeDistancesM } from '../geo/distance';
import { createProjection } from '../geo/projection';
import { simplifyPath } from '../geo/simplify';
import { roundFix, roundToScale } from '../recording/rounding';
import { selectPathSamples } from '../samples/pathSamples';

export const MIN_ROUTE_LENGTH_M = 200;
const MIN_POINT_COUNT = 10;
const MAX_POINT_COUNT = 10_000;
const SIMPLIFICATION_TOLERANCE_M = 5;
const LENGTH_STEPS_PER_M = 10;

export type RouteGeometry = Pick<RouteRecord, 'points' | 'lengthM'>;

function computeLengthM(points: readonly GeoPoint[]): number {
  return roundToScale(computeCumulativeDistancesM(points)[points.length - 1], LENGTH_STEPS_PER_M);
}

/** Returns null when the route is too short. sourcePoints must not be empty. */
export function simplifyRoute(sourcePoints: readonly GeoPoint[]): RouteGeometry | null {
  const projection = createProjection(sourcePoints[0]);
  const path = sourcePoints.map((point) => projection.toPlanar(point));
  const indices = simplifyPath(path, SIMPLIFICATION_TOLERANCE_M, MAX_POINT_COUNT);
  const points = indices.map((index) => roundFix(sourcePoints[index]));
  const lengthM = computeLengthM(points);
  return lengthM >= MIN_ROUTE_LENGTH_M ? { points, lengthM } : null;
}

/** Returns null when a recording has too few points, or the route is too short. */
export function createRouteGeometry(keptSamples: readonly Sample[]): RouteGeometry | null {
  const points = selectPathSamples(keptSamples);
  return points.length < MIN_POINT_COUNT ? null : simplifyRoute(points);
}
