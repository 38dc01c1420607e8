import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailableAsync,
  type LocationForSaving,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { millisecondsInDay } from 'date-fns/constants';
import { Linking } from 'react-native';
import type { GeoPoint } from '../../../types/geo';
import type { PermissionStatus } from '../../../types/permission';
import { createWorkout, type Workout, type WorkoutLimits } from '../createWorkout';
import type { HealthExporter } from '../HealthExporter';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const WRITTEN_TYPES = [WORKOUT_TYPE, ROUTE_TYPE, DISTANCE_TYPE, HEART_RATE_TYPE] as const;

/** The library saves one heart rate per call, and all calls share the export's timeout. */
const LIMITS: WorkoutLimits = { maxTrackPointCount: 10_000, maxHeartRateCount: 300 };

/** For a longer sample, HealthKit raises an Objective-C exception that crashes the app. */
const MAX_DURATION_MS = 4 * millisecondsInDay;

/** Core Location's value for a course, speed or accuracy that is not known. */
const UNKNOWN_VALUE = -1;

const HEALTH_APP_URL = 'x-apple-health://';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

function canWrite(type: (typeof WRITTEN_TYPES)[number]): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

async function getStatus(): Promise<PermissionStatus> {
  if (!(await isHealthDataAvailableAsync())) return 'unavailable';
  return PERMISSION_STATUSES[authorizationStatusFor(WORKOUT_TYPE)];
}

/**
 * HealthKit keeps only the highest version of each identifier. The library passes keys unchanged,
 * so its generated `HKSyncIdentifier` and `HKSyncVersion` would be stored as custom metadata.
 */
function createSyncMetadata(workout: Workout, name: string): Record<string, string | number> {
  return {
    HKMetadataKeySyncIdentifier: `${workout.runId}/${name}`,
    HKMetadataKeySyncVersion: workout.version,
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
    createSyncMetadata(workout, 'workout'),
  );
  if (workout.track.length > 0 && canWrite(ROUTE_TYPE)) {
    await savedWorkout.saveWorkoutRoute(workout.track.map(createLocation));
  }
}

export const deviceHealthExporter: HealthExporter = {
  getStatus,

  async requestPermission() {
    // The result says only that the request completed, not what the runner chose.
    if (await isHealthDataAvailableAsync()) await requestAuthorization({ toShare: WRITTEN_TYPES });
    return getStatus();
  },

  async openSettings() {
    await Linking.openURL(HEALTH_APP_URL);
  },

  async exportRun(run) {
    const workout = createWorkout(run, LIMITS);
    const durationMs = workout.endMs - workout.startMs;
    if (durationMs > MAX_DURATION_MS) {
      throw new RangeError(`durationMs must be at most ${MAX_DURATION_MS}, received ${durationMs}`);
    }
    if (workout.distanceM > 0 && canWrite(DISTANCE_TYPE)) await saveDistance(workout);
    if (canWrite(HEART_RATE_TYPE)) await saveHeartRates(workout);
    // Last, because the library cannot give the workout's route a sync identifier.
    await saveWorkout(workout);
  },
};
