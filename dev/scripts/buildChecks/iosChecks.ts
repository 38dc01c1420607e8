import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  assertSameMembers,
  queryAutolinking,
  readProjectFile,
  type NativeChecks,
  type NativeProject,
} from './nativeProject';

const INFO_PLIST_PATH = 'ios/Pacegeist/Info.plist';
const ENTITLEMENTS_PATH = 'ios/Pacegeist/Pacegeist.entitlements';
const XCODE_PROJECT_PATH = 'ios/Pacegeist.xcodeproj/project.pbxproj';

/** A build phase of expo-dev-client removes this key from release builds. */
const DEBUG_USAGE_DESCRIPTION_KEY = 'NSLocalNetworkUsageDescription';

interface PropertyList {
  CFBundleDocumentTypes?: { LSItemContentTypes: string[] }[];
  UIBackgroundModes?: string[];
  [key: string]: unknown;
}

function readPlist(project: NativeProject, path: string): PropertyList {
  return { ...(plist.parse(readProjectFile(project, path)) as PropertyList) };
}

/** Also rejects a library's default text, which does not name what the app does with the access. */
function assertUsageDescriptions(infoPlist: PropertyList, expectedKeys: string[]): void {
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_DESCRIPTION_KEY,
  );
  assertSameMembers(keys, expectedKeys);
  for (const key of keys) {
    assert.doesNotMatch(String(infoPlist[key]), /^Allow \$\(PRODUCT_NAME\)| wants to /);
  }
}

export const iosChecks: NativeChecks = {
  'iOS has exactly the usage descriptions that the app needs': (project) => {
    assertUsageDescriptions(readPlist(project, INFO_PLIST_PATH), [
      'NSBluetoothAlwaysUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  },

  'iOS has exactly the background modes that a run needs': (project) => {
    const { UIBackgroundModes = [] } = readPlist(project, INFO_PLIST_PATH);
    assertSameMembers(UIBackgroundModes, ['audio', 'bluetooth-central', 'location']);
  },

  'iOS has only the HealthKit entitlement': (project) => {
    assert.deepEqual(readPlist(project, ENTITLEMENTS_PATH), {
      'com.apple.developer.healthkit': true,
    });
  },

  'iOS supports Live Activities': (project) => {
    assert.equal(readPlist(project, INFO_PLIST_PATH).NSSupportsLiveActivities, true);
  },

  'iOS uses the scene life cycle': (project) => {
    assert.ok('UIApplicationSceneManifest' in readPlist(project, INFO_PLIST_PATH));
  },

  'iOS takes its development team from the environment': (project) => {
    const xcodeProject = readProjectFile(project, XCODE_PROJECT_PATH);
    const matches = [...xcodeProject.matchAll(/DEVELOPMENT_TEAM = "?(\w*)/g)];
    const teamIds = matches.map(([, teamId]) => teamId);
    assertSameMembers(teamIds, [project.environment.APPLE_TEAM_ID]);
  },

  // docs/building.md relies on this: Xcode then creates each target's profile.
  'iOS signs no target manually': (project) => {
    assert.doesNotMatch(readProjectFile(project, XCODE_PROJECT_PATH), /= "?Manual"?;/);
  },

  'iOS accepts activity files and archives from another app': (project) => {
    const { CFBundleDocumentTypes = [] } = readPlist(project, INFO_PLIST_PATH);
    assertSameMembers(
      CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
      [
        'com.topografix.gpx',
        'com.garmin.tcx',
        'com.garmin.fit',
        'org.gnu.gnu-zip-archive',
        'public.zip-archive',
      ],
    );
  },

  'iOS gives the app a copy of an opened file': (project) => {
    assert.equal(readPlist(project, INFO_PLIST_PATH).LSSupportsOpeningDocumentsInPlace, false);
  },

  "expo-location's iOS task reports the ellipsoidal altitude that the adapter converts": (
    project,
  ) => {
    const source = readProjectFile(project, 'node_modules/expo-location/ios/EXLocation.m');
    assert.match(source, /@"altitude": @\(location\.ellipsoidalAltitude\)/);
  },

  'iOS links Google Maps only with a key from the environment': (project) => {
    const expectedKey = project.environment.GOOGLE_MAPS_IOS_API_KEY;
    const appDelegate = readProjectFile(project, 'ios/Pacegeist/AppDelegate.swift');
    const podfile = readProjectFile(project, 'ios/Podfile');
    assert.equal(/provideAPIKey\("(.+)"\)/.exec(appDelegate)?.[1] ?? '', expectedKey);
    assert.equal(podfile.includes('react-native-maps/Google'), expectedKey !== '');
  },

  'iOS builds the Live Activity widget from targets/widget and embeds it': (project) => {
    const xcodeProject = readProjectFile(project, XCODE_PROJECT_PATH);
    assert.match(xcodeProject, /PacegeistWidget\.appex in Embed Foundation Extensions/);
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.pacegeist\.widget"?;/);
    assert.match(xcodeProject, /isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = widget;/);
  },

  'The widget supports the same iOS versions as the app': (project) => {
    const xcodeProject = readProjectFile(project, XCODE_PROJECT_PATH);
    const versions = xcodeProject.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = "?)[\d.]+/g);
    assert.equal(new Set(versions).size, 1);
  },

  'The widget declares its extension point and the pixel font': (project) => {
    const { NSExtension, UIAppFonts } = readPlist(project, 'targets/widget/Info.plist');
    const fileNames = readdirSync(join(project.directory, 'targets/widget'));
    assert.match(JSON.stringify(NSExtension), /"com\.apple\.widgetkit-extension"/);
    assert.deepEqual(
      UIAppFonts,
      fileNames.filter((name) => name.endsWith('.ttf')),
    );
  },

  'iOS links the live display module': (project) => {
    const linking = queryAutolinking(project, 'resolve', 'apple');
    assert.match(JSON.stringify(linking), /"podName":"LiveDisplay"/);
  },

  'iOS builds the watch app from targets/watch and embeds it': (project) => {
    const xcodeProject = readProjectFile(project, XCODE_PROJECT_PATH);
    assert.match(xcodeProject, /PacegeistWatch\.app in Embed Watch Content/);
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.pacegeist\.watchkitapp"?;/);
    assert.match(xcodeProject, /WKCompanionAppBundleIdentifier = "?app\.pacegeist"?;/);
    assert.match(xcodeProject, /isa = PBXFileSystemSynchronizedRootGroup;[^]*?path = watch;/);
  },

  'The watch app has only the HealthKit entitlement': (project) => {
    const path = '.targets/PacegeistWatch/generated.entitlements';
    assert.ok(readProjectFile(project, XCODE_PROJECT_PATH).includes(`ENTITLEMENTS = ${path};`));
    assert.deepEqual(readPlist(project, `ios/${path}`), { 'com.apple.developer.healthkit': true });
  },

  'The watch app can record in the background without the phone': (project) => {
    const infoPlist = readPlist(project, 'targets/watch/Info.plist');
    assert.equal(infoPlist.WKRunsIndependentlyOfCompanionApp, true);
    assert.deepEqual(infoPlist.WKBackgroundModes, ['workout-processing']);
    assert.deepEqual(infoPlist.UIBackgroundModes, ['location']);
    assertUsageDescriptions(infoPlist, [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  },

  'The watch app has its icon and the pixel font': (project) => {
    const iconPath = 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json';
    assert.match(readProjectFile(project, iconPath), /"platform": "watchos"/);
    assert.deepEqual(
      readPlist(project, 'targets/watch/Info.plist').UIAppFonts,
      readdirSync(join(project.directory, 'targets/watch')).filter((name) => name.endsWith('.ttf')),
    );
  },
};
