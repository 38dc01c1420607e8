import type { Coordinate } from './geo';

/** Identifies an earlier run, and gives its date. */
export interface GhostRun {
  runId: string;
  startedAt: string;
  utcOffsetMinutes: number;
}

/** The ghost that ANY PATH is following. */
export interface PathGhost extends GhostRun {
  /** The gap as a distance along the ghost's path. Positive when the runner is ahead. */
  gapM: number;
  position: Coordinate;
}

/** A point of a GhostTrack, in metres east (x) and north (y) of its start. */
export interface TrackPoint {
  x: number;
  y: number;
  /** The distance along the track. */
  offsetM: number;
  movingMs: number;
  /** False when the way from the previous point is unknown, or was not run. */
  isConnected: boolean;
}

/** An earlier run, thinned and indexed for matching. */
export interface GhostTrack {
  run: GhostRun;
  projection: {
    toPlanar(position: Coordinate): Pick<TrackPoint, 'x' | 'y'>;
    toCoordinate(point: Pick<TrackPoint, 'x' | 'y'>): Coordinate;
  };
  points: readonly TrackPoint[];
  /** The ascending indices of the connected points, by grid cell and direction. */
  grid: ReadonlyMap<number, readonly number[]>;
}

export interface PathGhostSource {
  /** Returns the tracks near position that are loaded so far, newest first. It never waits. */
  getTracks(position: Coordinate): readonly GhostTrack[];
}

/** The history of an ANY PATH race over its whole recording. Its size is bounded. */
export interface GapLog {
  /** The times of the first and the last entry, in milliseconds since the Unix epoch. */
  startMs: number;
  endMs: number;
  /** racedM and gapMs at evenly spaced times, as an encoded polyline. */
  polyline: string;
}

/** The result of an ANY PATH race. The run's distance beyond racedM was new ground. */
export interface AnyPathResult {
  /** Positive when the runner is ahead. Null when the run met no ghost. */
  gapMs: number | null;
  /** The distance that had a ghost. */
  racedM: number;
  gapLog: GapLog;
}

/** What a Draft holds of an ANY PATH race. Its gapLog can end before timeMs. */
export interface AnyPathCheckpoint extends AnyPathResult {
  /** The time of the last sample that gapMs and racedM include. */
  timeMs: number;
}
