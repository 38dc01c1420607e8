import type { GeoPoint } from './geo';

/** The stored part of a route. */
export interface RouteRecord {
  id: string;
  name: string;
  points: GeoPoint[];
  lengthM: number;
  createdAt: string;
  sourceRunId: string | null;
  updatedAt: string;
}

/** A route with the values that are recomputed from run summaries after every change. */
export interface Route extends RouteRecord {
  bestRunId: string | null;
  bestMs: number | null;
  attemptCount: number;
}
