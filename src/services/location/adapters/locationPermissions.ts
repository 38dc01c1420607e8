import * as Location from 'expo-location';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationAccess, LocationPermissions } from '../LocationSource';

const NOTIFICATION_PERMISSION_MIN_API_LEVEL = 33;
const LOCATION_SETTINGS_ACTION = 'android.settings.LOCATION_SOURCE_SETTINGS';

async function getForegroundAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'disabled';
  }
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    return status === Location.PermissionStatus.DENIED ? 'denied' : 'undetermined';
  }
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

/** A refusal hides the run's notifications but does not affect recording. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_MIN_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

/**
 * Resolves to false when the system refused without a prompt. iOS prompts once per installation,
 * but expo-location reports canAskAgain after every launch. A visible prompt changes the app state.
 */
async function promptForBackgroundAccess(): Promise<boolean> {
  let wasPromptShown = false;
  const subscription = AppState.addEventListener('change', () => {
    wasPromptShown = true;
  });
  try {
    const { granted } = await Location.requestBackgroundPermissionsAsync();
    return granted || wasPromptShown;
  } finally {
    subscription.remove();
  }
}

export async function getPermissions(): Promise<LocationPermissions> {
  const [foreground, background] = await Promise.all([
    getForegroundAccess(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  return { foreground, isBackgroundGranted: background.granted };
}

export async function requestPermissions(): Promise<LocationPermissions> {
  // With approximate access, Android's prompt offers the change to precise location.
  if ((await getForegroundAccess()) !== 'granted') {
    await Location.requestForegroundPermissionsAsync();
  }
  const permissions = await getPermissions();
  if (permissions.foreground === 'granted') {
    await requestNotificationPermission();
  }
  return permissions;
}

export async function requestBackgroundPermission(): Promise<LocationPermissions> {
  const { canAskAgain } = await Location.getBackgroundPermissionsAsync();
  const isAnswered = canAskAgain && (await promptForBackgroundAccess());
  if (!isAnswered) {
    await Linking.openSettings();
  }
  return getPermissions();
}

/** iOS has no public link to its Location Services switch, so it always opens the app's page. */
export function openSettings(access: LocationAccess): Promise<void> {
  return access === 'disabled' && Platform.OS === 'android'
    ? Linking.sendIntent(LOCATION_SETTINGS_ACTION)
    : Linking.openSettings();
}
