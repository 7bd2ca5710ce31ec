import { BANGLA_VOICE, createServices, ENGLISH_VOICE } from '../../test/fakes/createServices';
import { createStore } from '../runtime/createStore';
import { createReadAloud } from './createReadAloud';
import { pickVoice } from './voices';
import { selectVoices } from './voicesSlice';

const startReadAloud = async (options) => {
  const services = createServices({ apiUrl: '', ...options });
  const { store } = createStore();
  const readAloud = createReadAloud({ ...services, store });
  await readAloud.refreshVoices();
  const listSpoken = () =>
    services.speech.speak.mock.calls.map(([{ text, voice }]) => [text, voice.language]);
  return { services, store, readAloud, listSpoken };
};

test.each([
  [['bn-IN', 'bn_BD'], 'bn_BD'],
  [['en-US', 'bn'], 'bn'],
  [['en-US', 'hi-IN'], undefined],
])('among %j the Bangla voice is %s', (languages, expectedLanguage) => {
  expect(
    pickVoice(
      languages.map((language) => ({ identifier: language, language })),
      'bn',
    )?.language,
  ).toBe(expectedLanguage);
});

test('a local voice is preferred to a network one', () => {
  expect(
    pickVoice([{ identifier: 'bn-bd-x-ban-network', language: 'bn-BD' }, BANGLA_VOICE], 'bn'),
  ).toBe(BANGLA_VOICE);
});

test('mixed text is split by script and sentence', async () => {
  const { readAloud, listSpoken } = await startReadAloud();

  await readAloud.play({ text: 'কর্তা he হলে has বসে। He has a pen. Good.' });

  expect(listSpoken()).toEqual([
    ['কর্তা', 'bn-BD'],
    ['he', 'en-US'],
    ['হলে', 'bn-BD'],
    ['has', 'en-US'],
    ['বসে।', 'bn-BD'],
    ['He has a pen.', 'en-US'],
    ['Good.', 'en-US'],
  ]);
});

test('Bangla is never read with an English voice', async () => {
  const { readAloud, listSpoken } = await startReadAloud({ voices: [ENGLISH_VOICE] });

  await readAloud.play({ text: 'honest মানে সৎ' });

  expect(listSpoken()).toEqual([['honest', 'en-US']]);
});

test('a voice that fails is dropped', async () => {
  const { services, store, readAloud } = await startReadAloud();
  await readAloud.play({ text: 'বই' });

  services.speech.speak.mock.lastCall[0].onError();

  expect(selectVoices(store.getState())).toEqual([ENGLISH_VOICE]);
});

test('a failed utterance is spoken again with the next voice', async () => {
  const { services, readAloud, listSpoken } = await startReadAloud({
    voices: [BANGLA_VOICE, { identifier: 'bn-in-local', language: 'bn-IN' }],
  });
  await readAloud.play({ text: 'বই' });

  services.speech.speak.mock.lastCall[0].onError();

  expect(listSpoken()).toEqual([
    ['বই', 'bn-BD'],
    ['বই', 'bn-IN'],
  ]);
});

test("iOS's novelty voices are never picked", () => {
  expect(
    pickVoice(
      [{ identifier: 'com.apple.speech.synthesis.voice.Bahh', language: 'en-US' }, ENGLISH_VOICE],
      'en',
    ),
  ).toBe(ENGLISH_VOICE);
});

test('the English voice speaks when a clip is unreachable', async () => {
  const { readAloud, listSpoken } = await startReadAloud({
    fetchFile: () => Promise.reject(new Error('offline')),
  });

  await readAloud.play({ text: 'A van.', audioUrl: '/media/van.mp3' });

  expect(listSpoken()).toEqual([['A van.', 'en-US']]);
});
