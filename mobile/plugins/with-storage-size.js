const { withGradleProperties } = require('expo/config-plugins');

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** Android's AsyncStorage holds 6 MB by default, and during a switch it holds two catalogs. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
    return gradle;
  });
