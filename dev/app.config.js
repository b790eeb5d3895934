const { expo } = require('../app.json');

// This config only serves JavaScript. Native projects are generated from the repository root, so
// the config plugins, whose paths are relative to that root, are left out.
const { name, slug, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};
