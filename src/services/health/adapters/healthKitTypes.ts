import { AuthorizationStatus, authorizationStatusFor } from '@kingstinct/react-native-healthkit';

export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
export const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';
export const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
export const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
export const WRITTEN_TYPES = [WORKOUT_TYPE, ROUTE_TYPE, DISTANCE_TYPE, HEART_RATE_TYPE] as const;

/** The library's generated `HKSyncIdentifier` and `HKSyncVersion` would be custom metadata. */
export const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
export const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

/** The library saves one heart rate per call, and all calls share the export's timeout. */
export const MAX_HEART_RATE_COUNT = 300;

export function canWrite(type: (typeof WRITTEN_TYPES)[number]): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}
