import type { Run } from '../../types/run';
import type { Sample } from '../../types/sample';
import type { Ride, SampleSelection, TimeRange } from '../../types/sampleSelection';
import { findSampleIndex } from '../findSampleIndex';
import { computeDistanceM } from '../geo/distance';
import { classifyInterval } from './intervals';
import { RideFilter } from './RideFilter';
import { shiftTotals } from './shiftTotals';

type SelectedSamples = SampleSelection & Pick<Run, 'samples'>;

function filterRides(storedSamples: readonly Sample[]): RideFilter {
  const filter = new RideFilter();
  for (const sample of storedSamples) filter.addSample(sample);
  filter.flushSamples();
  return filter;
}

export function findRides(storedSamples: readonly Sample[]): Ride[] {
  return filterRides(storedSamples).rides;
}

function excludeRides(storedSamples: readonly Sample[]): readonly Sample[] {
  const { keptSamples, offsets } = filterRides(storedSamples);
  return offsets === null ? storedSamples : keptSamples;
}

/** The stored totals include each ride, except for its distance above MAX_SPEED_MPS. */
function includeRides(storedSamples: readonly Sample[]): readonly Sample[] {
  const rides = findRides(storedSamples);
  if (rides.length === 0) return storedSamples;
  let addedM = 0;
  return storedSamples.map((sample, index) => {
    const isInRide = rides.some(({ startMs, endMs }) => sample.t > startMs && sample.t <= endMs);
    if (isInRide && classifyInterval(storedSamples[index - 1], sample) === 'positionError') {
      addedM += computeDistanceM(storedSamples[index - 1], sample);
    }
    return shiftTotals(sample, { distM: addedM });
  });
}

export function trimSamples(
  samples: readonly Sample[],
  { startMs, endMs }: TimeRange,
): readonly Sample[] {
  const firstIndex = findSampleIndex(samples, 't', startMs);
  const keptSamples = samples.slice(firstIndex, findSampleIndex(samples, 't', endMs + 1));
  // The time between START and the first sample stays with that sample.
  if (firstIndex === 0 || keptSamples.length === 0) return keptSamples;
  const { distM, movingMs, segmentIndex, pausedDistM } = keptSamples[0];
  const offsets = {
    distM: -distM,
    movingMs: -movingMs,
    segmentIndex: -segmentIndex,
    pausedDistM: -pausedDistM,
  };
  return keptSamples.map((sample) => shiftTotals(sample, offsets));
}

/** Returns the samples that count, with totals that cover only them. */
export function selectKeptSamples({
  samples,
  trim,
  areRidesKept,
}: SelectedSamples): readonly Sample[] {
  const untrimmedSamples = areRidesKept ? includeRides(samples) : excludeRides(samples);
  return trim === null ? untrimmedSamples : trimSamples(untrimmedSamples, trim);
}

/** The run as it is shown, exported and raced. Storing it would lose what was left out. */
export function getKeptRun<StoredRun extends Run & SampleSelection>(run: StoredRun): StoredRun {
  const { trim } = run;
  return {
    ...run,
    samples: selectKeptSamples(run),
    startedAt: trim === null ? run.startedAt : new Date(trim.startMs).toISOString(),
    endedAt: trim === null ? run.endedAt : new Date(trim.endMs).toISOString(),
  };
}
