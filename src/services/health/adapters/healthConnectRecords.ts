import {
  type DistanceRecord,
  type ExerciseSessionRecord,
  ExerciseType,
  type HeartRateRecord,
  RecordingMethod,
} from 'react-native-health-connect';
import type { GeoPoint } from '../../../types/geo';
import { createTimestamp } from '../../../utils/timestamps';
import { createRecordId, type Workout } from '../createWorkout';

type CommonFields = Pick<DistanceRecord, 'startTime' | 'endTime' | 'metadata'>;

function createLength(lengthM: number): DistanceRecord['distance'] {
  return { value: lengthM, unit: 'meters' };
}

/** Health Connect keeps only the highest clientRecordVersion of each clientRecordId. */
function createCommonFields(workout: Workout, name: string): CommonFields {
  return {
    startTime: createTimestamp(workout.startMs),
    endTime: createTimestamp(workout.endMs),
    metadata: {
      clientRecordId: createRecordId(workout.runId, name),
      clientRecordVersion: workout.version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    },
  };
}

/**
 * The library's native side requires an altitude and both accuracies. A missing altitude repeats
 * a neighbouring one, so that it adds no climb, and the horizontal accuracy serves as both.
 */
function createExerciseRoute(track: readonly GeoPoint[]): ExerciseSessionRecord['exerciseRoute'] {
  let altitudeM = track.find(({ altM }) => altM !== null)?.altM ?? 0;
  const route = track.map(({ t, lat, lon, altM, accuracyM }) => {
    altitudeM = altM ?? altitudeM;
    return {
      time: createTimestamp(t),
      latitude: lat,
      longitude: lon,
      altitude: createLength(altitudeM),
      horizontalAccuracy: createLength(accuracyM),
      verticalAccuracy: createLength(accuracyM),
    };
  });
  return { route };
}

/** The library omits the route of a workout whose track is empty. */
export function createSessionRecord(workout: Workout, title?: string): ExerciseSessionRecord {
  return {
    ...createCommonFields(workout, 'workout'),
    recordType: 'ExerciseSession',
    exerciseType: workout.isIndoor ? ExerciseType.RUNNING_TREADMILL : ExerciseType.RUNNING,
    title,
    exerciseRoute: createExerciseRoute(workout.track),
  };
}

export function createDistanceRecord(workout: Workout): DistanceRecord {
  return {
    ...createCommonFields(workout, 'distance'),
    recordType: 'Distance',
    distance: createLength(workout.distanceM),
  };
}

export function createHeartRateRecord(workout: Workout): HeartRateRecord {
  return {
    ...createCommonFields(workout, 'heartRate'),
    recordType: 'HeartRate',
    samples: workout.heartRates.map(({ t, hr }) => ({
      time: createTimestamp(t),
      beatsPerMinute: hr,
    })),
  };
}
