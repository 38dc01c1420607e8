import type { Coordinate } from '../types/geo';
import type { RaceMetrics, RaceReference } from '../types/race';
import type { RunSummary } from '../types/run';
import type { Sample } from '../types/sample';
import type { Ride } from '../types/sampleSelection';

/** The runner's current state, which can be ahead of the last sample. */
export interface RunnerState {
  /** Milliseconds since the Unix epoch, on the samples' clock. */
  timeMs: number;
  movingMs: number;
  position: Coordinate | null;
  /** True while fixes are missing and the run is not paused. */
  isSignalLost: boolean;
  /** The latest ride, which may still be in progress. */
  lastRide: Ride | null;
  hasFinishedRun: boolean;
}

/** One race of any kind, as RunEngine drives it. */
export interface Race {
  /** Receives each kept sample once, in order, also those of an interrupted run. */
  addSample(sample: Sample): void;
  getMetrics(runner: RunnerState): RaceMetrics;
  /** The stored fields of the race, if the run ended now. */
  getResult(): Partial<RunSummary>;
  /** What a Draft stores to continue the race. */
  getReference(): RaceReference;
}
