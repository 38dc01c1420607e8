import { millisecondsInSecond } from 'date-fns/constants';
import { createRun } from '../../engine/createRun';
import { selectKeptSamples } from '../../engine/samples/keptSamples';
import { computeRunTotals } from '../../engine/samples/runTotals';
import type { RunPlan } from '../../types/liveRun';
import type { Run } from '../../types/run';
import { createTimestamp, getUtcOffsetMinutes } from '../../utils/timestamps';
import type { FileErrorCode } from '../FileError';
import { isOtherSport } from '../formats/sports';
import { type ConversionContext, createPreview, type ImportItem, shortenName } from '../ImportItem';
import { MIN_RUN_DISTANCE_M } from '../limits';
import { type ActivityTotals, MIN_TIME_MS, type TimedPoint, type Track } from '../Track';
import { prepareActivity } from './prepareActivity';
import { readOwnSamples } from './readOwnSamples';
import { replayActivity } from './replayActivity';
import { splitActivities } from './splitActivities';

/** 3:00 per km. */
const LIKELY_RIDE_SPEED_MPS = 1000 / 180;
/** Few people swim faster, and few run slower. */
const MIN_INDOOR_RUN_SPEED_MPS = 1.5;
/** Slower totals are in the wrong unit. */
const MIN_TOTALS_SPEED_MPS = 0.1;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function computeAverageSpeedMps(distanceM: number, durationMs: number): number {
  return (distanceM * millisecondsInSecond) / durationMs;
}

function areTotalsPlausible({ startMs, durationMs, distanceM }: ActivityTotals): boolean {
  const speedMps = computeAverageSpeedMps(distanceM, durationMs);
  return startMs >= MIN_TIME_MS && speedMps >= MIN_TOTALS_SPEED_MPS && Number.isFinite(speedMps);
}

function createPlan(startMs: number, track: Track, context: ConversionContext): RunPlan {
  // Many files state UTC wherever they were recorded, so an offset of 0 says nothing.
  const fileOffsetMinutes = track.utcOffsetMinutes ?? 0;
  const hasOffset =
    fileOffsetMinutes !== 0 && Math.abs(fileOffsetMinutes) <= MAX_UTC_OFFSET_MINUTES;
  return {
    runId: context.createId(),
    mode: 'free',
    startedAt: createTimestamp(startMs),
    utcOffsetMinutes: hasOffset ? fileOffsetMinutes : getUtcOffsetMinutes(startMs),
    originDevice: 'phone',
    autoPause: context.autoPause,
    race: null,
  };
}

async function buildRun(
  points: readonly TimedPoint[],
  track: Track,
  context: ConversionContext,
): Promise<Run | null> {
  const samples = readOwnSamples(points);
  if (samples) {
    const plan = createPlan(samples[0].t - samples[0].movingMs, track, context);
    const { t: endedAtMs, movingMs } = samples[samples.length - 1];
    const recording = { samples, keptSamples: samples, commands: [], movingMs, endedAtMs };
    // The file has only kept samples, so a ride in it is one that the runner kept.
    return { ...createRun(plan, { ...recording, sampleSource: 'import' }), areRidesKept: true };
  }
  const activity = prepareActivity(points, track);
  if (!activity) return null;
  return replayActivity(
    createPlan(activity.fixes[0].t, track, context),
    activity,
    context.yieldControl,
  );
}

function keepRides(run: Run): Run {
  const runWithRides = { ...run, areRidesKept: true };
  return { ...runWithRides, ...computeRunTotals(selectKeptSamples(runWithRides)) };
}

/** Judges an activity whose sport is missing or not understood by its speed. */
function findSpeedErrorCode({ distanceM, movingMs, isIndoor }: Run): FileErrorCode | null {
  const speedMps = computeAverageSpeedMps(distanceM, movingMs);
  if (speedMps > LIKELY_RIDE_SPEED_MPS) return 'likelyRide';
  return isIndoor && speedMps < MIN_INDOOR_RUN_SPEED_MPS ? 'otherSport' : null;
}

function classifyRun(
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

/** Turns a recorded track into one run, or into several when it spans days. */
export async function convertActivities(
  track: Track,
  context: ConversionContext,
): Promise<ImportItem[]> {
  const name = shortenName(track.name);
  const { sport, totals } = track;
  if (isOtherSport(sport) && !context.isForced)
    return [{ kind: 'rejected', errorCode: sport, name }];
  const activities = splitActivities(track.points);
  // Totals describe the whole activity, and not a part of it.
  const hasTotals =
    activities.length === 1 && !track.isPartial && totals && areTotalsPlausible(totals);
  const items: ImportItem[] = [];
  for (const points of activities) {
    const run = await buildRun(points, hasTotals ? track : { ...track, totals: null }, context);
    items.push(
      run ? classifyRun(run, track, context) : { kind: 'rejected', errorCode: 'noDistance', name },
    );
  }
  return items;
}
