/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'MittenWatchApp',
  displayName: 'Mitten',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#D4A843' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
