import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test("an utterance names its voice, and its language in the platform's form", () => {
  speech.speak({
    text: 'বই',
    language: 'bn',
    voice: { identifier: 'bn-bd-local', language: 'bn-BD' },
  });

  expect(speak.mock.lastCall[1]).toMatchObject({
    voice: 'bn-bd-local',
    language: { android: 'bn', ios: 'bn-BD' }[Platform.OS],
  });
});
