import { Paths } from 'expo-file-system';

import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-file-system', () => ({ Paths: {} }));

const isDeletedAtLaunch = (name) => {
  const entry = { name, delete: jest.fn() };
  Paths.cache = { list: () => [entry] };
  createMicrophone();
  return entry.delete.mock.calls.length > 0;
};

test.each([
  'recordings',
  'Audio',
  'ExpoAudio',
  'recording_1799630000000.wav',

  'temp_7c9e6679-7425-40de-944b-e07fc1f90ae7.pcm',
])('a launch deletes the audio that a killed app left in %s', (name) => {
  expect(isDeletedAtLaunch(name)).toBe(true);
});

test('a launch keeps the rest of the cache', () => {
  expect(isDeletedAtLaunch('image_cache')).toBe(false);
});
