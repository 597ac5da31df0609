import Constants from 'expo-constants';

// A phone reaches the dev server on the machine that serves its bundle.
const serverHost = globalThis.location?.hostname ?? Constants.expoConfig.hostUri.split(':')[0];

/** The acceptance tests override these through `globalThis.kilomarkSettings`. */
export const devSettings = {
  apiUrl:
    process.env.EXPO_PUBLIC_API_URL ?? `http://${serverHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL ?? 'https://kilomark.example/terms',
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL ?? 'https://kilomark.example/privacy',
  isOnline: true,
  showsControlPanel: true,
  ...globalThis.kilomarkSettings,
};
