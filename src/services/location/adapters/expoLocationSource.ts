import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { interruptionNoticeModule } from '../../../../modules/live-display/interruptionNotice';
import { convertPointToSeaLevel } from '../../../engine/geo/geoid';
import { t } from '../../../i18n';
import type { GeoPoint } from '../../../types/geo';
import type { LocationSource, TrackingListener } from '../LocationSource';
import { convertLocationToFix } from './locationConversion';
import {
  getPermissions,
  openSettings,
  requestBackgroundPermission,
  requestPermissions,
} from './locationPermissions';

/** The native side persists this name across launches and app updates. */
const TRACKING_TASK_NAME = 'pacegeist-run-tracking';

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Auto-pause needs fixes at a standstill too.
  distanceInterval: 0,
  // In milliseconds, for Android only. Its default of 500 would double the stored samples.
  timeInterval: 1000,
};

interface TrackingTaskData {
  locations: Location.LocationObject[];
}

async function deliverTaskEvent(
  { data, error }: TaskManagerTaskBody<TrackingTaskData>,
  listener: TrackingListener | null,
): Promise<void> {
  if (listener === null) {
    throw new Error(`Task ${TRACKING_TASK_NAME} ran before setTrackingListener was called`);
  }
  if (error) {
    listener.onError(new Error(`Location update failed with code ${error.code}: ${error.message}`));
    return;
  }
  const fixes = data.locations.map(convertLocationToFix).filter((fix) => fix !== null);
  // On both platforms, the task reports heights above the WGS 84 ellipsoid.
  await listener.onFixes(fixes.map(convertPointToSeaLevel));
}

/** Never record these fixes: their altitudes are above sea level on iOS, but not on Android. */
async function watchFixes(
  onFix: (fix: GeoPoint) => void,
  onError: (error: Error) => void,
): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    // Android's dialog offers network location, and declining it would reject the GPS request too.
    { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
    (location) => {
      const fix = convertLocationToFix(location);
      if (fix !== null) {
        onFix(fix);
      }
    },
    (reason) => onError(new Error(reason)),
  );
  return () => subscription.remove();
}

async function startTrackingTask(): Promise<void> {
  // Android would accept the registration and deliver nothing.
  if (!(await Location.hasServicesEnabledAsync())) {
    throw new Error('Cannot start tracking while location services are disabled');
  }
  await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
    ...FIX_OPTIONS,
    activityType: Location.ActivityType.Fitness,
    // The native default is true, which lets iOS end the updates during a long stop.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('location.notificationTitle'),
      notificationBody: t('location.notificationBody'),
      killServiceOnDestroy: false,
    },
  });
  await interruptionNoticeModule?.storeText(
    t('location.interruptedTitle'),
    t('location.interruptedBody'),
  );
}

async function stopTrackingTask(): Promise<void> {
  await interruptionNoticeModule?.removeText();
  // Stopping an unregistered task throws.
  if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  }
}

/**
 * Call this once and set the tracking listener at the module scope of the entry point. The system
 * can launch the app without a UI to run the task.
 */
export function createExpoLocationSource(): LocationSource {
  let trackingListener: TrackingListener | null = null;
  // Stopping takes several native calls. A start between them would be cancelled by the last.
  const registrationMutex = new Mutex();
  const stopTracking = (): Promise<void> => registrationMutex.runExclusive(stopTrackingTask);

  defineTask<TrackingTaskData>(TRACKING_TASK_NAME, (event) =>
    deliverTaskEvent(event, trackingListener),
  );
  // The system restores the task of a killed process, but no run is in progress to receive it.
  stopTracking().catch((error: Error) => trackingListener?.onError(error));

  return {
    getPermissions,
    requestPermissions,
    requestBackgroundPermission,
    openSettings,
    watchFixes,
    setTrackingListener: (listener) => {
      trackingListener = listener;
    },
    startTracking: () => registrationMutex.runExclusive(startTrackingTask),
    stopTracking,
  };
}
