import { millisecondsInSecond } from 'date-fns/constants';
import { findRides, selectKeptSamples } from '../../engine/samples/keptSamples';
import { computeRunTotals } from '../../engine/samples/runTotals';
import type { Run } from '../../types/run';
import type { FileErrorCode } from '../FileError';
import { type ConversionContext, createPreview, type ImportItem, shortenName } from '../ImportItem';
import { MIN_RUN_DISTANCE_M } from '../limits';
import type { Track } from '../Track';

/** 3:00 per km. */
const LIKELY_RIDE_SPEED_MPS = 1000 / 180;
/** Few people swim faster, and few run slower. */
const MIN_INDOOR_RUN_SPEED_MPS = 1.5;
/** A run can have a ride to its start and one home. A cyclist has one between each two climbs. */
const MAX_RIDE_COUNT = 2;

function keepRides(run: Run): Run {
  const runWithRides = { ...run, areRidesKept: true };
  return { ...runWithRides, ...computeRunTotals(selectKeptSamples(runWithRides)) };
}

/** Judges an activity whose sport is missing or not understood by its speed. */
function findSpeedErrorCode({ distanceM, movingMs, isIndoor, samples }: Run): FileErrorCode | null {
  const speedMps = (distanceM * millisecondsInSecond) / movingMs;
  if (speedMps > LIKELY_RIDE_SPEED_MPS || findRides(samples).length > MAX_RIDE_COUNT) {
    return 'likelyRide';
  }
  return isIndoor && speedMps < MIN_INDOOR_RUN_SPEED_MPS ? 'otherSport' : null;
}

/** Accepts a timed activity as a run, or rejects it with a cause. */
export function classifyRun(
  timedRun: Run,
  track: Track,
  { isForced, nowMs }: ConversionContext,
): ImportItem {
  const isOnlyRides = timedRun.distanceM < MIN_RUN_DISTANCE_M;
  const run = { ...(isOnlyRides ? keepRides(timedRun) : timedRun), name: shortenName(track.name) };

  function findErrorCode(): FileErrorCode | null {
    if (run.distanceM < MIN_RUN_DISTANCE_M) return track.isPartial ? 'damaged' : 'runTooShort';
    if (isForced) return null;
    if (isOnlyRides) return 'likelyRide';
    if (Date.parse(run.startedAt) > nowMs) return 'future';
    return track.sport === 'unknown' ? findSpeedErrorCode(run) : null;
  }

  const errorCode = findErrorCode();
  return errorCode
    ? { kind: 'rejected', errorCode, name: run.name, preview: createPreview(run) }
    : { kind: 'run', run, isPartial: track.isPartial };
}
