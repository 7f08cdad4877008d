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
      testMatch: ['<rootDir>/tests/core/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          require.resolve('babel-jest'),
          { presets: [require.resolve('expo/internal/babel-preset')] },
        ],
      },
      transformIgnorePatterns,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/tests/native/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/phone.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      transformIgnorePatterns,
    })),
  ],
};
