import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { resolveWithin } from '../../utils/timeout';
import { setAudioMode } from './audio';
import { storeRecording } from './microphone';

// Android 12 and older treat requiresOnDeviceRecognition as a hint, and may upload the audio.
const MIN_ANDROID_API_LEVEL = 33;
const ANDROID_LOCALE = 'en-US';
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;
const END_TIMEOUT_MS = 5_000;
const SILENCE_ERROR_CODES = ['no-speech', 'speech-timeout'];

// iOS uploads the audio of a locale that it cannot recognise by itself, and reports that ability
// for the device's locale only. So no other locale is ever requested there.
const getLocale = () => (Platform.OS === 'ios' ? getLocales()[0].languageTag : ANDROID_LOCALE);

/** Resolves to `available`, `languageMissing` or `unavailable`. */
const getAvailability = async () => {
  const locale = getLocale();
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return 'unavailable';
  if (!locale.startsWith('en') || !ExpoSpeechRecognitionModule.supportsOnDeviceRecognition())
    return 'unavailable';
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  if (installedLocales.includes(locale)) return 'available';
  return locales.includes(locale) ? 'languageMissing' : 'unavailable';
};

const buildOptions = () => ({
  lang: getLocale(),
  requiresOnDeviceRecognition: true,
  // The engines' own end of speech comes too early for a learner who pauses between words.
  continuous: true,
  maxAlternatives: 1,
  recordingOptions: { persist: true },
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
});

const startCapture = async ({ onInterruption, onEnd }) => {
  const segments = [];
  let volume = MIN_VOLUME;
  let uri = null;
  let hasFailed = false;
  let hasEnded = false;
  let resolveEnd;
  const end = new Promise((resolve) => (resolveEnd = resolve));

  const subscriptions = Object.entries({
    volumechange: ({ value }) => (volume = value),
    result: ({ isFinal, results }) => isFinal && segments.push(results[0]?.transcript ?? ''),
    audioend: (event) => (uri = event.uri),
    error: ({ error }) => {
      // `audio-capture` is no interruption: the library also gives that code to unknown failures.
      if (error === 'interrupted') onInterruption();
      else if (!SILENCE_ERROR_CODES.includes(error)) hasFailed = true;
    },
    end: () => {
      hasEnded = true;
      resolveEnd();
      onEnd();
    },
  }).map(([name, listener]) => ExpoSpeechRecognitionModule.addListener(name, listener));
  ExpoSpeechRecognitionModule.start(buildOptions());

  return {
    readLevel: () => (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME),
    stop: async () => {
      if (!hasEnded) ExpoSpeechRecognitionModule.stop();
      await resolveWithin(end, END_TIMEOUT_MS);
      const isComplete = hasEnded && !hasFailed;
      if (!hasEnded) {
        // An abort also writes the audio file, and reports its URI before `end`.
        ExpoSpeechRecognitionModule.abort();
        await resolveWithin(end, END_TIMEOUT_MS);
      }
      subscriptions.forEach((subscription) => subscription.remove());
      await setAudioMode({ allowsRecording: false });
      return {
        uri: uri && (await storeRecording(uri)),
        transcript: isComplete ? segments.join(' ').trim() : null,
      };
    },
  };
};

/** Records and transcribes at once, and only where the audio is sure to stay on the phone. */
export const recogniser = {
  getAvailability,
  startCapture,
  downloadLanguage: () =>
    ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: ANDROID_LOCALE }),
};
