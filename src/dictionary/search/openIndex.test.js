import { buildIndexParts, openIndex } from './index';
import { createWords } from '../../../test/dictionaryWords';

let index;

beforeAll(async () => {
  index = openIndex(await buildIndexParts(createWords()));
});

const searchHeadwords = (query) => index.search(query).entries.map(({ headword }) => headword);

describe('English search', () => {
  test('an exact headword precedes a more common word that it begins', () => {
    expect(searchHeadwords('boo')).toEqual(['boo', 'book', 'book', 'bookshop']);
  });

  test('prefix matches list common words before rare ones', () => {
    expect(searchHeadwords('rec')).toEqual(['receive', 'recite']);
  });

  test('a prefix is not an exact match', () => {
    expect(index.search('rec')).toMatchObject({ matchType: 'prefix', hasExactMatch: false });
  });

  test.each([
    [' Went ', 'go', 'inflected'],
    ['children', 'child', 'inflected'],
    ['color', 'colour', 'exact'],
    ['colors', 'colour', 'inflected'],
    ['cafe', 'café', 'exact'],
    ['recieve', 'receive', 'misspelt'],
    ['childern', 'child', 'misspelt'],
    ['nolej', 'knowledge', 'misspelt'],
  ])('"%s" finds %s as %s', (query, headword, matchType) => {
    expect(index.search(query).entries[0]).toMatchObject({ headword, matchType });
  });

  test('a misspelling reports the assumed headword and no exact match', () => {
    expect(index.search('recieve')).toMatchObject({
      assumedHeadword: 'receive',
      hasExactMatch: false,
    });
  });

  test.each(['May', 'may'])(
    'capitals choose %s among headwords that differ only in case',
    (query) => {
      expect(searchHeadwords(query)[0]).toBe(query);
    },
  );

  test.each(['zzyzx', '', '  ', '?!', '😀', 'a'.repeat(500)])('"%s" finds nothing', (query) => {
    expect(index.search(query)).toMatchObject({
      entries: [],
      matchType: 'none',
      hasExactMatch: false,
    });
  });

  test('limit caps the number of entries', () => {
    expect(index.search('b', { limit: 2 }).entries).toHaveLength(2);
  });
});

describe('Bangla search', () => {
  test('a whole meaning precedes a meaning that contains the word', () => {
    expect(searchHeadwords('বই')).toEqual(['book', 'bookshop']);
  });

  test('a later word of a meaning matches by prefix', () => {
    expect(searchHeadwords('দোকা')).toEqual(['bookshop']);
  });

  test.each([
    ['বা\u09DCি', 'house'],
    ['বা\u09A1\u09BCি', 'house'],
    ['হঠাৎ', 'suddenly'],
    ['হঠাত্\u200D', 'suddenly'],
    ['আম', 'mango'],
    ['অ\u09BEম', 'mango'],
    ['র\u200D্যালি', 'rally'],
    ['র\u200C্যালি', 'rally'],
    ['ভাল\u09C7\u09BE', 'good'],
  ])('the encoding %s finds %s', (query, headword) => {
    expect(index.search(query)).toMatchObject({ entries: [{ headword }], hasExactMatch: true });
  });

  test.each([
    ['কাল', 'tomorrow'],
    ['কুল', 'jujube'],
  ])('by its vowel sign, %s finds only %s', (query, headword) => {
    expect(searchHeadwords(query)).toEqual([headword]);
  });

  test.each([
    ['বইগুলো', 'book'],
    ['শিশুদেরকে', 'child'],
    ['বাড়িতেই', 'house'],
    ['যাচ্ছি', 'go'],
    ['লিখেছিলাম', 'write'],
    ['ফোটাচ্ছে', 'boil'],
  ])('the inflected word %s finds %s', (query, headword) => {
    expect(searchHeadwords(query)[0]).toBe(headword);
  });

  test('a word spelt with a like-sounding letter is an approximate match', () => {
    expect(index.search('শাহস')).toMatchObject({ matchType: 'misspelt', assumedBangla: 'সাহস' });
  });
});

describe('romanised search', () => {
  test.each([
    ['bhalo', 'good'],
    ['valo', 'good'],
    ['vhalo', 'good'],
    ['shahosh', 'courage'],
    ['gyan', 'knowledge'],
    ['boigulo', 'book'],
    ['grohon kora', 'receive'],
  ])('"%s" finds %s', (query, headword) => {
    expect(searchHeadwords(query)[0]).toBe(headword);
  });

  test('the result names the assumed Bangla word', () => {
    expect(index.search('valo')).toMatchObject({ matchType: 'romanised', assumedBangla: 'ভালো' });
  });

  test('a romanisation that begins an English word finds both', () => {
    expect(index.search('boi').entries.slice(0, 2)).toMatchObject([
      { headword: 'boil', matchType: 'prefix' },
      { headword: 'book', matchType: 'romanised', assumedBangla: 'বই' },
    ]);
  });
});

describe('look-ups', () => {
  test('findById returns the stored fields', () => {
    expect(index.findById('child:noun')).toEqual({
      id: 'child:noun',
      headword: 'child',
      pos: 'noun',
      cefr: 'A1',
      meaningBn: 'শিশু; সন্তান',
      chunkId: 'words-1',
    });
  });

  test.each(['absent:noun', 'zzz:noun'])('findById returns null for %s', (id) => {
    expect(index.findById(id)).toBeNull();
  });

  test('findByHeadword returns every part of speech', () => {
    expect(index.findByHeadword('Books,').map(({ id }) => id)).toEqual(['book:noun', 'book:verb']);
  });

  test('findByHeadword ignores a possessive ending', () => {
    expect(index.findByHeadword('child’s')).toMatchObject([{ id: 'child:noun' }]);
  });

  test('findByHeadword does not guess', () => {
    expect(index.findByHeadword('recieve')).toEqual([]);
  });
});
