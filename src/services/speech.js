import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

export const speech = {
  listVoices: () => Speech.getAvailableVoicesAsync(),
  // Android does not parse a region out of `language`, and silently uses the device's locale
  // for a language that it cannot match, so the voice is always explicit.
  speak: ({ text, language, voice, rate, pitch, onDone, onError }) =>
    Speech.speak(text, {
      voice: voice.identifier,
      language: Platform.OS === 'android' ? language : voice.language,
      rate,
      pitch,
      onDone,
      onError,
    }),
  stop: () => Speech.stop(),
};
