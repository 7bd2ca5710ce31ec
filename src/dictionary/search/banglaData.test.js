import vectors from '../../../server/internal/teacher/engine/bangla/data/vectors.json';
import { listNounStems, listVerbStems } from './banglaStems';
import { findVerbLemmas, listVerbForms } from './banglaVerbs';
import { listRomanisations } from './romanisation';

const listStems = (text) => [...listVerbStems(text), ...listNounStems(text)];

const verbForms = vectors.verbForms.map(([text, lemma, tense, person]) => ({
  text,
  lemma,
  tense,
  person,
}));

test.each(verbForms)('$text is the $tense of $lemma', ({ lemma, ...form }) => {
  expect(listVerbForms(lemma)).toContainEqual(form);
});

test.each(verbForms)('$text leads back to $lemma', ({ text, lemma }) => {
  expect(findVerbLemmas(text)).toContain(lemma);
});

test.each(vectors.nonVerbs)('%s is no verb form', (word) => {
  expect(findVerbLemmas(word)).toEqual([]);
});

test.each(vectors.stems)('%s has the stem %s', (text, stem) => {
  expect(listStems(text)).toContain(stem);
});

test.each(vectors.nonStems)('%s does not have the stem %s', (text, stem) => {
  expect(listStems(text)).not.toContain(stem);
});

test.each(Object.entries(vectors.romanisations))('%s is romanised as %j', (word, expected) => {
  expect(listRomanisations(word)).toEqual(expected);
});
