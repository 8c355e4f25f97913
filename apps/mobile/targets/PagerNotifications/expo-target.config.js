const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'notification-service',
  bundleIdentifier: '.notifications',
  deploymentTarget: '16.4',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
