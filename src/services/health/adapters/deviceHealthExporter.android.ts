import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { PermissionStatus } from '../../../types/permission';
import { createWorkout, type WorkoutLimits } from '../createWorkout';
import type { HealthExporter } from '../HealthExporter';
import {
  createDistanceRecord,
  createHeartRateRecord,
  createSessionRecord,
} from './healthConnectRecords';

const WRITTEN_TYPES = ['ExerciseSession', 'ExerciseRoute', 'Distance', 'HeartRate'] as const;

/** Health Connect limits a record to 1 MB. */
const LIMITS: WorkoutLimits = { maxTrackPointCount: 5000, maxHeartRateCount: 5000 };

/** Also initializes the client, which every call except getSdkStatus requires. */
async function getWritableTypes(): Promise<string[]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
}

async function getStatus(): Promise<PermissionStatus> {
  if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
  return (await getWritableTypes()).includes('ExerciseSession') ? 'granted' : 'undetermined';
}

export const deviceHealthExporter: HealthExporter = {
  getStatus,

  async requestPermission() {
    const status = await getStatus();
    if (status !== 'undetermined') return status;
    await requestPermission(
      WRITTEN_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
    );
    return (await getStatus()) === 'granted' ? 'granted' : 'denied';
  },

  openSettings: () => Promise.resolve(openHealthConnectSettings()),

  async exportRun(run, route) {
    const writableTypes = await getWritableTypes();
    const workout = createWorkout(run, LIMITS);
    const track = writableTypes.includes('ExerciseRoute') ? workout.track : [];

    // insertRecords accepts only one record type per call.
    await insertRecords([createSessionRecord({ ...workout, track }, run.name ?? route?.name)]);
    if (workout.distanceM > 0 && writableTypes.includes('Distance')) {
      await insertRecords([createDistanceRecord(workout)]);
    }
    if (workout.heartRates.length > 0 && writableTypes.includes('HeartRate')) {
      await insertRecords([createHeartRateRecord(workout)]);
    }
  },
};
