export interface Coordinate {
  lat: number;
  lon: number;
}

/** A GPS fix, or a route point derived from one. */
export interface GeoPoint extends Coordinate {
  altM: number | null;
  /** Milliseconds since the Unix epoch. */
  t: number;
  accuracyM: number;
}

/** One polyline per recorded segment. No line connects two segments. */
export type Trail = readonly (readonly Coordinate[])[];

/** A coarse copy of a run's trail, so that lists and route recognition need no samples. */
export interface Outline {
  /** Encoded polylines with a bounded total number of points. */
  polylines: string[];
  /** No sample is further than this from the polylines. */
  toleranceM: number;
}
