import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import * as database from 'idb-keyval';
import { Dimensions } from 'react-native';

import { crypto } from '../../src/services/crypto';
import { speech } from '../../src/services/speech';
import { runWithIdleTimeout } from '../../utils/timeout';
import { browserMicrophone, browserRecorder } from './browserRecorder';

const SILENT_VOICES = [
  { identifier: 'silent-en', language: 'en-US' },
  { identifier: 'silent-bn', language: 'bn-BD' },
];

// localStorage, which AsyncStorage uses in a browser, is too small for the dictionary.
const storage = {
  getItem: async (key) => (await database.get(key)) ?? null,
  setItem: database.set,
  removeItem: database.del,
  multiGet: async (keys) =>
    (await database.getMany(keys)).map((value, index) => [keys[index], value ?? null]),
  multiSet: database.setMany,
  multiRemove: database.delMany,
  getAllKeys: database.keys,
};

const tokenStore = {
  readToken: async (ownerId) => localStorage.getItem(`token.${ownerId}`),
  writeToken: async (ownerId, token) => localStorage.setItem(`token.${ownerId}`, token),
  deleteToken: async (ownerId) => localStorage.removeItem(`token.${ownerId}`),
};

const network = {
  subscribe: (listener) => {
    const reportState = () => listener({ isOnline: navigator.onLine, isMetered: true });
    ['online', 'offline'].forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () =>
      ['online', 'offline'].forEach((name) => window.removeEventListener(name, reportState));
  },
};

const createMediaCache = () => {
  const blobsByUrl = new Map();
  const findFileUri = (url) => blobsByUrl.get(url)?.uri ?? null;
  return {
    findFileUri,
    downloadFile: async (url) => {
      if (!blobsByUrl.has(url)) {
        const response = await runWithIdleTimeout(({ signal }) => fetch(url, { signal }));
        if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
        const blob = await response.blob();
        blobsByUrl.set(url, { uri: URL.createObjectURL(blob), byteCount: blob.size });
      }
      return findFileUri(url);
    },
    getByteCount: () => [...blobsByUrl.values()].reduce((sum, { byteCount }) => sum + byteCount, 0),
    clearFiles: () => blobsByUrl.clear(),
  };
};

const createAudio = () => {
  const element = new Audio();
  return {
    playClip: (uri, rate) =>
      new Promise((resolve) => {
        Object.assign(element, { src: uri, playbackRate: rate, onended: resolve })
          .play()
          .catch(() => {});
      }),
    stopClip: () => element.pause(),
    playEffect: () => {},
  };
};

// A browser without voices gets silent ones, so that the preview shows the speaker buttons.
const createSpeech = () =>
  globalThis.speechSynthesis?.getVoices().length
    ? speech
    : {
        listVoices: async () => SILENT_VOICES,
        speak: ({ onDone }) => setTimeout(() => onDone?.()),
        stop: () => {},
      };

const DatePicker = ({ date, minimumDate, onChange, onClose }) => (
  <input
    type="date"
    value={date}
    min={minimumDate}
    onBlur={onClose}
    onChange={({ target }) => target.value && onChange(target.value)}
  />
);

const TimePicker = ({ time, onChange }) => (
  <input
    type="time"
    value={time}
    onChange={({ target }) => target.value && onChange(target.value)}
  />
);

/** Stand-ins for what the browser preview lacks. */
export const createBrowserServices = () => {
  setWasmUrl('/dotlottie-player.wasm');
  // A browser reports no font scale, so the screenshots with enlarged text name theirs.
  Dimensions.get('window').fontScale = globalThis.moynaFontScale ?? 1;
  return {
    storage,
    tokenStore,
    network,
    crypto,
    DatePicker,
    SharedTextReceiver: () => null,
    TimePicker,
    audio: createAudio(),
    speech: createSpeech(),
    mediaCache: createMediaCache(),
    microphone: browserMicrophone,
    recorder: browserRecorder,
    notifier: {
      permission: async (channelName) =>
        channelName ? Notification.requestPermission() : Notification.permission,
      schedule: async () => {},
      cancel: async () => {},
      scheduleStreakReminder: async () => {},
      cancelStreakReminder: async () => {},
      subscribeToTaps: () => () => {},
    },
    haptics: { notifyResult: () => {} },
    sharing: {
      shareText: (text) => navigator.clipboard.writeText(text),
      shareView: async () => window.print(),
    },
  };
};
