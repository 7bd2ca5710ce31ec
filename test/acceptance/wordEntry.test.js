import { fireEvent, screen } from '@testing-library/react-native';

import { buildContent, buildWord } from '../fakes/content';
import { findControl, press, renderApp, typeText, waitUntilIdle } from '../renderApp';
import { doubleTap } from '../renderQuiz';

const buildEntry = (headword, pos, meaningBn, fields) =>
  buildWord(headword, meaningBn, { id: `${headword}:${pos}`, pos, ...fields });

const buildStudyContent = () => {
  const content = buildContent();
  Object.assign(
    content.words.find(({ headword }) => headword === 'courage'),
    {
      ipa: 'ˈkɜrɪdʒ',
      examples: [
        { textEn: 'Later I saw him off with the same courage.', textBn: 'আমি বিদায় দিলাম।' },
      ],
      synonyms: ['nerve', 'pluck'],
      antonyms: ['fear'],
      relatedWords: ['courageous'],
    },
  );
  content.words.push(
    buildEntry('fear', 'verb', 'ভয় পাওয়া'),
    buildEntry('fear', 'noun', 'ভয়', { frequencyBand: 2 }),
    buildEntry('nerve', 'noun', 'মনের জোর'),
    buildEntry('courageous', 'adjective', 'সাহসী, নির্ভীক'),
    buildEntry('take courage', 'idiom', 'বুকে বল আনা'),
    buildEntry('see', 'verb', 'দেখা', { inflectedForms: ['sees', 'saw'] }),
    buildEntry('see off', 'phrasal verb', 'বিদায় জানানো', { inflectedForms: ['saw off'] }),
  );
  return content;
};

const openFromDictionary = async () => {
  await renderApp({ content: buildStudyContent(), isMetered: false });
  await press('Dictionary');
  await typeText('Search in Bangla or English', 'courage');
  await press(/^courage, noun/);
};

/** "courage" is the Word of the Day, which needs no dictionary. */
const openWithoutDictionary = async () => {
  const app = await renderApp({ content: buildStudyContent() });
  await press(/courage/);
  return app;
};

const tapWord = async (text) => {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await waitUntilIdle();
};

describe('with the dictionary', () => {
  beforeEach(openFromDictionary);

  test('the sound is written in Bangla, with its stressed syllable apart', () => {
    expect(screen.getByText('কারেজ')).toBeOnTheScreen();
    expect(screen.getByText('কা')).toBeOnTheScreen();
  });

  test('an antonym opens its entry in the same part of speech', async () => {
    await press('fear');

    expect(screen.getByRole('heading', { name: 'fear' })).toBeOnTheScreen();
    expect(findControl('fear, verb, ভয় পাওয়া')).toBeOnTheScreen();
  });

  test('Say it shows the sound under the word', async () => {
    await press('Say it');

    expect(screen.getByRole('heading', { name: 'Say it' })).toBeOnTheScreen();
    expect(screen.getByText('কারেজ')).toBeOnTheScreen();
  });

  test('a synonym that is no longer published is not offered', () => {
    expect(findControl('nerve')).toBeOnTheScreen();
    expect(screen.queryByText('pluck')).not.toBeOnTheScreen();
  });

  test('a word of the family shows its part of speech and first meaning', () => {
    expect(screen.getByText('adjective · সাহসী')).toBeOnTheScreen();
  });

  test('a phrase that contains the word opens its entry', async () => {
    await press(/^take courage/);

    expect(screen.getByRole('heading', { name: 'take courage' })).toBeOnTheScreen();
  });
});

describe('without the dictionary', () => {
  test('an antonym opens its entry in the same part of speech', async () => {
    await openWithoutDictionary();

    await press('fear');

    expect(findControl('fear, verb, ভয় পাওয়া')).toBeOnTheScreen();
  });

  test('a tapped form is explained without downloading a chunk', async () => {
    const { backend } = await openWithoutDictionary();

    await tapWord('saw');

    expect(findControl('see, verb, দেখা')).toBeOnTheScreen();
    expect(backend.requests.filter(({ url }) => url.includes('chunk=words-'))).toEqual([]);
  });

  test('a tapped verb offers its phrasal verb first', async () => {
    await openWithoutDictionary();

    await tapWord('saw');

    expect(screen.getAllByTestId('word-row')[0]).toHaveAccessibleName(/^see off/);
  });

  test('the last word of a phrase offers the phrase first', async () => {
    await openWithoutDictionary();

    await tapWord('off');

    expect(screen.getAllByTestId('word-row')[0]).toHaveAccessibleName(/^see off/);
  });

  test('a tap sends no word but the tapped one', async () => {
    const { backend } = await openWithoutDictionary();
    const earlierCount = backend.requests.length;

    await tapWord('off');

    expect(backend.requests.slice(earlierCount).map(({ url }) => url)).toEqual([
      '/phrases?spelling=off',
      '/words?spelling=off',
    ]);
  });

  test('a phrase that contains the word opens its entry', async () => {
    await openWithoutDictionary();

    await press(/^take courage/);

    expect(screen.getByRole('heading', { name: 'take courage' })).toBeOnTheScreen();
  });

  test("a tapped word's row opens its entry", async () => {
    await openWithoutDictionary();
    await tapWord('saw');

    await press('see, verb, দেখা');

    expect(screen.getByRole('heading', { name: 'see' })).toBeOnTheScreen();
  });

  test('a tapped word that has no entry can be requested', async () => {
    await openWithoutDictionary();

    await tapWord('the');

    expect(findControl('Ask us to add this word')).toBeOnTheScreen();
  });

  test('a tap offers the download when the server is unreachable', async () => {
    const { backend } = await openWithoutDictionary();
    backend.isReachable = false;

    await tapWord('saw');

    expect(screen.getByText('The whole dictionary, offline')).toBeOnTheScreen();
  });

  test('a double tap on Retry does not open the entry that appears under it', async () => {
    const { backend } = await openWithoutDictionary();
    backend.isReachable = false;
    await tapWord('saw');
    backend.isReachable = true;

    await doubleTap('Retry', 'see, verb, দেখা');

    expect(screen.queryByRole('heading', { name: 'see' })).toBeNull();
  });

  test('a tap that failed can be retried', async () => {
    const { backend } = await openWithoutDictionary();
    backend.isReachable = false;
    await tapWord('saw');
    backend.isReachable = true;

    await press('Retry');

    expect(findControl('see, verb, দেখা')).toBeOnTheScreen();
  });
});
