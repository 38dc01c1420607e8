// Expo compiles only this file. The hook lets it load the TypeScript plugins and theme.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import type { MapsExtra } from './src/config/maps';
import type { PrivacyExtra } from './src/config/privacy';
import { COLORS } from './src/theme/colors';

const APP_ID = 'app.pacegeist';

/** Ten years of runs take about 300 MB. The limit reserves no space. */
const DATABASE_SIZE_MB = 1024;

/** Health Connect requires Android 8. */
const ANDROID_MIN_SDK_VERSION = 26;

const USAGE_DESCRIPTIONS = {
  location: 'Pacegeist uses your location to record your runs and time you against your ghost.',
  backgroundLocation: 'Pacegeist keeps recording your run while your phone is locked.',
  motion: 'Pacegeist counts your steps during a run to show your cadence.',
  bluetooth: 'Pacegeist connects to your heart-rate strap to show your heart rate during a run.',
  healthWrite: 'Pacegeist saves your runs to Health, with their route, distance and heart rate.',
  healthRead: 'Pacegeist reads your heart rate on your Apple Watch during a run.',
};

/** An empty value, as in .env.example, counts as unset. */
function readEnvironmentVariable(name: string): string | undefined {
  const environment: Partial<Record<string, string>> = process.env;
  return environment[name] || undefined;
}

const iosGoogleMapsApiKey = readEnvironmentVariable('GOOGLE_MAPS_IOS_API_KEY');
const androidGoogleMapsApiKey = readEnvironmentVariable('GOOGLE_MAPS_ANDROID_API_KEY');

const config: ExpoConfig = {
  name: 'Pacegeist',
  slug: 'pacegeist',
  scheme: 'pacegeist',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: readEnvironmentVariable('APPLE_TEAM_ID'),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSSupportsLiveActivities: true,
      // Voice cues and the heart-rate strap. expo-location adds `location`.
      UIBackgroundModes: ['audio', 'bluetooth-central'],
    },
  },
  android: {
    package: APP_ID,
    // Keeps GPS tracks out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.accentBackground,
    },
    // The other permissions come from the plugins below and from the manifests in modules/.
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager delivers fixes through persisted jobs, which crash without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_EXERCISE_ROUTE',
      'android.permission.health.WRITE_HEART_RATE',
    ],
    // Added by Expo's template and expo-file-system. The system's file picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { minSdkVersion: ANDROID_MIN_SDK_VERSION }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 192, backgroundColor: COLORS.background },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.backgroundLocation,
        // Obsolete since iOS 11.
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: USAGE_DESCRIPTIONS.motion }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthUpdateUsageDescription: USAGE_DESCRIPTIONS.healthWrite,
        // The phone only writes, but the plugin always sets this key.
        NSHealthShareUsageDescription: USAGE_DESCRIPTIONS.healthRead,
        background: false,
      },
    ],
    'react-native-health-connect',
    // Must follow Health Connect's plugin, or it limits the location permissions to Android 11.
    [
      'react-native-ble-manager',
      { bluetoothAlwaysPermission: USAGE_DESCRIPTIONS.bluetooth, neverForLocation: true },
    ],
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: DATABASE_SIZE_MB }],
    './plugins/withImportFileTypes.ts',
    './plugins/withoutBackgroundFetch.ts',
    '@bacons/apple-targets',
  ],
  extra: {
    hasGoogleMapsKey: {
      ios: Boolean(iosGoogleMapsApiKey),
      android: Boolean(androidGoogleMapsApiKey),
    },
    privacyPolicyUrl: readEnvironmentVariable('PRIVACY_POLICY_URL'),
  } satisfies MapsExtra & PrivacyExtra,
};

export default config;
