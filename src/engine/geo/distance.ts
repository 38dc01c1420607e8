import type { Coordinate } from '../../types/geo';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance along a non-empty path to each of its points. */
export function computeCumulativeDistancesM(path: readonly Coordinate[]): number[] {
  const distancesM = [0];
  for (let index = 1; index < path.length; index += 1) {
    distancesM.push(distancesM[index - 1] + computeDistanceM(path[index - 1], path[index]));
  }
  return distancesM;
}
