const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];
const VIEW_LAYERS = ['./src/screens', './src/components', './src/navigation'];

const layerZones = [
  { target: ['./src', './domain', './index.js'], from: './dev' },
  { target: './src/!(adapters)/**', from: './src/adapters' },
  { target: './src/App.js', from: './src/adapters' },
  { target: './domain', from: ['./src', './server', './node_modules'] },
  { target: VIEW_LAYERS, from: ['./src/db', './src/api', './src/sync'] },
  { target: ['./src/hooks', './src/services', './src/sync'], from: VIEW_LAYERS },
  { target: ['./src/services', './src/sync'], from: ['./src/hooks', './src/context'] },
  {
    target: ['./src/db', './src/api'],
    from: [...VIEW_LAYERS, './src/hooks', './src/context', './src/services', './src/sync'],
  },
];

module.exports = defineConfig([
  globalIgnores(['server/', 'output/', '**/.expo/', 'src/api/schema.d.ts', 'src/db/migrations/']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      // These rules parse every imported package, which takes minutes; the bundler reports the same faults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'domain/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // The package root adds several megabytes to the bundle.
      'no-restricted-imports': ['error', 'lucide-react-native'],
    },
  },
  {
    files: [...TEST_FILES, 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
]);
