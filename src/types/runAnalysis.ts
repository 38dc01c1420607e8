import type { GeoPoint, Outline } from './geo';

export interface CompletedAttempt {
  raceMs: number;
  courseProgress: number;
}

/** What the search for records and repeated paths found in one run. It is derived from samples. */
export interface RunAnalysis {
  /** The id of the run. */
  id: string;
  /** Identifies the analysed samples, so that a trim or a replaced recording is analysed again. */
  recordingKey: string;
  /** The fastest elapsed time for each record distance that the run covers, shortest first. */
  effortsMs: number[];
  /** The found route whose path the run followed. */
  foundRouteId: string | null;
  /** By the id of each found route that the run was timed on. Null if it did not complete it. */
  attempts: Record<string, CompletedAttempt | null>;
}

/** A route that was selected from runs of one path. It is derived from their samples. */
export interface FoundRoute {
  id: string;
  points: GeoPoint[];
  lengthM: number;
  /** The run whose samples, between the selected ends, gave the points. */
  source: { runId: string; recordingKey: string; outline: Outline };
  /** The runs of the path when the route was selected. */
  runIds: string[];
  /** The runs of any path that consisted mostly of the route when it was selected. */
  coveringRunIds: string[];
}

/** What the runner hid. id is `runId/routeId` for an offer, and one of its runs for a route. */
export type HiddenSuggestion =
  { kind: 'attemptOffer'; id: string } | { kind: 'foundRoute'; id: string; outline: Outline };
