import { ENDINGS, VERB_TABLE } from './banglaData';
import { findVerbLemmas } from './banglaVerbs';

const FINAL_VOWEL_PATTERN = /[অ-ঔ\u09BE-\u09CC\u0981\u0982]$/;

const removeEndings = (word, endings) =>
  endings
    .filter((ending) => word.endsWith(ending) && word.length - ending.length > 1)
    .map((ending) => word.slice(0, -ending.length));

const appendStems = (words, { afterConsonant, afterVowel, afterAny }) => {
  const stems = words.slice();
  for (const word of words) {
    for (const stem of removeEndings(word, afterConsonant))
      if (!FINAL_VOWEL_PATTERN.test(stem)) stems.push(stem);
    for (const stem of removeEndings(word, afterVowel))
      if (FINAL_VOWEL_PATTERN.test(stem)) stems.push(stem);
    stems.push(...removeEndings(word, afterAny));
  }
  return stems;
};

/**
 * Returns the verbs that normalized `text` is a form of. "গ্রহণ করেছি" gives "গ্রহণ করা". A participle
 * before an auxiliary is a verb too: "খেয়ে ফেলেছি" gives "খেয়ে ফেলা", then খাওয়া.
 */
export const listVerbStems = (text) => {
  const affirmative = text.replace(/ না$/, '');
  const head = affirmative.slice(0, affirmative.lastIndexOf(' ') + 1);
  const lemmas = appendStems([affirmative.slice(head.length)], ENDINGS.emphatic).flatMap(
    findVerbLemmas,
  );
  const hasAuxiliary =
    head.endsWith('ে ') && lemmas.some((lemma) => VERB_TABLE.auxiliaryVerbs.includes(lemma));
  return lemmas.map((lemma) => head + lemma).concat(hasAuxiliary ? listVerbStems(head.trim()) : []);
};

/**
 * Returns the nouns that normalized `text` may inflect. The list overgenerates, so the caller keeps
 * only the forms that are in the index.
 */
export const listNounStems = (text) =>
  [ENDINGS.emphatic, ENDINGS.case, ENDINGS.number].reduce(appendStems, [text]).slice(1);
