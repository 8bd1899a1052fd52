// Packages that ship ES modules, JSX or Flow, as regular expressions.
const UNTRANSPILED_PACKAGES = [
  '@ant-design',
  '@formatjs',
  '@react-native[^/]*',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'cmu-pronouncing-dictionary',
  'immer',
  'intl-messageformat',
  'p-timeout',
  'react-intl',
  'react-native[^/]*',
  'react-redux',
  'uilib-native',
  'uuid',
];

const GESTURE_HANDLER_SOURCE =
  '<rootDir>/node_modules/react-native-gesture-handler/src';

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|output|vendor)/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

const createPhoneProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/tests/setup/PhoneEnvironment.js',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  // Metro bundles this source; the worklets plugin misses callbacks in the CommonJS build.
  moduleNameMapper: {
    '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
    '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
  },
  setupFilesAfterEnv: [
    '<rootDir>/tests/setup/restrictIntl.ts',
    '<rootDir>/tests/setup/mockNativeLibraries.ts',
    '<rootDir>/tests/setup/mockUiLibraries.ts',
  ],
  testMatch: [
    '<rootDir>/{native,tests/acceptance}/**/*.test.ts',
    '<rootDir>/**/*.test.tsx',
  ],
});

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(native|tests)/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
  // React Native loads modules lazily, so a first test also pays for their transform.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  // A worker's heap grows with each test file that loads React Native.
  workerIdleMemoryLimit: '1GB',
};
