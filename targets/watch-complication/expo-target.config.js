/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch-widget',
  name: 'MittenComplication',
  displayName: 'Mitten',
  // An extension's bundle identifier must be prefixed with that of the app that embeds it.
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  colors: { $accent: '#D4A843' },
  images: { mitten: { '2x': '../../assets/complication.png' } },
};
