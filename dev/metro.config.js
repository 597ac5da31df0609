const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.sourceExts.push('sql');
// expo-sqlite runs on WebAssembly in the preview.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = ['server', 'output', 'dev/data'].map(
  (directory) =>
    new RegExp(`^${path.join(repositoryRoot, directory).replace(/\W/g, '\\$&')}[\\\\/]`),
);

module.exports = config;
