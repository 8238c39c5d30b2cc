const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
// The default of 6 MB fills at a few thousand sessions, and a restore holds two copies at once.
const MEGABYTES = 1024;

/** Raises the cap on AsyncStorage's Android database. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return gradle;
  });
