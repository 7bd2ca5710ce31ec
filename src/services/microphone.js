import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

// The cache entries that hold speech: our directory, expo-audio's on Android and on iOS, and
// expo-speech-recognition's files. Neither library deletes the file of an unfinished recording.
const RECORDING_ENTRY_PATTERN = /^(recordings|Audio|ExpoAudio|recording_.+|temp_.+\.pcm)$/;

const getDirectory = () => new Directory(Paths.cache, 'recordings');

const convertPermission = ({ granted, canAskAgain }) => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** Moves a finished recording to the directory that each launch empties, and resolves to its new URI. */
export const storeRecording = async (uri) => {
  const file = new File(uri);
  const destination = new File(getDirectory(), `${randomUUID()}${file.extension}`);
  getDirectory().create({ idempotent: true });
  await file.move(destination);
  return destination.uri;
};

/** The permission, and the files that the recorder and the recogniser write. */
export const createMicrophone = () => {
  // An app that was killed could not delete its last recording.
  Paths.cache
    .list()
    .filter(({ name }) => RECORDING_ENTRY_PATTERN.test(name))
    .forEach((entry) => entry.delete());
  return {
    getPermission: async () => convertPermission(await getRecordingPermissionsAsync()),
    requestPermission: async () => convertPermission(await requestRecordingPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    deleteRecording: (uri) => {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
};
