import { createHash, randomUUID } from 'node:crypto';

import { createFakeAds } from '../../dev/fakes/fakeAds';
import { createFakeBillingStore } from '../../dev/fakes/fakeBillingStore';
import { createFakeRecogniser } from '../../dev/fakes/fakeRecogniser';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeRecorder } from './fakeRecorder';

export const ENGLISH_VOICE = { identifier: 'en-us-local', language: 'en-US' };
export const BANGLA_VOICE = { identifier: 'bn-bd-local', language: 'bn-BD' };

const createTokenStore = () => {
  const tokens = new Map();
  return {
    readToken: async (ownerId) => tokens.get(ownerId) ?? null,
    writeToken: async (ownerId, token) => void tokens.set(ownerId, token),
    deleteToken: async (ownerId) => void tokens.delete(ownerId),
  };
};

const createNetwork = () => {
  let state = { isOnline: true, isMetered: true };
  const listeners = new Set();
  return {
    getState: () => state,
    setState: (changes) => {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
    subscribe: (listener) => {
      listener(state);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const createMediaCache = (fetchFile) => {
  const files = new Map();
  const findFileUri = (url) => (files.has(url) ? `file:///${url.split('/').at(-1)}` : null);
  return {
    files,
    findFileUri,
    downloadFile: async (url) => {
      if (!files.has(url)) files.set(url, await fetchFile(url));
      return findFileUri(url);
    },
    getByteCount: () => files.size,
    clearFiles: () => files.clear(),
  };
};

/** One phone. Its storage and tokens outlive a restart of the app. `outcomes` steers the fake ads, store and recogniser. */
export const createServices = ({
  apiUrl,
  storedRows,
  voices = [ENGLISH_VOICE, BANGLA_VOICE],
  fetchFile = async () => '',
}) => {
  const outcomes = { ad: 'sponsor', purchase: 'active', recogniser: 'unavailable' };
  const { microphone, recorder } = createFakeRecorder();
  return {
    apiUrl,
    outcomes,
    storage: createMemoryStorage(storedRows),
    tokenStore: createTokenStore(),
    network: createNetwork(),
    mediaCache: createMediaCache(fetchFile),
    microphone,
    recorder,
    recogniser: createFakeRecogniser(recorder, outcomes),
    notifier: createFakeNotifier(),
    crypto: {
      createUuid: randomUUID,
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    createAds: (dependencies) => createFakeAds(dependencies, outcomes),
    billingStore: createFakeBillingStore(outcomes),
    speech: { listVoices: jest.fn(async () => voices), speak: jest.fn(), stop: jest.fn() },
    audio: { playClip: jest.fn(), stopClip: jest.fn(), playEffect: jest.fn() },
    haptics: { notifyResult: jest.fn() },
    sharing: { shareText: jest.fn(), shareView: jest.fn() },
    crashReporter: { recordError: jest.fn(), logScreen: jest.fn() },
    DatePicker: jest.fn(() => null),
    SharedTextReceiver: jest.fn(() => null),
    TimePicker: () => null,
  };
};
