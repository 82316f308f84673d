const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/failOnConsoleError.js'],
  testTimeout: 60_000,
};
