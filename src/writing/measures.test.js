import { readdirSync, readFileSync } from 'node:fs';

import { findFormatParts } from './formatParts';
import { countWords, listLinkingWords, listRepeatedWords } from './measures';
import { listModelChunkIds } from './writingChunks';

const MODEL_ANSWERS = readdirSync('content/model-answers').flatMap((name) =>
  JSON.parse(readFileSync(`content/model-answers/${name}`, 'utf8')),
);

const listMissingParts = (text, assignment) =>
  findFormatParts(text, assignment)
    .filter(({ isFound }) => !isFound)
    .map(({ name }) => name);

test('punctuation, emoji and Bangla are not counted as words', () => {
  expect(countWords("  I don't — know 😀\nআমি 12 ")).toBe(4);
});

test('each linking word is listed once', () => {
  expect(listLinkingWords('I ran and fell. However, I won and smiled.')).toEqual([
    'and',
    'however',
  ]);
});

test('"so" before an adjective is not a linking word', () => {
  expect(listLinkingWords('It is so hot.')).toEqual([]);
});

test('a word used four times is repeated, unless it is in the title', () => {
  const text = 'The village is good. '.repeat(4);

  expect(listRepeatedWords(text, 'My Village')).toEqual([{ word: 'good', count: 4 }]);
});

test("a speaker's name is not a repeated word", () => {
  expect(listRepeatedWords('Rina: Yes.\nRina: No.\nRina: Go.\nRina: Stop.')).toEqual([]);
});

test('an application without a date or a subject lacks those parts', () => {
  const text = 'The Head Teacher\nSir,\nI need leave.\nYours obediently,\nRina';

  expect(listMissingParts(text, { category: 'application' })).toEqual(['date', 'subject']);
});

test('a sentence that starts with "Your" is not a closing', () => {
  expect(
    listMissingParts('1 May 2026\nDear Raisa,\nYour gift came today.', { category: 'letter' }),
  ).toEqual(['closing']);
});

test('a sentence that starts with "The" is not a recipient', () => {
  expect(listMissingParts('Dear Sir,\nThe road is broken.', { category: 'application' })).toContain(
    'recipient',
  );
});

test('every model answer has all the parts of its format', () => {
  const problems = MODEL_ANSWERS.flatMap((answer) =>
    listMissingParts(answer.bodyEn, answer).map((name) => `${answer.id}: ${name}`),
  );

  expect(problems).toEqual([]);
});

test("every model answer's chunk is found from its id", () => {
  const lostAnswers = MODEL_ANSWERS.filter(
    ({ id, category, form }) =>
      !listModelChunkIds(id).includes(['models', category, form].filter(Boolean).join('-')),
  );

  expect(lostAnswers).toEqual([]);
});
