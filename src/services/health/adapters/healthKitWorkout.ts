import {
  type LocationForSaving,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { millisecondsInDay } from 'date-fns/constants';
import type { GeoPoint } from '../../../types/geo';
import type { Run } from '../../../types/run';
import { createRecordId, createWorkout, type Workout, type WorkoutLimits } from '../createWorkout';
import { deleteOutdatedSamples } from './healthKitDeletion';
import {
  canWrite,
  DISTANCE_TYPE,
  HEART_RATE_TYPE,
  MAX_HEART_RATE_COUNT,
  ROUTE_TYPE,
  SYNC_IDENTIFIER_KEY,
  SYNC_VERSION_KEY,
} from './healthKitTypes';

const LIMITS: WorkoutLimits = {
  maxTrackPointCount: 10_000,
  maxHeartRateCount: MAX_HEART_RATE_COUNT,
};

/** For a longer sample, HealthKit raises an Objective-C exception that crashes the app. */
const MAX_DURATION_MS = 4 * millisecondsInDay;

/** Core Location's value for a course, speed or accuracy that is not known. */
const UNKNOWN_VALUE = -1;

/** HealthKit keeps only the highest version of each identifier. */
function createSyncMetadata(workout: Workout, name: string): Record<string, string | number> {
  return {
    [SYNC_IDENTIFIER_KEY]: createRecordId(workout.runId, name),
    [SYNC_VERSION_KEY]: workout.version,
  };
}

/** A run stores no vertical accuracy, so the horizontal one stands in for it. */
function createLocation({ t, lat, lon, altM, accuracyM }: GeoPoint): LocationForSaving {
  return {
    date: new Date(t),
    latitude: lat,
    longitude: lon,
    altitude: altM ?? 0,
    horizontalAccuracy: accuracyM,
    verticalAccuracy: altM === null ? UNKNOWN_VALUE : accuracyM,
    course: UNKNOWN_VALUE,
    speed: UNKNOWN_VALUE,
  };
}

async function saveDistance(workout: Workout): Promise<void> {
  const { distanceM, startMs, endMs } = workout;
  await saveQuantitySample(
    DISTANCE_TYPE,
    'm',
    distanceM,
    new Date(startMs),
    new Date(endMs),
    createSyncMetadata(workout, 'distance'),
  );
}

async function saveHeartRates(workout: Workout): Promise<void> {
  await Promise.all(
    workout.heartRates.map(({ t, hr }, index) => {
      const date = new Date(t);
      const metadata = createSyncMetadata(workout, `heartRate/${index}`);
      return saveQuantitySample(HEART_RATE_TYPE, 'count/min', hr, date, date, metadata);
    }),
  );
}

async function saveWorkout(workout: Workout): Promise<void> {
  const savedWorkout = await saveWorkoutSample(
    WorkoutActivityType.running,
    // Quantities passed here would all receive the workout's sync identifier.
    [],
    new Date(workout.startMs),
    new Date(workout.endMs),
    { distance: workout.distanceM },
    { ...createSyncMetadata(workout, 'workout'), HKIndoorWorkout: workout.isIndoor },
  );
  if (workout.track.length > 0 && canWrite(ROUTE_TYPE)) {
    await savedWorkout.saveWorkoutRoute(workout.track.map(createLocation));
  }
}

export async function writeWorkout(run: Run): Promise<void> {
  const workout = createWorkout(run, LIMITS);
  const durationMs = workout.endMs - workout.startMs;
  if (durationMs > MAX_DURATION_MS) {
    throw new RangeError(`durationMs must be at most ${MAX_DURATION_MS}, received ${durationMs}`);
  }
  await deleteOutdatedSamples(run.id, workout.version, workout.heartRates.length);
  // Also for 0 m, which replaces the distance of an earlier export.
  if (canWrite(DISTANCE_TYPE)) await saveDistance(workout);
  if (canWrite(HEART_RATE_TYPE)) await saveHeartRates(workout);
  // Last, because the library cannot give the workout's route a sync identifier.
  await saveWorkout(workout);
}
