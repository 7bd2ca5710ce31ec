import { readDirectory, readJson } from '../../dev/fixtures/contentFiles';
import { searchPhrases } from './searchPhrases';

const packs = [readJson('phrasebook', 'immigration.json')];

test.each([
  ['আঙুল', 'Where do I put my finger?'],
  ['ব্যাগ', 'Where can I collect my bags?'],
  ['মালিক', "This is my employer's phone number."],
  ['আমি কাজ করতে এসেছি', 'I am here to work.'],
  ['angul', 'Where do I put my finger?'],
  ['maliker number', "This is my employer's phone number."],
  ['ami dui bochor thakbo', 'I will stay for two years.'],
  ['shahajjo', 'Can you help me with this form?'],
  ['bideshi line', 'Which line is for foreigners?'],
  [' VISA ', 'I have a work visa.'],
])('%s finds "%s" first', (query, expectedText) => {
  expect(searchPhrases(packs, query)[0].phrase.textEn).toBe(expectedText);
});

test.each([
  ['jor', 'জ্বর'],
  ['betha', 'ব্যথা'],
  ['chuti', 'ছুটি'],
  ['taka pathabo', 'টাকা পাঠা'],
])('in the whole phrasebook, %s finds %s first', (query, expectedWords) => {
  expect(searchPhrases(readDirectory('phrasebook'), query)[0].phrase.meaningBn).toContain(
    expectedWords,
  );
});

test.each(['zzyzx', '?!', 'ইলিশ'])('%s finds nothing', (query) => {
  expect(searchPhrases(packs, query)).toEqual([]);
});
