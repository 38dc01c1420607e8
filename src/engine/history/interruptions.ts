import type { Run } from '../../types/run';
import type { Ride } from '../../types/sampleSelection';
import { countStops } from '../samples/intervals';
import { findRides, getKeptRun } from '../samples/keptSamples';
import { computeElapsedMs } from './finishedRun';

/** What separates a run's moving time and distance from its whole recording. */
export interface Interruptions {
  elapsedMs: number;
  stopCount: number;
  /** Those that a trim has not removed entirely. */
  rides: Ride[];
}

export function findInterruptions(run: Run): Interruptions {
  const { samples, trim } = run;
  const keptRun = getKeptRun(run);
  return {
    elapsedMs: computeElapsedMs(keptRun),
    stopCount: countStops(keptRun.samples),
    rides: findRides(samples).filter(
      ({ startMs, endMs }) => trim === null || (startMs < trim.endMs && endMs > trim.startMs),
    ),
  };
}
