// Loanwords such as café and naïve keep their accents.
const LETTER = '[A-Za-zÀ-ÖØ-öø-ÿ]';
const DOTTED_ABBREVIATION = '(?:[A-Za-z]\\.){2,}';
const NUMBER_SUFFIX = '(?<=\\d)(?:st|nd|rd|th|s)\\b';

/** Matches a word that the learner can tap. It captures, so `split` puts the words at the odd indexes. */
export const ENGLISH_WORD_PATTERN = new RegExp(
  `(?<!${LETTER})(?!${NUMBER_SUFFIX})(${DOTTED_ABBREVIATION}|${LETTER}+(?:['’-]${LETTER}+)*)`,
);

// Seven words on each side, with their separators, cover the longest phrase that a tap looks for.
const CONTEXT_PART_COUNT = 14;

/** Returns {text, before, after} for the word at `index` of `parts`, a text split on ENGLISH_WORD_PATTERN. */
export const getWordInContext = (parts, index) => ({
  text: parts[index],
  before: parts.slice(Math.max(0, index - CONTEXT_PART_COUNT), index).join(''),
  after: parts.slice(index + 1, index + 1 + CONTEXT_PART_COUNT).join(''),
});
