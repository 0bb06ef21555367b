const { availableParallelism } = require('node:os');

// These packages ship untranspiled or ESM-only code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'lucide-react-native',
  'unicode-segmenter',
  'uuid',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

const ADAPTER_TESTS = '<rootDir>/src/adapters/device/**/*.test.{ts,tsx}';

// Outside the adapters, only touch sizes and the back button depend on the platform. Loading the
// whole app takes seconds a file, so Android repeats the main flow and not every screen test.
const TESTS_BY_PLATFORM = {
  ios: [ADAPTER_TESTS, '<rootDir>/**/*.test.tsx', '!**/*.android.test.tsx'],
  android: [
    ADAPTER_TESTS,
    '<rootDir>/test/screens/board.test.tsx',
    '<rootDir>/**/*.android.test.tsx',
  ],
};

function createPlatformProject(platform) {
  return {
    ...transformOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: TESTS_BY_PLATFORM[platform],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.js'],
  };
}

module.exports = {
  // The first test of a run includes the cold Babel transform of React Native.
  testTimeout: 300_000,
  // Jest would otherwise leave one core idle, which on two cores doubles the time.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...transformOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/device/', '/test/browser/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
