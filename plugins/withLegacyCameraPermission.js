const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/**
 * expo-image-picker refuses to open the camera without WRITE_EXTERNAL_STORAGE up to Android 9
 * (API 28), so the permission is limited to those versions instead of being blocked.
 */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== PERMISSION),
      {
        $: {
          'android:name': PERMISSION,
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return modConfig;
  });
};
