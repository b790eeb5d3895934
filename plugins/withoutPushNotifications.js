const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(
      application,
      'firebase_data_collection_default_enabled',
      'false',
    );
    return modConfig;
  });
}

/**
 * Disables the push support of expo-notifications, which a local reminder does not need. Mods run
 * in reverse order, so this plugin must precede expo-notifications in app.json.
 */
module.exports = function withoutPushNotifications(config) {
  return withoutFirebaseAutoInit(withoutPushEntitlement(config));
};
