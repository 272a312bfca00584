const { expo } = require('../app.json');

/** A separate slug and application id keep sample data out of the production app's storage. */
module.exports = {
  name: expo.name,
  slug: 'keepsack-dev',
  version: expo.version,
  scheme: expo.scheme,
  platforms: ['ios', 'android', 'web'],
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  ios: { bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { package: `${expo.android.package}.dev` },
  experiments: expo.experiments,
};
