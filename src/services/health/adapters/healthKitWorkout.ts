import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  type LocationForSaving,
  type PredicateWithMetadataKey,
  queryWorkoutSamples,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { millisecondsInDay } from 'date-fns/constants';
import type { GeoPoint } from '../../../types/geo';
import type { Run } from '../../../types/run';
import { createRecordId, createWorkout, type Workout, type WorkoutLimits } from '../createWorkout';

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
export const WRITTEN_TYPES = [WORKOUT_TYPE, ROUTE_TYPE, DISTANCE_TYPE, HEART_RATE_TYPE] as const;

/** The library's generated `HKSyncIdentifier` and `HKSyncVersion` would be custom metadata. */
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

/** The library saves one heart rate per call, and all calls share the export's timeout. */
const LIMITS: WorkoutLimits = { maxTrackPointCount: 10_000, maxHeartRateCount: 300 };

/** For a longer sample, HealthKit raises an Objective-C exception that crashes the app. */
const MAX_DURATION_MS = 4 * millisecondsInDay;

/** Core Location's value for a course, speed or accuracy that is not known. */
const UNKNOWN_VALUE = -1;

function canWrite(type: (typeof WRITTEN_TYPES)[number]): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

/** HealthKit keeps only the highest version of each identifier. */
function createSyncMetadata(workout: Workout, name: string): Record<string, string | number> {
  return {
    [SYNC_IDENTIFIER_KEY]: createRecordId(workout, name),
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

function createIdentifierFilter(
  workout: Workout,
  name: string,
): { metadata: PredicateWithMetadataKey } {
  return {
    metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: createRecordId(workout, name) },
  };
}

/** Deletes what the new version would not replace: the route, and any surplus heart rates. */
async function deleteOutdatedSamples(workout: Workout): Promise<void> {
  const earlierVersionPredicate = {
    withMetadataKey: SYNC_VERSION_KEY,
    operatorType: ComparisonPredicateOperator.lessThan,
    value: workout.version,
  };
  // An app can query its own samples without read access.
  const [earlierWorkout] = await queryWorkoutSamples({
    limit: 1,
    filter: {
      AND: [createIdentifierFilter(workout, 'workout'), { metadata: earlierVersionPredicate }],
    },
  });
  if (!earlierWorkout) return;

  if (canWrite(ROUTE_TYPE)) await deleteObjects(ROUTE_TYPE, { workout: earlierWorkout });
  const surplusFilters = Array.from({ length: LIMITS.maxHeartRateCount }, (_, index) =>
    createIdentifierFilter(workout, `heartRate/${index}`),
  ).slice(workout.heartRates.length);
  if (surplusFilters.length > 0 && canWrite(HEART_RATE_TYPE)) {
    await deleteObjects(HEART_RATE_TYPE, { OR: surplusFilters });
  }
}

export async function writeWorkout(run: Run): Promise<void> {
  const workout = createWorkout(run, LIMITS);
  const durationMs = workout.endMs - workout.startMs;
  if (durationMs > MAX_DURATION_MS) {
    throw new RangeError(`durationMs must be at most ${MAX_DURATION_MS}, received ${durationMs}`);
  }
  await deleteOutdatedSamples(workout);
  // Also for 0 m, which replaces the distance of an earlier export.
  if (canWrite(DISTANCE_TYPE)) await saveDistance(workout);
  if (canWrite(HEART_RATE_TYPE)) await saveHeartRates(workout);
  // Last, because the library cannot give the workout's route a sync identifier.
  await saveWorkout(workout);
}
