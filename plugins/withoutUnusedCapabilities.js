const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications always adds this entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager always adds this background mode, which the location task does not need. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

/** Removes the iOS capabilities that libraries declare and the app never uses. */
module.exports = function withoutUnusedCapabilities(config) {
  return withoutBackgroundFetch(withoutPushEntitlement(config));
};
