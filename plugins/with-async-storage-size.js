const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 64;

/** Raises AsyncStorage's 6 MB limit on Android, which a queue of learned sides can exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
