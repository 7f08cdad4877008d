module.exports = {
  mutate: ['src/{history,importing}/*.ts'],
  plugins: ['./tests/support/mutationRunner.js'],
  testRunner: 'in-process',
  ignorePatterns: ['dist', 'android', 'ios', 'assets', 'docs'],
  disableTypeChecks: false,
  concurrency: 2,
  reporters: ['clear-text', 'progress', 'html'],
  clearTextReporter: { logTests: false, reportTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
};
