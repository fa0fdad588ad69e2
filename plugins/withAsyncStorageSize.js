const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB cannot hold a kiosk's roster of 50,000 people beside its outbox.
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key, value: '200' }];
    return gradleConfig;
  });
};
