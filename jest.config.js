// A zone west of UTC with daylight saving exposes dates taken from UTC by mistake.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'uuid',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  'three',
];

const transform = { '\\.m?[jt]sx?$': 'babel-jest' };
const transformIgnorePatterns = [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`];

/** Adapter and screen tests run once a platform, against that platform's module mocks. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{adapters,components,screens}/**/*.test.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns,
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/dev/testing/startSharedServer.js',
  globalTeardown: '<rootDir>/dev/testing/stopSharedServer.js',
  projects: [
    {
      displayName: 'logic',
      testMatch: [
        '<rootDir>/{domain,dev}/**/*.test.js',
        '<rootDir>/src/{api,db,formatting,services,sync}/**/*.test.js',
      ],
      transform,
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/dev/testing/setUpPropertyTests.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
