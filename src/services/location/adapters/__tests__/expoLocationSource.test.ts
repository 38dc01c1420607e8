import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { interruptionNoticeModule } from '../../../../../modules/live-display/interruptionNotice';
import { flushPromises } from '../../../../../test/support/launchPhone';
import { createExpoLocationSource } from '../expoLocationSource';

jest.mock('../../../../../modules/live-display/interruptionNotice', () => ({
  interruptionNoticeModule: { storeText: jest.fn(), removeText: jest.fn() },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const TASK_NAME = 'pacegeist-run-tracking';
const FIX = { lat: 52, lon: 14, altM: 65.5, t: 1_700_000_000_000, accuracyM: 4 };

/** At this position, sea level is 41 m above the ellipsoid. */
const TRACKED_FIX = { ...FIX, altM: 24.5 };

const library = jest.mocked(Location);

function createLocation(coords = {}, timestamp = FIX.t) {
  return {
    timestamp,
    coords: {
      latitude: FIX.lat,
      longitude: FIX.lon,
      altitude: FIX.altM,
      accuracy: FIX.accuracyM,
      altitudeAccuracy: 3,
      heading: 90,
      speed: 3,
      ...coords,
    },
  };
}

function createFixture(task = { isRegistered: false }) {
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.hasStartedLocationUpdatesAsync.mockImplementation(async () => {
    const { isRegistered } = task;
    await flushPromises();
    return isRegistered;
  });
  library.startLocationUpdatesAsync.mockImplementation(async () => {
    task.isRegistered = true;
  });
  library.stopLocationUpdatesAsync.mockImplementation(async () => {
    task.isRegistered = false;
  });

  const source = createExpoLocationSource();
  const listener = { onFixes: jest.fn(), onError: jest.fn() };
  source.setTrackingListener(listener);
  return { source, listener, task };
}

function runTask(data, error = null) {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall;
  return executeTask({ data, error, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => jest.resetAllMocks());

describe('the tracking task', () => {
  test('is defined on creation', () => {
    createExpoLocationSource();
    expect(defineTask).toHaveBeenCalledWith(TASK_NAME, expect.any(Function));
  });

  test('is stopped on creation when a killed process left it registered', async () => {
    const { task } = createFixture({ isRegistered: true });
    await flushPromises();
    await flushPromises();
    expect(task.isRegistered).toBe(false);
  });

  test('fails without a listener', async () => {
    createExpoLocationSource();
    await expect(runTask({ locations: [] })).rejects.toThrow('setTrackingListener');
  });

  test('delivers a batch in arrival order with integer timestamps', async () => {
    const { listener } = createFixture();
    await runTask({ locations: [createLocation({}, FIX.t + 999.7), createLocation()] });
    expect(listener.onFixes.mock.calls).toEqual([
      [[{ ...TRACKED_FIX, t: FIX.t + 1000 }, TRACKED_FIX]],
    ]);
  });

  test.each([-1, 0, null])('omits a location whose accuracy is %s', async (accuracy) => {
    const { listener } = createFixture();
    await runTask({ locations: [createLocation({ accuracy }), createLocation()] });
    expect(listener.onFixes).toHaveBeenCalledWith([TRACKED_FIX]);
  });

  test.each([
    { altitude: 12, altitudeAccuracy: -1, altM: null },
    { altitude: 0, altitudeAccuracy: 0, altM: null },
    { altitude: null, altitudeAccuracy: null, altM: null },
    { altitude: 12, altitudeAccuracy: 0, altM: -29 },
    { altitude: 0, altitudeAccuracy: 3, altM: -41 },
    { altitude: -28, altitudeAccuracy: 3, altM: -69 },
  ])(
    'converts ellipsoidal altitude $altitude with accuracy $altitudeAccuracy to $altM',
    async ({ altM, ...coords }) => {
      const { listener } = createFixture();
      await runTask({ locations: [createLocation(coords)] });
      expect(listener.onFixes).toHaveBeenCalledWith([{ ...FIX, altM }]);
    },
  );

  test('finishes only after the listener has finished', async () => {
    const { listener } = createFixture();
    let isStored = false;
    listener.onFixes.mockImplementation(async () => {
      await flushPromises();
      isStored = true;
    });
    await runTask({ locations: [createLocation()] });
    expect(isStored).toBe(true);
  });

  test('reports a native error and keeps tracking', async () => {
    const { source, listener, task } = createFixture();
    await source.startTracking();
    await runTask({}, { code: 0, message: 'kCLErrorDomain' });
    await runTask({ locations: [createLocation()] });

    expect(listener.onError.mock.calls).toEqual([
      [new Error('Location update failed with code 0: kCLErrorDomain')],
    ]);
    expect(listener.onFixes.mock.calls).toEqual([[[TRACKED_FIX]]]);
    expect(task.isRegistered).toBe(true);
  });
});

describe('startTracking', () => {
  test('requests uninterrupted fitness updates with a foreground service', async () => {
    await createFixture().source.startTracking();
    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your run',
        notificationBody: 'GPS stays on until you finish.',
        killServiceOnDestroy: false,
      },
    });
  });

  test('rejects while location services are disabled', async () => {
    const { source, task } = createFixture();
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    await expect(source.startTracking()).rejects.toThrow('location services are disabled');
    expect(task.isRegistered).toBe(false);
  });

  test('stores the interruption notice', async () => {
    await createFixture().source.startTracking();
    expect(interruptionNoticeModule.storeText).toHaveBeenCalledWith(
      'Run interrupted',
      'Pacegeist was closed and is not recording. Tap to resume.',
    );
  });

  test('succeeds after a rejected attempt', async () => {
    const { source, task } = createFixture();
    library.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('App is in the background'));
    await expect(source.startTracking()).rejects.toThrow('App is in the background');
    await source.startTracking();
    expect(task.isRegistered).toBe(true);
  });

  test('is not cancelled by an earlier stop that is still pending', async () => {
    const { source, task } = createFixture();
    await source.startTracking();
    await Promise.all([source.stopTracking(), source.startTracking()]);
    expect(task.isRegistered).toBe(true);
  });
});

describe('stopTracking', () => {
  test('does not stop an unregistered task', async () => {
    await createFixture().source.stopTracking();
    expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('removes the interruption notice', async () => {
    const { source } = createFixture();
    await source.startTracking();
    interruptionNoticeModule.removeText.mockClear();
    await source.stopTracking();
    expect(interruptionNoticeModule.removeText).toHaveBeenCalledTimes(1);
  });

  test('stops once when two calls overlap', async () => {
    const { source } = createFixture();
    await source.startTracking();
    await Promise.all([source.stopTracking(), source.stopTracking()]);
    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

describe('watchFixes', () => {
  async function startWatching() {
    const [onFix, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
    library.watchPositionAsync.mockResolvedValue({ remove });
    const stopWatching = await createExpoLocationSource().watchFixes(onFix, onError);
    const [options, emitLocation, emitError] = library.watchPositionAsync.mock.lastCall;
    return { onFix, onError, remove, stopWatching, options, emitLocation, emitError };
  }

  test('requests the best accuracy without the network location dialog', async () => {
    const { options } = await startWatching();
    expect(options).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    });
  });

  test('delivers only locations that have an accuracy', async () => {
    const { onFix, emitLocation } = await startWatching();
    emitLocation(createLocation({ accuracy: -1 }));
    emitLocation(createLocation());
    expect(onFix.mock.calls).toEqual([[FIX]]);
  });

  test('reports a native failure as an Error', async () => {
    const { onError, emitError } = await startWatching();
    emitError('Location services are disabled');
    expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
  });

  test('removes the subscription when stopped', async () => {
    const { remove, stopWatching } = await startWatching();
    stopWatching();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
