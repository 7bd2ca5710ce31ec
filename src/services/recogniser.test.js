import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as nativeModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { recogniser } from './recogniser';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('./audio', () => ({ setAudioMode: jest.fn() }));
jest.mock('./microphone', () => ({ storeRecording: async (uri) => uri }));

const listeners = {};

const setPhone = ({
  os = 'android',
  version = 33,
  locale = 'en-US',
  isOnDevice = true,
  installedLocales = ['en-US'],
}) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  getLocales.mockReturnValue([{ languageTag: locale }]);
  Object.assign(nativeModule, {
    supportsOnDeviceRecognition: () => isOnDevice,
    getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales }),
    addListener: (name, listener) => {
      listeners[name] = listener;
      return { remove: () => delete listeners[name] };
    },
    start: jest.fn(),
    stop: () => {
      listeners.audioend({ uri: 'file:///speech.wav' });
      listeners.end();
    },
  });
};

const startCapture = (onInterruption) => {
  setPhone({});
  return recogniser.startCapture({ onInterruption, onEnd: () => {} });
};

test.each([
  ['Android 13 with English', 'available', {}],
  ['Android 12, which may upload the audio', 'unavailable', { version: 32 }],
  ['Android without an on-device engine', 'unavailable', { isOnDevice: false }],
  ['Android without the English pack', 'languageMissing', { installedLocales: [] }],
  ['an iPhone in American English', 'available', { os: 'ios' }],
  ['an iPhone in Bangla', 'unavailable', { os: 'ios', locale: 'bn-BD' }],
  [
    'an iPhone in an English that Apple does not recognise',
    'unavailable',
    { os: 'ios', locale: 'en-BD' },
  ],
])('recognition on %s is %s', async (_, expected, phone) => {
  setPhone(phone);

  expect(await recogniser.getAvailability()).toBe(expected);
});

test('recognition is asked to stay on the phone', async () => {
  await startCapture();

  expect(nativeModule.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true }),
  );
});

test('the segments around a pause make one transcript', async () => {
  const capture = await startCapture();
  listeners.result({ isFinal: true, results: [{ transcript: 'Here is' }] });
  listeners.result({ isFinal: true, results: [{ transcript: 'my passport' }] });

  expect(await capture.stop()).toEqual({
    uri: 'file:///speech.wav',
    transcript: 'Here is my passport',
  });
});

test.each([
  ['no-speech', ''],
  ['language-not-supported', null],
  ['audio-capture', null],
])('the error %s gives the transcript %j', async (error, expected) => {
  const capture = await startCapture();
  listeners.error({ error });

  expect((await capture.stop()).transcript).toBe(expected);
});

test('a call is reported as an interruption', async () => {
  const onInterruption = jest.fn();
  await startCapture(onInterruption);

  listeners.error({ error: 'interrupted' });

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('an engine that ignores stop still returns its audio file', async () => {
  jest.useFakeTimers();
  const capture = await startCapture();
  Object.assign(nativeModule, { abort: nativeModule.stop, stop: () => {} });

  const result = capture.stop();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toEqual({ uri: 'file:///speech.wav', transcript: null });
});
