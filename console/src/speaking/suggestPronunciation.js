import { respellWordByWord } from '../../../src/dictionary/respellInBangla';

const OUTER_PUNCTUATION_PATTERN = /^[^\p{L}\d]+|[^\p{L}\d]+$/gu;

const respellWord = async (text, lookUpWords) => {
  const spelling = text.replace(OUTER_PUNCTUATION_PATTERN, '').replaceAll('’', "'").toLowerCase();
  const entries = spelling ? await lookUpWords(spelling) : [];
  // An entry has only its headword's IPA, and "read" or "live" has more than one.
  const ownEntries = entries.filter(({ headword }) => headword.toLowerCase() === spelling);
  const respellings = new Set(ownEntries.map(respellWordByWord));
  return (respellings.size === 1 && [...respellings][0]) || text;
};

/** Respells each word of `textEn` from its dictionary entry. A word without one certain sound stays in English. */
export const suggestPronunciation = async (textEn, lookUpWords) => {
  const words = textEn.trim().split(/\s+/);
  return (await Promise.all(words.map((word) => respellWord(word, lookUpWords)))).join(' ');
};
