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
  type NativeProject,
} from './buildChecks/nativeProject';
import { patchChecks } from './buildChecks/patchChecks';

const APPLE_TEAM_ID = 'TEAM123456';

/** Together these generate each platform with and without each optional variable. */
const ENVIRONMENTS: Record<string, BuildEnvironment> = {
  'iOS map key': {
    APPLE_TEAM_ID,
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: '',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
  },
  'Android map key': {
    APPLE_TEAM_ID,
    GOOGLE_MAPS_IOS_API_KEY: '',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    PRIVACY_POLICY_URL: '',
  },
};

function readExtra(project: NativeProject): ExpoConfig['extra'] {
  return queryProject<ExpoConfig>(project, ['expo', 'config', '--type', 'public']).extra;
}

const checks: NativeChecks = {
  ...androidChecks,
  ...iosChecks,
  ...patchChecks,

  'The runtime config reports which platforms have a Google Maps key': (project) => {
    assert.deepEqual(readExtra(project)?.hasGoogleMapsKey, {
      ios: project.environment.GOOGLE_MAPS_IOS_API_KEY !== '',
      android: project.environment.GOOGLE_MAPS_ANDROID_API_KEY !== '',
    });
  },

  'The runtime config takes the privacy policy URL from the environment': (project) => {
    assert.equal(
      readExtra(project)?.privacyPolicyUrl,
      project.environment.PRIVACY_POLICY_URL || undefined,
    );
  },
};

for (const [environmentName, environment] of Object.entries(ENVIRONMENTS)) {
  const project = generateNativeProject(environment);
  for (const [description, runCheck] of Object.entries(checks)) {
    void test(`${description} (${environmentName})`, () => runCheck(project));
  }
}
