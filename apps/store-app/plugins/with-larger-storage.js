const { withGradleProperties } = module.require('expo/config-plugins');

/** Android gives async-storage 6 MB, which a few days of unsent drafts could fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' });
    return gradle;
  });
