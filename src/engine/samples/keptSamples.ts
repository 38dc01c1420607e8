import type { Run } from '../../types/run';
import type { Sample } from '../../types/sample';
import type { Ride, SampleSelection, TimeRange } from '../../types/sampleSelection';
import { findSampleIndex } from '../findSampleIndex';
import { computeDistanceM } from '../geo/distance';
import { classifyInterval } from './intervals';
import { RideFilter } from './RideFilter';
import { shiftTotals } from './shiftTotals';

type SelectedSamples = SampleSelection & Pick<Run, 'samples'>;

/** One screen asks about the same run several times. A run's samples never change. */
const filterCache = new WeakMap<readonly Sample[], RideFilter>();

function filterRides(storedSamples: readonly Sample[]): RideFilter {
  const cachedFilter = filterCache.get(storedSamples);
  if (cachedFilter) return cachedFilter;
  const filter = new RideFilter();
  for (const sample of storedSamples) filter.addSample(sample);
  filter.flushSamples();
  filterCache.set(storedSamples, filter);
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

/** A ride with no kept distance before it moves the start, and one with none after it the end. */
function findKeptRange(run: Run, keptSamples: readonly Sample[]): TimeRange {
  const range = run.trim ?? { startMs: Date.parse(run.startedAt), endMs: Date.parse(run.endedAt) };
  if (run.areRidesKept) return range;
  const movedSamples = keptSamples.filter(
    (sample, index) => index > 0 && sample.distM > keptSamples[index - 1].distM,
  );
  if (movedSamples.length === 0) return range;
  let { startMs, endMs } = range;
  for (const ride of findRides(run.samples)) {
    if (ride.endMs < movedSamples[0].t) startMs = Math.max(startMs, ride.endMs);
    if (ride.endMs > movedSamples[movedSamples.length - 1].t) endMs = Math.min(endMs, ride.startMs);
  }
  return { startMs, endMs };
}

/** The run as it is shown, exported and raced. Storing it would lose what was left out. */
export function getKeptRun(run: Run): Run {
  const keptSamples = selectKeptSamples(run);
  if (keptSamples === run.samples) return run;
  const { startMs, endMs } = findKeptRange(run, keptSamples);
  return {
    ...run,
    samples: keptSamples.filter(({ t }) => t >= startMs && t <= endMs),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
  };
}
