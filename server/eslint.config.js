import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'The release must work without dev/.' };
const ADAPTER_IMPORTS = { group: ['**/adapters/**'], message: 'Read adapters from the context.' };
const HTTP_IMPORTS = {
  group: ['**/routes/**', '**/middleware/**'],
  message: 'Services and queries do not depend on the HTTP layer.',
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['src/**'], rules: restrictImports(DEV_IMPORTS) },
  { files: ['src/{routes,middleware}/**'], rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS) },
  {
    files: ['src/{services,resources,db}/**'],
    rules: restrictImports(DEV_IMPORTS, ADAPTER_IMPORTS, HTTP_IMPORTS),
  },
]);
