import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { connectFixtureBackend } from '../fakes/fixtureBackend';
import { press, renderApp, waitUntilIdle } from '../renderApp';

// Only the native side of each library is replaced; every adapter under src/services is the real one.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  requireOptionalNativeModule: () => null,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener) => listener({ isConnected: true }) ?? (() => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [], stop: () => {} }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: () => {},
  RecordingPresets: { HIGH_QUALITY: {} },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  cancelScheduledNotificationAsync: async () => {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));

test('the production entry point reaches Home without Firebase or a billing module', async () => {
  connectFixtureBackend();
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await waitUntilIdle();

  for (const name of ['English', 'Start', 'Continue', 'Continue as guest']) await press(name);

  expect(screen.getByText('Unit 1 · Lesson 1')).toBeOnTheScreen();
});

test('a failure at launch is reported and shows a recovery screen that restarts the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services, restartApp } = await renderApp();
  const error = new Error('storage is unavailable');
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(error);
  await restartApp();
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);

  await press('আবার চালু করুন');

  expect(screen.getByText('Unit 1 · Lesson 1')).toBeOnTheScreen();
});

test('breadcrumbs hold only screen names', async () => {
  const { services } = await renderApp();

  await press('Learn');
  await press('Unit 1, Topic 1, available');

  expect(services.crashReporter.logScreen.mock.calls).toEqual([['Learn'], ['UnitDetail']]);
});
