import { distance } from 'fastest-levenshtein';

import { isDictionaryWord } from './knownWords';
import { convertToBritishSpelling } from './spelling';

const WORD_PATTERN = /[a-z]+(?:'[a-z]+)?/gi;
const MAX_SLIP_COUNT = 2;

// Contractions such as "its", "were" and "well" are absent: without the apostrophe they are other words.
const BARE_CONTRACTION_PATTERNS = [
  /\b((?:do|does|did|is|are|was|were|has|have|had|could|should|would|must|need|ca|wo|sha)n)(t)\b/gi,
  /\b(i)(m|ve)\b/gi,
  /\b(you|they)(re|ve|ll|d)\b/gi,
  /\b(we|could|should|would)(ve)\b/gi,
  /\b(he|she|that|there|here|what|where|who|how)(s)\b/gi,
  /\b(it)(ll)\b/gi,
  /\b(o)(clock)\b/gi,
];

export const listWords = (text) => text.toLowerCase().match(WORD_PATTERN) ?? [];

/** Whether lower-case `word` is a headword or an inflected form, in either spelling. */
export const isKnownWord = (word) =>
  isDictionaryWord(word) || convertToBritishSpelling(word) !== word;

export const restoreApostrophes = (text) =>
  BARE_CONTRACTION_PATTERNS.reduce((result, pattern) => result.replace(pattern, "$1'$2"), text);

const listAdjacentSwaps = (word) =>
  Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );

/** Whether `word` is no word itself, and one letter or one swap of letters away from `expectedWord`. */
export const isMisspelling = (word, expectedWord) =>
  (distance(word, expectedWord) === 1 || listAdjacentSwaps(word).includes(expectedWord)) &&
  !isKnownWord(word);

// "furnitures" and "sheeps" are in no dictionary, yet they are errors of grammar.
const isOtherForm = (word, expectedWord) =>
  word === `${expectedWord}s` || expectedWord === `${word}s`;

const copyInitialCase = (word, typedWord) =>
  /^[A-Z]/.test(typedWord) ? word[0].toUpperCase() + word.slice(1) : word;

/**
 * Returns `text` with each misspelling of one of `forgivenWords` corrected, and those corrections.
 * A word of `keptWords` is never taken for a misspelling.
 */
export const correctSlips = (text, { forgivenWords, keptWords }) => {
  const correctedWords = [];
  const correctedText = text.replace(WORD_PATTERN, (typedWord) => {
    const word = typedWord.toLowerCase();
    if (keptWords.includes(word) || correctedWords.length === MAX_SLIP_COUNT) return typedWord;
    const expectedWord = forgivenWords.find(
      (candidate) => isMisspelling(word, candidate) && !isOtherForm(word, candidate),
    );
    if (!expectedWord) return typedWord;
    correctedWords.push(expectedWord);
    return copyInitialCase(expectedWord, typedWord);
  });
  return { correctedText, correctedWords };
};
