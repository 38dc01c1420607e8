import type { Outline } from './geo';
import type { GhostKind, IncompleteReason, RaceResult } from './race';
import type { Sample } from './sample';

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

export interface Split {
  /** Zero-based. */
  index: number;
  distM: number;
  durationMs: number;
  avgHr: number | null;
}

/** Everything about a saved run except its samples. */
export interface RunSummary {
  id: string;
  mode: RunMode;
  /** The activity name in an imported file. */
  name: string | null;
  /** The route that this run is an attempt of. */
  routeId: string | null;
  startedAt: string;
  endedAt: string;
  /** Minutes east of UTC where the run started. */
  utcOffsetMinutes: number;
  movingMs: number;
  distanceM: number;
  elevGainM: number;
  avgHr: number | null;
  maxHr: number | null;
  avgCadence: number | null;
  outline: Outline;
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
