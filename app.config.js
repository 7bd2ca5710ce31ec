const path = require('node:path');
const { existsSync } = require('node:fs');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.moyna.english';
const BRAND_BACKGROUND_COLOR = '#D1E3F1';

const findFile = (fileName) =>
  existsSync(path.join(__dirname, fileName)) ? `./${fileName}` : undefined;

const androidFirebaseFile = findFile('google-services.json');
const iosFirebaseFile = findFile('GoogleService-Info.plist');
// Firebase's plugins fail prebuild without its configuration files.
const firebasePlugins =
  androidFirebaseFile || iosFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

module.exports = {
  name: 'Moyna',
  slug: 'moyna',
  scheme: 'moyna',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    './plugins/withAndroidTuning',
    'expo-font',
    ['expo-localization', { supportedLocales: ['bn', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#2D4769' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: '#EEF3FA',
        dark: { backgroundColor: '#0F182B' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
        ios: { useFrameworks: 'dynamic' },
      },
    ],
    ...firebasePlugins,
  ],
  extra: { apiUrl: process.env.MOYNA_API_URL, subscriptionProductId: 'moyna_plus_monthly' },
};
