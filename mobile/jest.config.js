const {
  transformIgnorePatterns: [nodeModules, ...otherPatterns],
} = require('jest-expo/jest-preset');

// These ship raw JSX or only ES modules.
const UNBUILT = '@rn-primitives|react-native-calendars|react-native-swipe-gestures';

module.exports = {
  preset: 'jest-expo/ios',
  testTimeout: 60_000,
  setupFilesAfterEnv: ['./testing/jest-setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [nodeModules.replace('(?!(', `(?!(${UNBUILT}|`), ...otherPatterns],
};
