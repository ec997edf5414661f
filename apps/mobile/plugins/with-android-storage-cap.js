const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, which is about 3,000 records. The cap reserves nothing.
const CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== CAP.key), CAP],
  }));
