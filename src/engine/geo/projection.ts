import type { Coordinate } from '../../types/geo';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from './distance';

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres east (x) and north (y) of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface Projection {
  toPlanar(coordinate: Coordinate): PlanarPoint;
  toCoordinate(point: PlanarPoint): Coordinate;
}

/** Maps a longitude, or a difference of longitudes, to the range from -180 to 180. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** An equirectangular projection, accurate over the extent of a run around `origin`. */
export function createProjection(origin: Coordinate): Projection {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    toPlanar: ({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) * metersPerLonDegree,
      y: (lat - origin.lat) * METERS_PER_DEGREE,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: origin.lat + y / METERS_PER_DEGREE,
      lon: wrapLongitude(origin.lon + x / metersPerLonDegree),
    }),
  };
}
