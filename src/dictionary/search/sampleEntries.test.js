import { buildIndexParts, openIndex, sampleEntries } from './index';
import { createWords } from '../../../test/dictionaryWords';

let index;

beforeAll(async () => {
  index = openIndex(await buildIndexParts(createWords()));
});

const sampleHeadwords = (options) => sampleEntries(index, options).map(({ headword }) => headword);

test('a sample has the requested size', () => {
  expect(sampleHeadwords({ count: 20 })).toHaveLength(20);
});

test('a headword with two parts of speech appears once', () => {
  expect(sampleHeadwords({ count: 100 }).filter((word) => word === 'book')).toEqual(['book']);
});

test('an excluded entry excludes its headword in every part of speech', () => {
  expect(sampleHeadwords({ count: 100, excludedIds: ['book:verb'] })).not.toContain('book');
});

test('cefr restricts the sample to one level', () => {
  expect(sampleHeadwords({ count: 100, cefr: 'B1' }).sort()).toEqual(['bookshop', 'courage']);
});

test('random decides which entries are drawn', () => {
  expect(sampleHeadwords({ count: 1, random: () => 0 })).toEqual(['go']);
  expect(sampleHeadwords({ count: 1, random: () => 0.999 })).toEqual(['boo']);
});

test('a sample skips adult words', async () => {
  const [word] = createWords();
  const words = ['brothel', 'get drunk', 'brother'].map((headword) => ({
    ...word,
    id: headword,
    headword,
  }));

  const entries = sampleEntries(openIndex(await buildIndexParts(words)), { count: 3 });

  expect(entries.map(({ headword }) => headword)).toEqual(['brother']);
});
