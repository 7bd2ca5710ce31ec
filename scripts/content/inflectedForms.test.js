import { readDictionary } from './readDictionary.mjs';

const words = readDictionary('content/dictionary').filter(
  ({ inflectedForms }) => inflectedForms.length > 0,
);

const removeSeparators = (text) => text.replace(/[ -]/g, '');

const listIds = (entries) => entries.map(({ id }) => id);

test("an adjective's or adverb's forms include its superlative", () => {
  const faultyWords = words.filter(
    ({ pos, inflectedForms }) =>
      ['adjective', 'adverb'].includes(pos) && !inflectedForms[1]?.endsWith('st'),
  );

  expect(listIds(faultyWords)).toEqual([]);
});

test("no noun's plural is only another way to join its parts", () => {
  const isVariant = (form, headword) =>
    form !== headword && removeSeparators(form) === removeSeparators(headword);
  const faultyWords = words.filter(
    ({ pos, headword, inflectedForms }) =>
      pos === 'noun' && inflectedForms.slice(0, 2).some((form) => isVariant(form, headword)),
  );

  expect(listIds(faultyWords)).toEqual([]);
});
