const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'Counter',
  bundleIdentifier: '.counter',
  deploymentTarget: config.ios.deploymentTarget,
  frameworks: ['ActivityKit', 'AppIntents'],
  // Without this key the widget would get no app group at all.
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
