const path = require('node:path');

// Absolute paths let dev/app.config.js re-export this file.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);

module.exports = {
  name: 'Tentpole',
  slug: 'tentpole',
  scheme: 'tentpole',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  ios: {
    bundleIdentifier: 'app.tentpole.crew',
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Tentpole connects to your organization's server when it is on the site's network.",
    },
  },
  android: {
    package: 'app.tentpole.crew',
    // A restored backup would resend another device's outbox under its device id.
    allowBackup: false,
    // Without it Android 12 and later may deliver a shift reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: '#1976D2',
    },
  },
  web: { favicon: 'assets/favicon.png', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-icon.png'),
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0E1319' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Tentpole uses the camera for clock photos and to scan badges.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tentpole uses the picture you choose as the site map.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: '#1976D2' }],
    resolvePath('plugins/withAsyncStorageSize.js'),
  ],
};
