import { AudioModule, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';

import { setAudioMode } from './audio';
import { storeRecording } from './microphone';

const SILENCE_DECIBELS = -60;

const { extension, sampleRate, [Platform.OS]: platformOptions } = RecordingPresets.HIGH_QUALITY;
const OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...platformOptions,
};

const startCapture = async ({ onInterruption }) => {
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, not a namespace.
  const nativeRecorder = new AudioModule.AudioRecorder(OPTIONS);
  const releaseRecorder = () => {
    nativeRecorder.release();
    return setAudioMode({ allowsRecording: false });
  };
  try {
    await setAudioMode({ allowsRecording: true });
    await nativeRecorder.prepareToRecordAsync();
    nativeRecorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }

  return {
    readLevel: () => {
      const { isRecording, metering = SILENCE_DECIBELS } = nativeRecorder.getStatus();
      // expo-audio pauses a recorder without an event: on iOS for a call, and on Android when
      // another screen, such as a call's, covers the app.
      if (!isRecording) onInterruption();
      return 1 - metering / SILENCE_DECIBELS;
    },
    stop: async () => {
      const { uri } = nativeRecorder;
      try {
        await nativeRecorder.stop();
      } finally {
        await releaseRecorder();
      }
      return { uri: await storeRecording(uri), transcript: null };
    },
  };
};

/** Records to a file. docs/speaking.md describes the capture that `startCapture` resolves to. */
export const recorder = { startCapture };
