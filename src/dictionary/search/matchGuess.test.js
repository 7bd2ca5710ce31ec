import { buildSmallIndex } from './index';

/** Builds an index of `rows`, the most common first. A row is "headword" or "headword: meaning". */
const buildIndex = (rows) =>
  buildSmallIndex(
    rows.map((row, frequencyBand) => {
      const [headword, meaningBn = ''] = row.split(': ');
      const id = `${headword}:noun`;
      return {
        id,
        headword,
        pos: 'noun',
        cefr: 'A1',
        meaningBn,
        inflectedForms: [],
        frequencyBand,
      };
    }),
  );

const listHeadwords = (index, query) => index.search(query).entries.map(({ headword }) => headword);

const searchHeadwords = async (rows, query) => listHeadwords(await buildIndex(rows), query);

describe('typing errors', () => {
  test.each([
    ['an adjacent key', 'bsll', 'ball', 'bull'],
    ['an omitted letter', 'dulicate', 'duplicate', 'delicate'],
    ['letters in the wrong order', 'tounge', 'tongue', 'lounge'],
    ['a letter typed too early', 'strart', 'start', 'strait'],
  ])('with %s, "%s" ranks %s above %s', async (_, query, expected, other) => {
    expect((await searchHeadwords([other, expected], query))[0]).toBe(expected);
  });

  test.each([
    ['four edits', 'evertyhign', 'everything'],
    ['a repeated syllable', 'informatations', 'information'],
  ])('a long word is found despite %s', async (_, query, expected) => {
    expect(await searchHeadwords([expected], query)).toEqual([expected]);
  });
});

describe('spelling by sound', () => {
  test.each([
    ['egzampol', 'example'],
    ['kemistri', 'chemistry'],
    ['pojishon', 'position'],
    ['ledar', 'leather'],
  ])('"%s" finds %s, whose consonants are spelt differently', async (query, expected) => {
    expect(await searchHeadwords([expected], query)).toEqual([expected]);
  });

  test.each([
    ['kraim', 'crime', 'cream'],
    ['kraud', 'crowd', 'card'],
    ['doter', 'daughter', 'deter'],
  ])('by its vowels, "%s" ranks %s above %s', async (query, expected, other) => {
    expect((await searchHeadwords([other, expected], query))[0]).toBe(expected);
  });
});

describe('a query that begins other words', () => {
  test('a correction follows a short list of prefix matches', async () => {
    const index = await buildIndex(['interest', 'interstate']);

    expect(index.search('interst').entries).toMatchObject([
      { headword: 'interstate', matchType: 'prefix' },
      { headword: 'interest', matchType: 'misspelt' },
    ]);
  });

  test('a correction can be a word that a patch added', async () => {
    const index = await buildIndex(['interstate']);
    const word = { id: 'interest:noun', headword: 'interest', meaningBn: '', inflectedForms: [] };

    const patchedIndex = await index.applyPatch({ [word.id]: word });

    expect(listHeadwords(patchedIndex, 'interst')).toEqual(['interstate', 'interest']);
  });

  test('an exact match gets no correction', async () => {
    expect(await searchHeadwords(['from', 'frog'], 'frog')).toEqual(['frog']);
  });

  test('a close romanisation is third when the query is also an English word', async () => {
    const rows = ['night: রাত', 'rate', 'rather', 'ratio', 'rat'];

    expect(await searchHeadwords(rows, 'rat')).toEqual(['rat', 'rate', 'night', 'rather', 'ratio']);
  });
});

describe('romanised Bangla', () => {
  test.each([
    ['missing', 'punorabitti', 'repetition: পুনরাবৃত্তি'],
    ['extra', 'durvargyo', 'misfortune: দুর্ভাগ্য'],
    ['wrong', 'poribeth', 'environment: পরিবেশ'],
  ])('a word is found with one %s consonant', async (_, query, row) => {
    expect((await buildIndex([row])).search(query).assumedBangla).toBe(row.split(': ')[1]);
  });

  test.each([
    ['chhai', 'ছাই', 'চাই'],
    ['shal', 'শাল', 'সাল'],
    ['sal', 'সাল', 'শাল'],
    ['kada', 'কাদা', 'কাঁদা'],
    ['kot', 'কোট', 'কট্ট'],
    ['bata', 'বাটা', 'বাট্টা'],
    ['din', 'দিন', 'দীন'],
    ['kalo', 'কালো', 'কাল'],
  ])('the spelling "%s" is read as %s rather than %s', async (query, expected, other) => {
    const index = await buildIndex([`other: ${other}`, `expected: ${expected}`]);

    expect(index.search(query).assumedBangla).toBe(expected);
  });

  test('a misspelling precedes a meaning that only begins with the romanised word', async () => {
    const rows = ['traffic light: ট্রাফিক বাতি', 'traffic: যানবাহন'];

    expect(await searchHeadwords(rows, 'trafik')).toEqual(['traffic', 'traffic light']);
  });
});
