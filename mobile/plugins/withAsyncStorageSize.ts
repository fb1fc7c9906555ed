import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import asyncStorageSize from './asyncStorageSize.json';

/** Raises Android's AsyncStorage limit from 6 MB, which about 11,000 trees would fill. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(asyncStorageSize.sizeMb),
    );
    return gradleConfig;
  });
