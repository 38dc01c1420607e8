import { millisecondsInSecond } from 'date-fns/constants';
import { createRun } from '../../engine/createRun';
import type { RunPlan } from '../../types/liveRun';
import type { Run } from '../../types/run';
import { createTimestamp, getUtcOffsetMinutes } from '../../utils/timestamps';
import { isOtherSport } from '../formats/sports';
import { type ConversionContext, type ImportItem, shortenName } from '../ImportItem';
import { type ActivityTotals, MIN_TIME_MS, type TimedPoint, type Track } from '../Track';
import { classifyRun } from './classifyRun';
import { prepareActivity } from './prepareActivity';
import { readOwnSamples } from './readOwnSamples';
import { replayActivity } from './replayActivity';
import { splitActivities } from './splitActivities';

/** Slower totals are in the wrong unit. */
const MIN_TOTALS_SPEED_MPS = 0.1;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function areTotalsPlausible({ startMs, durationMs, distanceM }: ActivityTotals): boolean {
  const speedMps = (distanceM * millisecondsInSecond) / durationMs;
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

/** Turns a recorded track into one run, or into several when it spans days. */
export async function convertActivities(
  track: Track,
  context: ConversionContext,
): Promise<ImportItem[]> {
  const name = shortenName(track.name);
  const { sport, totals } = track;
  if (isOtherSport(sport) && !context.isForced) {
    return [{ kind: 'rejected', errorCode: sport, name }];
  }
  const activities = splitActivities(track.points);
  if (track.points.length > 0 && activities[0].length === 0) {
    return [{ kind: 'rejected', errorCode: 'noDate', name }];
  }
  // Totals describe the whole activity, and not a part of it.
  const hasTotals = activities.length === 1 && totals && areTotalsPlausible(totals);
  const items: ImportItem[] = [];
  for (const points of activities) {
    const run = await buildRun(points, hasTotals ? track : { ...track, totals: null }, context);
    items.push(
      run ? classifyRun(run, track, context) : { kind: 'rejected', errorCode: 'noDistance', name },
    );
  }
  return items;
}
