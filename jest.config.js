/** Packages that publish ES modules, JSX or TypeScript, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
  'react-native',
];

const sharedConfig = {
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios)/'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // The entry point that Metro uses. The CommonJS build's worklets capture all of react-native.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/ui/setup.js'],
    testMatch: ['<rootDir>/(test/ui|src/(ui|components|hooks|screens))/**/*.test.js?(x)'],
  };
}

module.exports = {
  // With an empty cache, a file's first test also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(test/logic|src/(domain|storage|store))/**/*.test.js'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'e2e',
      testEnvironment: 'node',
      modulePathIgnorePatterns: sharedConfig.modulePathIgnorePatterns,
      globalSetup: '<rootDir>/test/e2e/globalSetup.mjs',
      globalTeardown: '<rootDir>/test/e2e/globalTeardown.mjs',
      testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
    },
  ],
};
