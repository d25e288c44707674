const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}'];
const VIEW_LAYERS = ['ui', 'hooks', 'components', 'screens', 'navigation'];

const DEVELOPMENT_CODE = {
  regex: '^\\.\\.?/(\\.\\./)*(dev|test|bench|scripts)/',
  message: 'Application code must not import development code.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};
const PHONE_SERVICES = {
  regex: '/phone/',
  message: 'Only index.js imports the phone implementations of the services.',
};
const REACT_AND_NATIVE_MODULES = {
  regex: '^(react|@react-|@notifee/|@gorhom/|@shopify/|node:)',
  message: 'This layer must not depend on React or on I/O.',
};

/** Matches a relative import that leaves the current layer for one of `layers`. */
function matchLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    message: 'Imports point one way: screens, store, storage and services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ICON_INDEX, ...patterns] }],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['*.config.js', '{bench,dev,scripts,test}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**', 'test/e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['test/**', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
  },
  {
    files: ['App.tsx', 'index.js', 'src/**'],
    rules: { 'no-restricted-globals': ['error', 'document', 'navigator', 'window'] },
  },
  restrictImports(['index.js']),
  restrictImports(['App.tsx', 'src/**'], PHONE_SERVICES),
  restrictImports(
    ['src/domain/**'],
    REACT_AND_NATIVE_MODULES,
    matchLayers('storage', 'services', 'specs', 'store', ...VIEW_LAYERS),
  ),
  restrictImports(['src/storage/**'], matchLayers('services', 'store', ...VIEW_LAYERS)),
  restrictImports(
    ['src/services/**'],
    matchLayers('storage', 'store', 'hooks', 'components', 'screens', 'navigation'),
  ),
  restrictImports(['src/store/**'], PHONE_SERVICES, matchLayers(...VIEW_LAYERS)),
  restrictImports(
    ['src/ui/**'],
    matchLayers(
      ...['domain', 'storage', 'services', 'specs', 'store'],
      ...VIEW_LAYERS.filter(layer => layer !== 'ui'),
    ),
  ),
  restrictImports(['src/{components,hooks}/**'], PHONE_SERVICES, matchLayers('screens')),
];
