const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCTION_PATHS = ['./App.js', './index.js', './api', './screens', './src', './utils'];
const TEST_FILES = ['**/*.test.{js,jsx,mjs}', 'test/**'];

// A directory of src/ may import only those before it here, so none forms a cycle.
const MECHANISMS = [
  'i18n',
  'ui',
  'services',
  'dependencies',
  'storage',
  'environment',
  'owner',
  'sync',
  'content',
  'pictures',
];
const FEATURES = [
  'settings',
  'speech',
  'sharing',
  'reports',
  'progress',
  'profiles',
  'subscription',
  'hearts',
  'ads',
  'bookmarks',
  'exercises',
  'player',
  'mistakes',
  'course',
  'dailyWord',
  'reminder',
  'dictionary',
  'wordRequests',
  'practice',
  'speaking',
  'review',
  'reading',
  'exams',
  'bank',
  'writing',
  'papers',
  'placement',
  'plan',
  'badges',
  'teacher',
  'league',
  'account',
];
const LAYERS = [...MECHANISMS, ...FEATURES, 'runtime'];

for (const name of readdirSync(path.join(__dirname, 'src'))) {
  if (!LAYERS.includes(name) && !name.startsWith('.'))
    throw new Error(`src/${name} is in neither MECHANISMS nor FEATURES of eslint.config.js`);
}

const LAYER_ZONES = LAYERS.slice(0, -1).map((name, index) => ({
  target: `./src/${name}`,
  from: LAYERS.slice(index + 1).map((laterName) => `./src/${laterName}`),
  message: `src/${name} may import only the directories listed before it in eslint.config.js.`,
}));

const restrictImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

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
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            {
              target: './screens',
              from: [
                './api',
                './src/dependencies',
                './src/runtime',
                './src/services',
                './src/storage',
              ],
              except: ['./ApiError.js'],
              message: "A screen calls a feature's hooks, selectors and thunks.",
            },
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
    // Components and hooks are the only modules of a feature that use React.
    files: ['{api,src,utils}/**'],
    ignores: [
      'src/{runtime,services,ui}/**',
      '**/[A-Z]*',
      '**/use[A-Z]*',
      '**/*Queries.js',
      ...TEST_FILES,
    ],
    rules: restrictImports(
      ['react', 'react-*', '@react-navigation/*', 'expo', 'expo-*'],
      'This module must stay pure.',
    ),
  },
  {
    files: ['src/ui/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['react-redux'], 'src/ui is presentational.'),
  },
  {
    files: ['*.config.js', '{dev,plugins,scripts,test}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
