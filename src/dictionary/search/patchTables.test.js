import { createWords } from '../../../test/dictionaryWords';
import { buildIndexParts, openIndex, sampleEntries } from '.';

const words = createWords();
const findWord = (id) => words.find((word) => word.id === id);

const NEW_WORD = {
  ...findWord('mango:noun'),
  id: 'jackfruit:noun',
  headword: 'jackfruit',
  meaningBn: 'কাঁঠাল',
  inflectedForms: ['jackfruits'],
};
const PATCH = {
  [NEW_WORD.id]: NEW_WORD,
  'book:noun': { ...findWord('book:noun'), meaningBn: 'পুস্তক' },
  'child:noun': { ...findWord('child:noun'), inflectedForms: ['kids'] },
  'courage:noun': null,
};

let baseIndex;
let index;

const listIds = (query, searchedIndex = index) =>
  searchedIndex.search(query).entries.map(({ id }) => id);

beforeAll(async () => {
  baseIndex = openIndex(await buildIndexParts(words));
  index = await baseIndex.applyPatch(PATCH);
});

test.each(['jackfruit', 'jack', 'jackfruits', 'jakfrut', 'কাঁঠাল', 'কাঁঠালগুলো', 'kathal'])(
  'a new word is found by "%s"',
  (query) => {
    expect(listIds(query)[0]).toBe('jackfruit:noun');
  },
);

test.each(['courage', 'cour', 'curage', 'সাহস', 'shahosh'])(
  'a removed word is not found by "%s"',
  (query) => {
    expect(listIds(query)).not.toContain('courage:noun');
  },
);

test('a removed word has no entry', () => {
  expect(index.findById('courage:noun')).toBeNull();
});

test('a removed word is never sampled', () => {
  const headwords = sampleEntries(index, { count: words.length }).map(({ headword }) => headword);

  expect(headwords).not.toContain('courage');
});

test('an edited word is found by its new meaning only', () => {
  expect(listIds('পুস্তক')).toEqual(['book:noun']);
  expect(listIds('গ্রন্থ')).toEqual([]);
});

test('an edited word loses the form that it no longer lists', () => {
  expect(index.findByHeadword('children')).toEqual([]);
});

test('an edited word keeps its rank', () => {
  expect(listIds('boo')).toEqual(listIds('boo', baseIndex));
});

test('the base index is unchanged', () => {
  expect(baseIndex.findById('book:noun').meaningBn).toBe('বই, গ্রন্থ');
});

test('a later patch replaces the earlier one', async () => {
  const nextIndex = await index.applyPatch({ 'mango:noun': null });

  expect(nextIndex.findById('jackfruit:noun')).toBeNull();
});

test('a short prefix with a stored shortlist follows the patch', async () => {
  const manyWords = Array.from({ length: 150 }, (_, number) => ({
    ...NEW_WORD,
    id: `word${number}`,
    headword: `word${number}`,
    frequencyBand: number,
  }));
  const patchedIndex = await openIndex(await buildIndexParts(manyWords)).applyPatch({
    word0: null,
    word1: { ...manyWords[1], meaningBn: 'শব্দ' },
  });

  expect(listIds('wo', patchedIndex).slice(0, 2)).toEqual(['word1', 'word2']);
});
