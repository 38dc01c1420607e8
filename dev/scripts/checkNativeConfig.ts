import type { ExpoConfig } from 'expo/config';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { androidChecks } from './buildChecks/androidChecks';
import { iosChecks } from './buildChecks/iosChecks';
import {
  generateNativeProject,
  queryProject,
  type BuildEnvironment,
  type NativeChecks,
} from './buildChecks/nativeProject';

const APPLE_TEAM_ID = 'TEAM123456';

/** Together these generate each platform with and without a Google Maps key. */
const ENVIRONMENTS: Record<string, BuildEnvironment> = {
  'iOS map key': {
    APPLE_TEAM_ID,
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: '',
  },
  'Android map key': {
    APPLE_TEAM_ID,
    GOOGLE_MAPS_IOS_API_KEY: '',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  },
};

const checks: NativeChecks = {
  ...androidChecks,
  ...iosChecks,

  'The runtime config reports which platforms have a Google Maps key': (project) => {
    const { extra } = queryProject<ExpoConfig>(project, ['expo', 'config', '--type', 'public']);
    assert.deepEqual(extra?.hasGoogleMapsKey, {
      ios: project.environment.GOOGLE_MAPS_IOS_API_KEY !== '',
      android: project.environment.GOOGLE_MAPS_ANDROID_API_KEY !== '',
    });
  },
};

for (const [environmentName, environment] of Object.entries(ENVIRONMENTS)) {
  const project = generateNativeProject(environment);
  for (const [description, runCheck] of Object.entries(checks)) {
    void test(`${description} (${environmentName})`, () => runCheck(project));
  }
}
