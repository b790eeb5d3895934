const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await fs.cp(
        require.resolve(`./${RULES_NAME}.xml`),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. Rules do. */
module.exports = function withAndroidBackupExclusion(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
