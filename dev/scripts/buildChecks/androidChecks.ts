import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  assertSameMembers,
  queryProject,
  readProjectFile,
  type NativeChecks,
  type NativeProject,
} from './nativeProject';

const { Manifest, Properties } = AndroidConfig;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** docs/building.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH up to API 30',
  'BLUETOOTH_ADMIN up to API 30',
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

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface PermissionAttributes {
  'android:name': string;
  'android:maxSdkVersion'?: string;
  'tools:node'?: string;
}

interface LinkedExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface LinkedReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Returns the Gradle project directory of each autolinked library and local module. */
function listLinkedDirectories(project: NativeProject): string[] {
  const queryAutolinking = <Result>(command: string): Result =>
    queryProject(project, ['expo-modules-autolinking', command, '--platform', 'android']);
  const { modules } = queryAutolinking<LinkedExpoModules>('resolve');
  const { dependencies } = queryAutolinking<LinkedReactNativeModules>('react-native-config');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

function isLinked(project: NativeProject, pathFragment: string): boolean {
  return listLinkedDirectories(project).some((directory) => directory.includes(pathFragment));
}

function readAppManifest(project: NativeProject): Promise<AndroidManifest> {
  return Manifest.readAndroidManifestAsync(join(project.directory, 'android/app', MANIFEST_PATH));
}

function readLibraryManifests(project: NativeProject): Promise<AndroidManifest[]> {
  const paths = listLinkedDirectories(project).map((directory) => join(directory, MANIFEST_PATH));
  return Promise.all(paths.filter(existsSync).map(Manifest.readAndroidManifestAsync));
}

function listPermissions({ manifest }: AndroidManifest): PermissionAttributes[] {
  return [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []]
    .flat()
    .map((element) => element.$);
}

function formatPermission(permission: PermissionAttributes): string {
  const name = permission['android:name'].replace('android.permission.', '');
  const maxSdkVersion = permission['android:maxSdkVersion'];
  return maxSdkVersion === undefined ? name : `${name} up to API ${maxSdkVersion}`;
}

/** Approximates Gradle's manifest merger. Manifests inside Maven artifacts are not included. */
async function listMergedPermissions(project: NativeProject): Promise<string[]> {
  const appPermissions = listPermissions(await readAppManifest(project));
  const libraryPermissions = (await readLibraryManifests(project)).flatMap(listPermissions);
  const blockedNames = appPermissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  return [...appPermissions, ...libraryPermissions]
    .filter((permission) => !blockedNames.includes(permission['android:name']))
    .map(formatPermission);
}

function readGradleProperty(project: NativeProject, key: string): string | undefined {
  return Properties.parsePropertiesFile(readProjectFile(project, 'android/gradle.properties'))
    .filter((item) => item.type === 'property')
    .find((property) => property.key === key)?.value;
}

export const androidChecks: NativeChecks = {
  'Android declares exactly the permissions that the app uses': async (project) => {
    assertSameMembers(await listMergedPermissions(project), EXPECTED_PERMISSIONS);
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
    const manifestXml = readProjectFile(project, join('android/app', MANIFEST_PATH));
    assert.match(manifestXml, /"androidx\.health\.ACTION_SHOW_PERMISSIONS_RATIONALE"/);
    assert.match(manifestXml, /"android\.intent\.action\.VIEW_PERMISSION_USAGE"/);
  },

  "Android links the module that sets Health Connect's permission delegate": (project) => {
    assert.equal(isLinked(project, 'react-native-health-connect/android-expo'), true);
  },

  'Android links the live display module and generates its notification icon': (project) => {
    const iconPath = 'android/app/src/main/res/drawable-mdpi/location_foreground_service_icon.png';
    assert.equal(isLinked(project, 'modules/live-display'), true);
    assert.equal(existsSync(join(project.directory, iconPath)), true);
  },

  'Android links the step counter module': (project) => {
    assert.equal(isLinked(project, 'modules/step-counter'), true);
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
