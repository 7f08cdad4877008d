const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NOT_PLAIN = ['react', 'react-*', '@react-native*', 'expo', 'expo-*', '@expo/*', '*sqlite*'];
const STEPS = ['if', 'for', 'while', 'try', 'switch', 'function'];
const OUTER_LAYERS = ['storage', 'platform', 'hooks', 'components', 'state'].map(
  (folder) => `**/${folder}/**`,
);

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', '.stryker-tmp', 'reports'] },
  expo,
  // It cannot follow the re-exports of Expo's packages, and the type check does its job.
  { rules: { 'import/namespace': 'off' } },
  { rules: { curly: 'error' } },
  {
    files: ['*.js', 'scripts/**', 'tests/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{app,src,scripts}/**/*.{ts,tsx}'],
    rules: {
      'padding-line-between-statements': [
        'error',
        { blankLine: 'always', prev: '*', next: STEPS },
        { blankLine: 'always', prev: STEPS, next: '*' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': [
        'error',
        ...NETWORK.map((name) => ({ name, message: 'The app makes no requests.' })),
      ],
    },
  },
  {
    files: ['src/{exports,history,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: [...NOT_PLAIN, ...OUTER_LAYERS], message: 'This folder is plain TypeScript.' }],
        },
      ],
    },
  },
]);
