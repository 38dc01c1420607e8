import { Linking } from 'react-native';
import {
  deleteRecordsByTimeRange,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { PermissionStatus } from '../../../types/permission';
import type { Run } from '../../../types/run';
import { createRecordId, createWorkout, type Workout, type WorkoutLimits } from '../createWorkout';
import type { HealthExporter } from '../HealthExporter';
import {
  createDistanceRecord,
  createHeartRateRecord,
  createSessionRecord,
} from './healthConnectRecords';

const WRITTEN_TYPES = ['ExerciseSession', 'ExerciseRoute', 'Distance', 'HeartRate'] as const;

/** Health Connect limits a record to 1 MB. */
const LIMITS: WorkoutLimits = { maxTrackPointCount: 5000, maxHeartRateCount: 5000 };

const STORE_PAGE_URL = 'market://details?id=com.google.android.apps.healthdata';

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

/** Also initializes the client, which every call except getSdkStatus requires. */
async function getWritableTypes(): Promise<string[]> {
  await initialize();
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
}

async function getStatus(): Promise<PermissionStatus> {
  if (!(await isAvailable())) return 'unavailable';
  return (await getWritableTypes()).includes('ExerciseSession') ? 'granted' : 'undetermined';
}

async function writeHeartRates(workout: Workout, run: Run): Promise<void> {
  if (workout.heartRates.length > 0) {
    await insertRecords([createHeartRateRecord(workout)]);
  } else if (run.samples.some(({ hr }) => hr !== null)) {
    // An earlier export can hold heart rates that are now left out. Deleting by id fails when there
    // is no record. A time range does not, and matches only this app's records.
    await deleteRecordsByTimeRange('HeartRate', {
      operator: 'between',
      startTime: run.startedAt,
      endTime: run.endedAt,
    });
  }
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

  async openSettings() {
    if (await isAvailable()) openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE_URL);
  },

  async exportRun(run, route) {
    const writableTypes = await getWritableTypes();
    const workout = createWorkout(run, LIMITS);
    const track = writableTypes.includes('ExerciseRoute') ? workout.track : [];

    // insertRecords accepts only one record type per call.
    await insertRecords([createSessionRecord({ ...workout, track }, run.name ?? route?.name)]);
    // Also for 0 m, which replaces the distance of an earlier export.
    if (writableTypes.includes('Distance')) await insertRecords([createDistanceRecord(workout)]);
    if (writableTypes.includes('HeartRate')) await writeHeartRates(workout, run);
  },

  async deleteWorkout({ id, avgHr }) {
    const writableTypes = await getWritableTypes();
    await deleteRecordsByUuids('ExerciseSession', [], [createRecordId(id, 'workout')]);
    if (writableTypes.includes('Distance')) {
      await deleteRecordsByUuids('Distance', [], [createRecordId(id, 'distance')]);
    }
    if (avgHr !== null && writableTypes.includes('HeartRate')) {
      await deleteRecordsByUuids('HeartRate', [], [createRecordId(id, 'heartRate')]);
    }
  },
};
