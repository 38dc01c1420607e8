import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { createRun, createSamples, START_TIME_MS } from '../../../../../test/support/factories';
import { deviceHealthExporter } from '../deviceHealthExporter';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  deleteRecordsByTimeRange: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

const { SDK_AVAILABLE, SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;
const PERMISSIONS = [
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'ExerciseRoute' },
  { accessType: 'write', recordType: 'Distance' },
  { accessType: 'write', recordType: 'HeartRate' },
];
const RUN = createRun({ endedAt: '2026-05-13T12:00:05.000Z', samples: createSamples(2) });

function createCommonFields(clientRecordId) {
  return {
    startTime: RUN.startedAt,
    endTime: RUN.endedAt,
    metadata: { clientRecordId, clientRecordVersion: START_TIME_MS, recordingMethod: 1 },
  };
}

/** Returns the records of each insertRecords call. */
async function exportRun(run, route = null) {
  await deviceHealthExporter.exportRun(run, route);
  return HealthConnect.insertRecords.mock.calls.map(([records]) => records);
}

beforeEach(() => {
  jest.resetAllMocks();
  HealthConnect.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  HealthConnect.getGrantedPermissions.mockResolvedValue(PERMISSIONS);
});

describe('permission', () => {
  test.each([SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED])(
    'creates no client at SDK status %i',
    async (sdkStatus) => {
      HealthConnect.getSdkStatus.mockResolvedValue(sdkStatus);

      expect(await deviceHealthExporter.requestPermission()).toBe('unavailable');
      expect(HealthConnect.initialize).not.toHaveBeenCalled();
    },
  );

  test('initializes the client before it reads the permissions', async () => {
    expect(await deviceHealthExporter.getStatus()).toBe('granted');
    expect(HealthConnect.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      HealthConnect.getGrantedPermissions.mock.invocationCallOrder[0],
    );
  });

  test.each([
    ['granted', PERMISSIONS],
    ['denied', PERMISSIONS.slice(1)],
  ])('requests write access only, and reports %s', async (expected, grantedPermissions) => {
    HealthConnect.getGrantedPermissions
      .mockResolvedValueOnce([])
      .mockResolvedValue(grantedPermissions);

    expect(await deviceHealthExporter.requestPermission()).toBe(expected);
    expect(HealthConnect.requestPermission).toHaveBeenCalledWith(PERMISSIONS);
  });

  test('does not prompt again for the optional types', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([PERMISSIONS[0]]);

    expect(await deviceHealthExporter.requestPermission()).toBe('granted');
    expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
  });

  test('opens Health Connect', async () => {
    await deviceHealthExporter.openSettings();

    expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the store page of a Health Connect that is missing or outdated', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

    await deviceHealthExporter.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});

describe('exportRun', () => {
  test('inserts a running session with its track and the name of its route', async () => {
    const [sessions] = await exportRun(RUN, { name: 'Park Loop' });

    const firstLocation = {
      time: '2026-05-13T12:00:00.000Z',
      latitude: 52,
      longitude: 13,
      altitude: { value: 40, unit: 'meters' },
      horizontalAccuracy: { value: 4, unit: 'meters' },
      verticalAccuracy: { value: 4, unit: 'meters' },
    };
    expect(sessions).toEqual([
      {
        ...createCommonFields('run-1/workout'),
        recordType: 'ExerciseSession',
        exerciseType: 56,
        title: 'Park Loop',
        exerciseRoute: { route: [firstLocation, expect.objectContaining({ latitude: 52.000027 })] },
      },
    ]);
  });

  test('inserts the distance and the heart rate in separate calls', async () => {
    const [, distances, heartRates] = await exportRun(RUN);

    expect(distances).toEqual([
      {
        ...createCommonFields('run-1/distance'),
        recordType: 'Distance',
        distance: { value: 5000, unit: 'meters' },
      },
    ]);
    expect(heartRates).toEqual([
      {
        ...createCommonFields('run-1/heartRate'),
        recordType: 'HeartRate',
        samples: [
          { time: '2026-05-13T12:00:00.000Z', beatsPerMinute: 140 },
          { time: '2026-05-13T12:00:01.000Z', beatsPerMinute: 141 },
        ],
      },
    ]);
  });

  test.each([
    { altitudesM: [null, 35, null, 37], expected: [35, 35, 35, 37] },
    { altitudesM: [null, null, null, null], expected: [0, 0, 0, 0] },
  ])('fills the altitudes $altitudesM', async ({ altitudesM, expected }) => {
    const samples = createSamples(4).map((sample, index) => ({
      ...sample,
      altM: altitudesM[index],
    }));

    const [[session]] = await exportRun({ ...RUN, samples });

    expect(session.exerciseRoute.route.map(({ altitude }) => altitude.value)).toEqual(expected);
  });

  test('inserts an indoor run as a treadmill session', async () => {
    const [[session]] = await exportRun({ ...RUN, isIndoor: true, samples: [] });

    expect(session.exerciseType).toBe(HealthConnect.ExerciseType.RUNNING_TREADMILL);
  });

  test('neither inserts nor deletes heart rates for a run that has none', async () => {
    const insertions = await exportRun({ ...RUN, samples: [] });

    expect(insertions.map(([record]) => record.recordType)).toEqual([
      'ExerciseSession',
      'Distance',
    ]);
    expect(HealthConnect.deleteRecordsByTimeRange).not.toHaveBeenCalled();
  });

  test('deletes the heart rates when a trim leaves them all out', async () => {
    const samples = [RUN.samples[0], { ...RUN.samples[1], hr: null }];

    await exportRun({ ...RUN, samples, trim: { startMs: samples[1].t, endMs: samples[1].t } });

    expect(HealthConnect.deleteRecordsByTimeRange.mock.calls).toEqual([
      ['HeartRate', { operator: 'between', startTime: RUN.startedAt, endTime: RUN.endedAt }],
    ]);
  });

  test('inserts only the session for a runner who allows nothing else', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([PERMISSIONS[0]]);

    expect(await exportRun(RUN)).toMatchObject([
      [{ recordType: 'ExerciseSession', exerciseRoute: { route: [] } }],
    ]);
  });

  test('bounds the records of a 24-hour run', async () => {
    const [[session], , [heartRate]] = await exportRun({ ...RUN, samples: createSamples(86_400) });

    const times = session.exerciseRoute.route.map(({ time }) => Date.parse(time));
    expect(times).toHaveLength(5000);
    expect(new Set(times).size).toBe(5000);
    expect(times.at(-1)).toBeLessThan(Date.parse(session.endTime));
    expect(heartRate.samples).toHaveLength(5000);
  });
});

test("deleteWorkout deletes each of the run's records by its client id", async () => {
  await deviceHealthExporter.deleteWorkout({ ...RUN, avgHr: 140 });

  expect(HealthConnect.deleteRecordsByUuids.mock.calls).toEqual([
    ['ExerciseSession', [], ['run-1/workout']],
    ['Distance', [], ['run-1/distance']],
    ['HeartRate', [], ['run-1/heartRate']],
  ]);
});
