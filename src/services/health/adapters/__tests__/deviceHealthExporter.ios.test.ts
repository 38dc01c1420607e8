import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { createRun, createSamples, START_TIME_MS } from '../../../../../test/support/factories';
import { deviceHealthExporter } from '../deviceHealthExporter';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  ComparisonPredicateOperator: { lessThan: 0 },
  WorkoutActivityType: { running: 37 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const { notDetermined, sharingDenied, sharingAuthorized } = HealthKit.AuthorizationStatus;
const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const RUN = createRun({ endedAt: '2026-05-13T12:00:05.000Z', samples: createSamples(2) });
const START_DATE = new Date(RUN.startedAt);
const END_DATE = new Date(RUN.endedAt);

const saveWorkoutRoute = jest.fn();

function createMetadata(identifier) {
  return { HKMetadataKeySyncIdentifier: identifier, HKMetadataKeySyncVersion: START_TIME_MS };
}

beforeEach(() => {
  jest.resetAllMocks();
  HealthKit.isHealthDataAvailableAsync.mockResolvedValue(true);
  HealthKit.authorizationStatusFor.mockReturnValue(sharingAuthorized);
  HealthKit.queryWorkoutSamples.mockResolvedValue([]);
  HealthKit.saveWorkoutSample.mockResolvedValue({ saveWorkoutRoute });
});

describe('permission', () => {
  test.each([
    [notDetermined, 'undetermined'],
    [sharingDenied, 'denied'],
    [sharingAuthorized, 'granted'],
  ])('reports authorization %i as %s without a prompt', async (authorization, expected) => {
    HealthKit.authorizationStatusFor.mockReturnValue(authorization);

    expect(await deviceHealthExporter.getStatus()).toBe(expected);
    expect(HealthKit.authorizationStatusFor).toHaveBeenCalledWith(WORKOUT_TYPE);
    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
  });

  test('requests write access only', async () => {
    await deviceHealthExporter.requestPermission();

    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toShare: [WORKOUT_TYPE, 'HKWorkoutRouteTypeIdentifier', DISTANCE_TYPE, HEART_RATE_TYPE],
    });
  });

  test('reports a refusal although requestAuthorization resolves to true', async () => {
    HealthKit.requestAuthorization.mockResolvedValue(true);
    HealthKit.authorizationStatusFor.mockReturnValue(sharingDenied);

    expect(await deviceHealthExporter.requestPermission()).toBe('denied');
  });

  test('requests nothing on a device without HealthKit', async () => {
    HealthKit.isHealthDataAvailableAsync.mockResolvedValue(false);

    expect(await deviceHealthExporter.requestPermission()).toBe('unavailable');
    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
  });

  test('opens the Health app', async () => {
    await deviceHealthExporter.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('exportRun', () => {
  test('saves a running workout with a sync identifier', async () => {
    await deviceHealthExporter.exportRun(RUN, null);

    const metadata = { ...createMetadata('run-1/workout'), HKIndoorWorkout: false };
    expect(HealthKit.saveWorkoutSample.mock.calls).toEqual([
      [37, [], START_DATE, END_DATE, { distance: 5000 }, metadata],
    ]);
  });

  test('saves the distance and each heart rate under its own sync identifier', async () => {
    await deviceHealthExporter.exportRun(RUN, null);

    const [first, second] = RUN.samples.map(({ t }) => new Date(t));
    expect(HealthKit.saveQuantitySample.mock.calls).toEqual([
      [DISTANCE_TYPE, 'm', 5000, START_DATE, END_DATE, createMetadata('run-1/distance')],
      [HEART_RATE_TYPE, 'count/min', 140, first, first, createMetadata('run-1/heartRate/0')],
      [HEART_RATE_TYPE, 'count/min', 141, second, second, createMetadata('run-1/heartRate/1')],
    ]);
  });

  test('saves the route, and marks a missing altitude as invalid', async () => {
    const samples = [RUN.samples[0], { ...RUN.samples[1], altM: null }];

    await deviceHealthExporter.exportRun({ ...RUN, samples }, null);

    expect(saveWorkoutRoute).toHaveBeenCalledWith([
      {
        date: new Date(START_TIME_MS),
        latitude: 52,
        longitude: 13,
        altitude: 40,
        horizontalAccuracy: 4,
        verticalAccuracy: 4,
        course: -1,
        speed: -1,
      },
      expect.objectContaining({ altitude: 0, verticalAccuracy: -1 }),
    ]);
  });

  test('marks an indoor run', async () => {
    await deviceHealthExporter.exportRun({ ...RUN, isIndoor: true, samples: [] }, null);

    expect(HealthKit.saveWorkoutSample.mock.lastCall.at(-1).HKIndoorWorkout).toBe(true);
  });

  test('saves no route for a run with no samples', async () => {
    await deviceHealthExporter.exportRun({ ...RUN, samples: [] }, null);

    expect(saveWorkoutRoute).not.toHaveBeenCalled();
  });

  test('saves only the workout for a runner who allows nothing else', async () => {
    HealthKit.authorizationStatusFor.mockImplementation((type) =>
      type === WORKOUT_TYPE ? sharingAuthorized : sharingDenied,
    );

    await deviceHealthExporter.exportRun(RUN, null);

    expect(HealthKit.saveWorkoutSample).toHaveBeenCalledTimes(1);
    expect(HealthKit.saveQuantitySample).not.toHaveBeenCalled();
    expect(saveWorkoutRoute).not.toHaveBeenCalled();
  });

  test('bounds the calls and the route of a 24-hour run', async () => {
    await deviceHealthExporter.exportRun({ ...RUN, samples: createSamples(86_400) }, null);

    expect(HealthKit.saveQuantitySample).toHaveBeenCalledTimes(1 + 300);
    expect(saveWorkoutRoute.mock.calls[0][0]).toHaveLength(10_000);
  });

  test('rejects a run that spans more than four days, and saves nothing', async () => {
    const run = { ...RUN, endedAt: '2026-05-17T12:00:01.000Z' };

    await expect(deviceHealthExporter.exportRun(run, null)).rejects.toThrow(RangeError);

    expect(HealthKit.saveQuantitySample).not.toHaveBeenCalled();
    expect(HealthKit.saveWorkoutSample).not.toHaveBeenCalled();
  });

  test('rejects when only the route fails', async () => {
    saveWorkoutRoute.mockRejectedValue(new Error('finishRoute failed'));

    await expect(deviceHealthExporter.exportRun(RUN, null)).rejects.toThrow('finishRoute failed');
  });
});

describe('replacing an export', () => {
  const earlierWorkout = { uuid: 'earlier-workout' };

  beforeEach(() => HealthKit.queryWorkoutSamples.mockResolvedValue([earlierWorkout]));

  /** Returns the filter of each deletion by its sample type. */
  async function exportRun(sampleCount) {
    await deviceHealthExporter.exportRun({ ...RUN, samples: createSamples(sampleCount) }, null);
    return Object.fromEntries(HealthKit.deleteObjects.mock.calls);
  }

  test("queries only earlier versions of the run's workout", async () => {
    await exportRun(2);

    expect(HealthKit.queryWorkoutSamples.mock.lastCall[0].filter.AND).toEqual([
      { metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'run-1/workout' } },
      {
        metadata: {
          withMetadataKey: 'HKMetadataKeySyncVersion',
          operatorType: 0,
          value: START_TIME_MS,
        },
      },
    ]);
  });

  test('deletes nothing when there is no earlier version', async () => {
    HealthKit.queryWorkoutSamples.mockResolvedValue([]);

    expect(await exportRun(2)).toEqual({});
  });

  test('deletes only the earlier route when every heart rate is replaced', async () => {
    expect(await exportRun(300)).toEqual({
      HKWorkoutRouteTypeIdentifier: { workout: earlierWorkout },
    });
  });

  test('deletes the heart rates that a shorter run does not replace', async () => {
    const filters = await exportRun(298);

    expect(filters[HEART_RATE_TYPE].OR.map(({ metadata }) => metadata.value)).toEqual([
      'run-1/heartRate/298',
      'run-1/heartRate/299',
    ]);
  });
});

test("deleteWorkout deletes each of the run's samples", async () => {
  const workout = { uuid: 'workout' };
  HealthKit.queryWorkoutSamples.mockResolvedValue([workout]);

  await deviceHealthExporter.deleteWorkout(RUN);

  expect(HealthKit.deleteObjects.mock.calls).toMatchObject([
    ['HKWorkoutRouteTypeIdentifier', { workout }],
    [HEART_RATE_TYPE, { OR: { length: 300 } }],
    [DISTANCE_TYPE, { metadata: { value: 'run-1/distance' } }],
    [WORKOUT_TYPE, { metadata: { value: 'run-1/workout' } }],
  ]);
});
