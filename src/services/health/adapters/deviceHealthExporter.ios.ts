import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailableAsync,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { PermissionStatus } from '../../../types/permission';
import type { HealthExporter } from '../HealthExporter';
import { deleteWorkout } from './healthKitDeletion';
import { WORKOUT_TYPE, WRITTEN_TYPES } from './healthKitTypes';
import { writeWorkout } from './healthKitWorkout';

const HEALTH_APP_URL = 'x-apple-health://';

const PERMISSION_STATUSES: Record<AuthorizationStatus, PermissionStatus> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

async function getStatus(): Promise<PermissionStatus> {
  if (!(await isHealthDataAvailableAsync())) return 'unavailable';
  return PERMISSION_STATUSES[authorizationStatusFor(WORKOUT_TYPE)];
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

  exportRun: writeWorkout,
  deleteWorkout,
};
