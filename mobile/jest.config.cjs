// Packages that ship as ES modules or with JSX, which Jest has to compile as Metro does.
const COMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'yoga-layout',
];

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/native/compile-styles.cjs',
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/native/clear-timers.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${COMPILED.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  })),
};
