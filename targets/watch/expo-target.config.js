/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PacegeistWatch',
  displayName: 'Pacegeist',
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
  // The first version with Observation.
  deploymentTarget: '10.0',
  frameworks: ['CoreLocation', 'CoreMotion', 'HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
