const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCTION_PATHS = ['./App.js', './index.js', './api', './screens', './src', './utils'];
const TEST_FILES = ['**/*.test.{js,jsx,mjs}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'api/generated/']),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: PRODUCTION_PATHS,
              from: ['./dev', './test'],
              message: 'Production code never imports dev/ or test/.',
            },
            {
              target: ['./src', './api', './utils'],
              from: './screens',
              message: 'Imports point from screens to src to api and utils.',
            },
            {
              target: ['./api', './utils'],
              from: './src',
              message: 'Imports point from screens to src to api and utils.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{progress,exercises,dictionary}/**', 'utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'This module must stay pure.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', '{dev,plugins,scripts,test}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
