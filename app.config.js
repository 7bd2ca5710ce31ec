const path = require('node:path');
const { existsSync } = require('node:fs');

const { version } = require('./package.json');

const APPLICATION_ID = 'app.moyna.english';
// Both stores refuse an upload whose build number is not higher than the last one.
const BUILD_NUMBER = 3;
const BRAND_BACKGROUND_COLOR = '#D1E3F1';
const MICROPHONE_REASON =
  'Moyna records your English so that you can hear it. Recordings never leave your phone.';

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };
// Firebase's plugins fail prebuild without its configuration files. With one of the two, prebuild
// for the other platform stops and names the missing file.
const usesFirebase = Object.values(FIREBASE_FILES).some((file) =>
  existsSync(path.join(__dirname, file)),
);
const firebaseFiles = usesFirebase ? FIREBASE_FILES : {};
const firebasePlugins = usesFirebase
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
    googleServicesFile: firebaseFiles.android,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebaseFiles.ios,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" ends the app without this text.
      NSPhotoLibraryAddUsageDescription:
        'Moyna saves your progress card to your photos when you ask it to.',
    },
  },
  plugins: [
    './plugins/withAndroidTuning',
    // Mods run in reverse order, so this one must precede expo-notifications.
    './plugins/withoutRemoteNotifications',
    'expo-font',
    ['expo-localization', { supportedLocales: ['bn', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_REASON,
        // The App Store requires this text of any app that links the framework. It is never asked for.
        speechRecognitionPermission:
          'Moyna shows which of your words were heard. This happens on your phone.',
        androidSpeechServicePackages: ['com.google.android.as'],
      },
    ],
    ['expo-share-intent', { disableIOS: true, androidIntentFilters: ['text/*'] }],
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
        // An app built with Xcode 27 crashes at launch without scene support.
        ios: { useFrameworks: 'dynamic', enableSceneSupport: true },
      },
    ],
    ...firebasePlugins,
  ],
  // Expo loads .env wherever it evaluates this file, an Xcode archive included.
  extra: { apiUrl: process.env.MOYNA_API_URL, subscriptionProductId: 'moyna_plus_monthly' },
};
