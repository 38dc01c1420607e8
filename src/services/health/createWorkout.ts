import { convertRunToSeaLevel } from '../../engine/geo/geoid';
import { hasPosition } from '../../engine/samples/intervals';
import { getKeptRun } from '../../engine/samples/keptSamples';
import type { GeoPoint } from '../../types/geo';
import type { Run } from '../../types/run';
import type { Sample } from '../../types/sample';

const MIN_TRACK_POINT_COUNT = 2;

/** Health Connect rejects a whole record for one heart rate outside this range. */
const MIN_HR = 1;
const MAX_HR = 300;

type HeartRateSample = Sample & { hr: number };

export interface WorkoutLimits {
  maxTrackPointCount: number;
  maxHeartRateCount: number;
}

/** The kept part of a run, in the form that both health stores accept. */
export interface Workout {
  runId: string;
  /** Increases with each export of the run. */
  version: number;
  startMs: number;
  /** Later than startMs and than every sample. */
  endMs: number;
  distanceM: number;
  isIndoor: boolean;
  track: readonly GeoPoint[];
  heartRates: readonly HeartRateSample[];
}

/** Returns at most maxCount evenly spaced items, including the first and the last. */
function downsampleItems<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  const stride = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * stride)]);
}

function hasValidHeartRate(sample: Sample): sample is HeartRateSample {
  return sample.hr !== null && sample.hr >= MIN_HR && sample.hr <= MAX_HR;
}

export function createWorkout(storedRun: Run, limits: WorkoutLimits): Workout {
  const run = convertRunToSeaLevel(getKeptRun(storedRun));
  const startMs = Date.parse(run.startedAt);
  const samples = run.samples.filter(({ t }) => t >= startMs);
  const lastSampleMs = samples.at(-1)?.t ?? startMs;
  const trackPoints = samples.filter(hasPosition);
  const hasTrack = !run.isIndoor && trackPoints.length >= MIN_TRACK_POINT_COUNT;
  return {
    runId: run.id,
    version: Date.parse(run.updatedAt),
    startMs,
    endMs: Math.max(Date.parse(run.endedAt), lastSampleMs + 1),
    distanceM: run.distanceM,
    isIndoor: run.isIndoor,
    track: hasTrack ? downsampleItems(trackPoints, limits.maxTrackPointCount) : [],
    heartRates: downsampleItems(samples.filter(hasValidHeartRate), limits.maxHeartRateCount),
  };
}

/** The id under which each export of the run replaces the record called `name`. */
export function createRecordId(runId: string, name: string): string {
  return `${runId}/${name}`;
}
