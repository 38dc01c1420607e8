import type { Coordinate, Trail } from './geo';
import type { Guidance } from './guidance';
import type { RaceMetrics, RacePlan, RaceReference } from './race';
import type { Device, RunMode } from './run';
import type { Sample, SensorReadings } from './sample';

/** A run is `finishing` from FINISH until it is saved or discarded. */
export type RunStatus = 'recording' | 'paused' | 'autoPaused' | 'finishing';

export const RUN_COMMANDS = ['pause', 'resume', 'finish'] as const;
export type RunCommand = (typeof RUN_COMMANDS)[number];

export interface CommandEvent {
  /** On the clock of the run's samples. */
  t: number;
  command: RunCommand;
}

export type RunOutcome = 'saved' | 'discarded';

export type GpsState = 'searching' | 'weak' | 'good' | 'lost';

/** The values that are fixed when START is pressed. */
export interface RunPlan {
  runId: string;
  mode: RunMode;
  startedAt: string;
  utcOffsetMinutes: number;
  originDevice: Device;
  autoPause: boolean;
  race: RacePlan | null;
}

/** What the engine needs, beside the plan, to continue an interrupted run. */
export interface RunCheckpoint {
  samples: readonly Sample[];
  commands: readonly CommandEvent[];
  movingMs: number;
  lastFlushAt: string;
}

export interface RunMetrics {
  status: RunStatus;
  movingMs: number;
  distanceM: number;
  currentPaceSPerKm: number | null;
  averagePaceSPerKm: number | null;
  /** True from the recognition of a ride until the runner is on foot again. The totals hold. */
  isRiding: boolean;
  gpsState: GpsState;
  position: Coordinate | null;
  /** Has a bounded number of points, and a new identity only when its points change. */
  trail: Trail;
  race: RaceMetrics | null;
}

/** An immutable snapshot of the run in progress. */
export interface LiveRun {
  plan: RunPlan;
  metrics: RunMetrics;
  sensors: SensorReadings;
  /** Absent without a route. */
  guidance?: Guidance;
}

/** The stored form of a run in progress. It refers to its route and ghost without copying them. */
export interface Draft extends Omit<RunPlan, 'race'>, RunCheckpoint {
  race: RaceReference | null;
}
