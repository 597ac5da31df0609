// Exports the production entry for iOS and Android, and checks the bundles and the permissions.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'output/phone-build';
const MAX_BUNDLE_BYTES = 8_000_000;

// Those that the app config declares. Gradle adds the libraries' own: the camera, notifications,
// the boot receiver and the network state.
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // The development client's; its build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function runExpo(...expoArguments) {
  return execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...expoArguments], {
    env: { EXPO_PUBLIC_API_URL: 'https://kilomark.example', ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: 64_000_000,
  });
}

function checkPermissions() {
  const { android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal
    .modResults;
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_KEYS);
  assert.deepEqual(Object.keys(ios.entitlements), ['com.apple.developer.applesignin']);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['location']);
  console.log('The permissions are the expected ones.');
}

function checkBundle(platform) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const findFile = (pattern) =>
    join(
      directory,
      readdirSync(directory).find((name) => pattern.test(name)),
    );
  const { sources } = JSON.parse(readFileSync(findFile(/\.map$/), 'utf8'));
  assert.ok(
    sources.includes('/src/App.js'),
    `The ${platform} source map does not list /src/App.js`,
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
  );

  const { size } = statSync(findFile(/\.(hbc|js)$/));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/.`,
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

checkPermissions();
// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
runExpo(
  'export',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...(hasCompiler ? [] : ['--no-bytecode']),
);
['ios', 'android'].forEach(checkBundle);
