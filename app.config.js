const PRIMARY_COLOR = '#DC2626';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.kilomark';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

const locationOptions = {
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  motionUsagePermission: false,
  locationAlwaysPermission: false,
  locationWhenInUsePermission:
    'Kilomark uses your location to record trips and to show garages and stations near you.',
  locationAlwaysAndWhenInUsePermission:
    'Kilomark records your drives automatically, even when it is closed. Routes stay on this phone.',
};

const imagePickerOptions = {
  cameraPermission: 'Kilomark uses the camera to photograph your vehicle, invoices and documents.',
  photosPermission: 'Kilomark opens the photos that you choose to attach to a vehicle.',
  microphonePermission: false,
};

module.exports = {
  name: 'Kilomark',
  slug: 'kilomark',
  scheme: 'kilomark',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed to the local network only, for the dev server.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The database holds routes, which must stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The mods of the first plugin run last, after those that add what it removes.
    './plugins/withoutUnusedCapabilities',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: PRIMARY_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-location', locationOptions],
    ['expo-image-picker', imagePickerOptions],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    'expo-apple-authentication',
    // The text is English, so a phone in a right-to-left language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    './plugins/withDatabaseBackupExclusion',
    './plugins/withNavigationAppQueries',
  ],
  extra: {
    hasGoogleMapsKey: {
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
    },
  },
};
