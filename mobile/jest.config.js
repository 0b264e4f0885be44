const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiled = [
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: [
    '<rootDir>/src/**/*.test.{ts,tsx}',
    '<rootDir>/test/native/**/*.test.{ts,tsx}',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/setup.js',
  ],
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${untranspiled.join('|')}|`),
  ),
  // The first test of a file waits for React Native to be compiled.
  testTimeout: 60_000,
};
