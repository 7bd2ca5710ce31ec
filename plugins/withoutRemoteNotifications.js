const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

// expo-notifications links Firebase Messaging, which would register the phone with Google at launch.
const withoutMessagingAutoInit = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return modConfig;
  });

/** The reminder is a local notification, so the app needs none of the push set-up that expo-notifications adds. */
module.exports = (config) => withoutMessagingAutoInit(withoutPushEntitlement(config));
