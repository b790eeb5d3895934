const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Android captures the Recents thumbnail before JavaScript can draw the app lock's cover. Unlike
 * FLAG_SECURE, this call (Android 13 and later) leaves the user's own screenshots working.
 */
module.exports = function withoutRecentsScreenshot(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'mitten-recents-screenshot',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
