/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'PacegeistWidget',
  displayName: 'Pacegeist',
  // The same as the app's. The plugin's default is iOS 18.
  deploymentTarget: '16.4',
};
