const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The server imports its TypeScript modules with a .js extension.
    '^(\\.{1,2}/.+)\\.js$': ['$1.js', '$1.ts'],
    // The entry that Metro uses. Worklets in the CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // These packages are published as ES modules, or with worklets that Babel has to compile.
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', '(?!(@gorhom|@shopify/flash-list|@noble|'),
    ...otherIgnorePatterns,
  ],
  clearMocks: true,
};

module.exports = {
  // Jest's default leaves one core unused, which is half of a two-core CI machine.
  maxWorkers: 2,
  // A worker otherwise grows past 1 GB, and Jest force-exits it when its shutdown exceeds 500 ms.
  workerIdleMemoryLimit: '512MB',
  // The first render in a file includes transforming React Native when Jest's cache is cold.
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/adapters/**/*.test.ts?(x)'],
    },
  ],
};
