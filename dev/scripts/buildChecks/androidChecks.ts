import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  isLinked,
  listLinkedClassNames,
  listMergedPermissions,
  listPermissions,
  readAppManifest,
  readGradleProperty,
} from './androidProject';
import { assertSameMembers, readProjectFile, type NativeChecks } from './nativeProject';

const { Manifest } = AndroidConfig;

/** docs/building.md gives the reason for each. None may have a maxSdkVersion. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'health.WRITE_DISTANCE',
  'health.WRITE_EXERCISE',
  'health.WRITE_EXERCISE_ROUTE',
  'health.WRITE_HEART_RATE',
];

export const androidChecks: NativeChecks = {
  'Android declares exactly the permissions that the app uses': async (project) => {
    assertSameMembers(await listMergedPermissions(project), EXPECTED_PERMISSIONS);
  },

  'Android scans for a strap without location access': async (project) => {
    const scanPermission = listPermissions(await readAppManifest(project)).find(
      (permission) => permission['android:name'] === 'android.permission.BLUETOOTH_SCAN',
    );
    assert.equal(scanPermission?.['android:usesPermissionFlags'], 'neverForLocation');
  },

  'Android disables cloud backup': async (project) => {
    const application = Manifest.getMainApplicationOrThrow(await readAppManifest(project));
    assert.equal(application.$['android:allowBackup'], 'false');
  },

  'Android raises the AsyncStorage size limit': (project) => {
    assert.equal(readGradleProperty(project, 'AsyncStorage_db_size_in_MB'), '1024');
  },

  'Android has the minimum SDK version of Health Connect': (project) => {
    assert.equal(readGradleProperty(project, 'android.minSdkVersion'), '26');
  },

  "Android handles Health Connect's permission rationale intents": (project) => {
    const manifestXml = readProjectFile(project, 'android/app/src/main/AndroidManifest.xml');
    assert.match(manifestXml, /"androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE"/);
    assert.match(manifestXml, /"android\.intent\.action\.VIEW_PERMISSION_USAGE"/);
  },

  "Android links the module that sets Health Connect's permission delegate": (project) => {
    assert.equal(isLinked(project, 'react-native-health-connect/android-expo'), true);
  },

  'Android links each class of the local modules': (project) => {
    assertSameMembers(
      listLinkedClassNames(project).filter((name) => name.startsWith('app.pacegeist.')),
      [
        'app.pacegeist.cueoutput.CueOutputModule',
        'app.pacegeist.intentlinks.IntentLinksModule',
        'app.pacegeist.intentlinks.IntentLinksPackage',
        'app.pacegeist.livedisplay.InterruptionNoticeModule',
        'app.pacegeist.livedisplay.InterruptionNoticePackage',
        'app.pacegeist.livedisplay.LiveDisplayModule',
        'app.pacegeist.stepcounter.StepCounterModule',
      ],
    );
  },

  'Android generates the notification icon': (project) => {
    const iconPath = 'android/app/src/main/res/drawable-mdpi/location_foreground_service_icon.png';
    assert.equal(existsSync(join(project.directory, iconPath)), true);
  },

  'Android accepts a GPX file that another app opens or shares': async (project) => {
    const activity = Manifest.getMainActivityOrThrow(await readAppManifest(project));
    const actionNames = (activity['intent-filter'] ?? [])
      .filter(({ data }) => data?.some(({ $ }) => $['android:mimeType'] === 'application/gpx+xml'))
      .flatMap(({ action = [] }) => action.map(({ $ }) => $['android:name']));
    assertSameMembers(actionNames, ['android.intent.action.SEND', 'android.intent.action.VIEW']);
  },

  'Android does not link the watch library': (project) => {
    assert.equal(isLinked(project, 'react-native-watch-connectivity'), false);
  },

  'Android takes its Google Maps key from the environment': async (project) => {
    const apiKey = Manifest.getMainApplicationMetaDataValue(
      await readAppManifest(project),
      'com.google.android.geo.API_KEY',
    );
    assert.equal(apiKey ?? '', project.environment.GOOGLE_MAPS_ANDROID_API_KEY);
  },
};
