import { buildIndexParts, openIndex } from '../../src/dictionary/search';
import { findUnexplainedWords, listTexts } from './coverage';

const buildWord = (headword, inflectedForms = []) => ({
  id: `${headword}:noun`,
  headword,
  pos: 'noun',
  cefr: 'A1',
  meaningBn: 'জিনিস',
  inflectedForms,
  frequencyBand: 1,
});

const WORDS = [
  buildWord('the'),
  buildWord('book', ['books']),
  buildWord('pen'),
  buildWord('per se'),
];

const findInText = async (text) =>
  findUnexplainedWords(openIndex(await buildIndexParts(WORDS)), [{ location: 'unit 1', text }], {
    ignoredWords: new Set(['seperate']),
    isCommonWord: (word) => word.endsWith('ness'),
  });

test('a word without an entry is listed with its count and location', async () => {
  expect(await findInText('the cup, the cup')).toEqual([
    { word: 'cup', count: 2, location: 'unit 1' },
  ]);
});

test.each([
  ['a form that no entry lists', 'the pens', 'pens'],
  ['the unknown part of a compound', 'the book-case', 'case'],
  ['a common word that begins a sentence', 'Idleness', 'idleness'],
])('%s is listed', async (_, text, word) => {
  expect(await findInText(text)).toMatchObject([{ word }]);
});

test.each([
  ['a listed form or a possessive', "the books, the book's pen"],
  ['a word of a phrase', 'the book per se'],
  ['a name', "the book, Rina's pen"],
  ['a marked error', '- ✗ the bok\n- ✓ the book'],
  ['an affix or a letter', 'un- -ful b'],
  ['a rhyme scheme', 'abab cdcd efef, aabba'],
  ['an exception', 'seperate'],
])('%s is not listed', async (_, text) => {
  expect(await findInText(text)).toEqual([]);
});

test("an exercise's prompt and answer are checked, and its options are not", () => {
  const exercise = { id: 'x', promptEn: 'He ___.', options: ['goed', 'went'], answer: ['went'] };

  expect(listTexts({ exercises: [exercise] })).toEqual([
    { path: 'exercises.0.promptEn', text: 'He ___.' },
    { path: 'exercises.0.answer.0', text: 'went' },
  ]);
});

test('the answer to "Which word is misspelt?" is not checked', () => {
  expect(listTexts({ promptEn: 'Which word is misspelt?', answer: 'wierd' })).toEqual([
    { path: 'promptEn', text: 'Which word is misspelt?' },
  ]);
});

test("a punctuation question's answers are checked, and its unpunctuated prompts are not", () => {
  const question = { type: 'punctuation', items: [{ promptEn: 'dont', answers: ["Don't"] }] };

  expect(listTexts(question)).toEqual([{ path: 'items.0.answers.0', text: "Don't" }]);
});
