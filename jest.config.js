const shipsAsModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@noble',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];
const transformIgnorePatterns = [`/node_modules/(?!(${shipsAsModules.join('|')}))`];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      testMatch: ['<rootDir>/tests/core/*.test.ts'],
      transform: {
        '\\.[jt]s$': ['babel-jest', { presets: [require.resolve('expo/internal/babel-preset')] }],
      },
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/native/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      transformIgnorePatterns,
    },
  ],
};
