const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
const { listNavigationSchemes } = require('../domain/map/navigationApps.js');

function withIosQueries(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.LSApplicationQueriesSchemes = [
      ...new Set([
        ...(infoPlist.LSApplicationQueriesSchemes ?? []),
        ...listNavigationSchemes('ios'),
      ]),
    ];
    return modConfig;
  });
}

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

function withAndroidQueries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const [queries = {}, ...otherQueries] = manifest.queries ?? [];
    const intents = queries.intent ?? [];
    const declaredSchemes = intents.map(({ data }) => data?.[0].$['android:scheme']);
    const newIntents = listNavigationSchemes('android')
      .filter((scheme) => !declaredSchemes.includes(scheme))
      .map(createViewIntent);
    manifest.queries = [{ ...queries, intent: [...intents, ...newIntents] }, ...otherQueries];
    return modConfig;
  });
}

/** Declares the navigation apps' schemes: canOpenURL reports an undeclared one as not installed. */
module.exports = function withNavigationAppQueries(config) {
  return withAndroidQueries(withIosQueries(config));
};
