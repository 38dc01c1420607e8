import type { AnyPathResult } from './anyPath';
import type { Outline } from './geo';
import type { CommandEvent } from './liveRun';
import type { DistanceRaceResult, GhostKind, IncompleteReason, RaceResult } from './race';
import type { Sample } from './sample';
import type { SampleSelection, TimeRange } from './sampleSelection';

export const RUN_MODES = ['free', 'ghost', 'build'] as const;
export type RunMode = (typeof RUN_MODES)[number];

export const DEVICES = ['phone', 'watch'] as const;
export type Device = (typeof DEVICES)[number];

export const SAMPLE_SOURCES = [...DEVICES, 'import'] as const;
export type SampleSource = (typeof SAMPLE_SOURCES)[number];

export const HEALTH_STATUSES = ['none', 'exporting', 'exported', 'failed'] as const;
export type HealthStatus = (typeof HEALTH_STATUSES)[number];

export const HEALTH_FAILURE_REASONS = ['permission', 'timeout', 'interrupted', 'error'] as const;
export type HealthFailureReason = (typeof HEALTH_FAILURE_REASONS)[number];

export const ALTITUDE_DATUMS = ['seaLevel', 'ellipsoid'] as const;
type AltitudeDatum = (typeof ALTITUDE_DATUMS)[number];

export interface Split {
  /** Zero-based. */
  index: number;
  distM: number;
  durationMs: number;
  avgHr: number | null;
}

/** The figures that derive from a run's kept samples. */
export interface RunTotals {
  movingMs: number;
  distanceM: number;
  elevGainM: number;
  avgHr: number | null;
  maxHr: number | null;
  avgCadence: number | null;
  outline: Outline;
}

/** A run's attempt of a route, and its race there. Each field is null where it does not apply. */
export interface RouteRaceFields {
  /** The part of the run that MAKE ROUTE selected, which alone is timed as the attempt. */
  attemptRange: TimeRange | null;
  /** From 0 to 1. */
  courseProgress: number | null;
  /** Moving time on the course, rounded to whole seconds. Null unless the attempt is complete. */
  raceMs: number | null;
  result: RaceResult | null;
  incompleteReason: IncompleteReason | null;
  /** The route's best raceMs before this run, which result was determined against. */
  previousBestMs: number | null;
  ghostKind: GhostKind | null;
  ghostRunId: string | null;
  /** The raceMs of the ghost that was raced. */
  ghostMs: number | null;
}

/** The selection of a run's samples, with every field that follows from it. */
export interface RunFigures extends SampleSelection, RunTotals, RouteRaceFields {
  /** The route that this run is an attempt of. */
  routeId: string | null;
  distanceRace: DistanceRaceResult | null;
  anyPathRace: AnyPathResult | null;
}

/** Everything about a saved run except its samples. */
export interface RunSummary extends RunFigures {
  id: string;
  mode: RunMode;
  /** The activity name in an imported file. */
  name: string | null;
  startedAt: string;
  endedAt: string;
  /** Minutes east of UTC where the run started. */
  utcOffsetMinutes: number;
  /** An indoor run has no map and no route, and sets no record. */
  isIndoor: boolean;
  /** False after DON'T COUNT: the run stays in the totals, but sets no best and no record. */
  isCounted: boolean;
  /** The figures before the first trim or KEEP, which an undo restores. */
  original: RunFigures | null;
  /** The race on a deleted route that COUNT replaced, which REMOVE FROM ROUTE restores. */
  unlinkedRace: RouteRaceFields | null;
  /** Each PAUSE, RESUME and FINISH on the phone. A run that a crash ended has no final `finish`. */
  commands: readonly CommandEvent[];
  /** The reference of the samples' altM. Phone recordings of format version 1 use `ellipsoid`. */
  altitudeDatum: AltitudeDatum;
  healthStatus: HealthStatus;
  healthFailureReason: HealthFailureReason | null;
  /** The device on which START was pressed. */
  originDevice: Device;
  /** Where the samples came from. Both devices record a mirrored run under one id. */
  sampleSource: SampleSource;
  updatedAt: string;
}

export interface Run extends RunSummary {
  samples: readonly Sample[];
}

export const NEW_RUN_DEFAULTS = {
  name: null,
  trim: null,
  areRidesKept: false,
  attemptRange: null,
  distanceRace: null,
  anyPathRace: null,
  isIndoor: false,
  isCounted: true,
  original: null,
  unlinkedRace: null,
  commands: [],
  altitudeDatum: 'seaLevel',
  healthStatus: 'none',
  healthFailureReason: null,
} as const satisfies Partial<RunSummary>;
