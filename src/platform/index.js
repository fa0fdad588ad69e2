import { Platform } from 'react-native';

/** Returns the device services of the running platform. Both sets have the same keys. */
export function createPlatformServices(options) {
  // Each set imports modules that throw on the other platform, so only one may be loaded.
  return Platform.OS === 'web'
    ? require('./browser').createBrowserServices(options)
    : require('./phone').createPhoneServices(options);
}
