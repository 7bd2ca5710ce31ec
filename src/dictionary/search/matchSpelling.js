import { listExpansions } from './contractions';
import { normalizeEnglish } from './normalizeText';
import { getPosition, getTier, sortValues, SPELLING_TIERS } from './rankedValue';
import { findValues } from './sortedTable';

const FUNCTION_WORD_POS = ['pronoun', 'modal', 'verb', 'adverb'];

// Each rule is an ending, what replaces it, and the parts of speech that take it.
const INFLECTION_RULES = [
  [/ies$/, 'y', ['noun', 'verb']],
  [/s$/, '', ['noun', 'verb']],
  [/([sxzho])es$/, '$1', ['noun', 'verb']],
  [/ied$/, 'y', ['verb']],
  [/(ed|ing)$/, '', ['verb']],
  [/(ed|ing)$/, 'e', ['verb']],
  [/(.)\1(ed|ing)$/, '$1', ['verb']],
  [/i(er|est|ly|ness)$/, 'y', ['adjective']],
  [/([^y])(er|est|ly|ness)$/, '$1', ['adjective']],
  [/(er|est)$/, 'e', ['adjective']],
];

export const getPos = ({ entries }, { position }) => entries.pos[position];

export const isInflectedForm = (value) => getTier(value) === SPELLING_TIERS.inflectedForm;

/** Returns the entries that have `key` as headword, American spelling or inflected form. */
export const matchSpelling = ({ spellings }, key) =>
  sortValues(findValues(spellings, key)).map((value) => ({
    position: getPosition(value),
    matchType: isInflectedForm(value) ? 'inflected' : 'exact',
    isExact: true,
    isContraction: getTier(value) === SPELLING_TIERS.contraction,
  }));

/** Guesses the base of a regular form that no entry lists: "childs", "goed", "honester". */
export const matchUnlistedForm = (tables, key) =>
  INFLECTION_RULES.filter(([pattern]) => pattern.test(key)).flatMap(
    ([pattern, replacement, posNames]) =>
      matchSpelling(tables, key.replace(pattern, replacement))
        .filter((match) => match.matchType === 'exact' && posNames.includes(getPos(tables, match)))
        .map(({ position }) => ({ position, matchType: 'misspelt' })),
  );

// "will" in "I'll" is the modal and "am" is a form of "be", so each part gives one entry.
const matchContractionPart = (tables, word) => {
  const matches = matchSpelling(tables, normalizeEnglish(word));
  const match =
    FUNCTION_WORD_POS.map((pos) =>
      matches.find((candidate) => getPos(tables, candidate) === pos),
    ).find(Boolean) ?? matches[0];
  return match ? [{ position: match.position, matchType: 'contractionPart', isExact: true }] : [];
};

/** Returns the entry of the contraction `text`, if it has one, then the entries of its parts. */
export const matchContraction = (tables, text) => [
  ...matchSpelling(tables, normalizeEnglish(text)).filter((match) => match.isContraction),
  ...listExpansions(text)
    .flatMap((expansion) => expansion.split(' '))
    .flatMap((word) => matchContractionPart(tables, word)),
];

/** Matches one word as it is written, apostrophes included. It never guesses. */
export const matchWrittenWord = (tables, text) => {
  if (listExpansions(text).length > 0) return matchContraction(tables, text);
  const matches = matchSpelling(tables, normalizeEnglish(text));
  const isListed = matches.some(({ position }) => tables.entries.headword[position].includes("'"));
  if (!/'s$/i.test(text) || isListed) return matches;
  return matchSpelling(tables, normalizeEnglish(text.slice(0, -2)))
    .filter((match) => !match.isContraction)
    .sort(
      (first, second) =>
        Number(getPos(tables, second) === 'noun') - Number(getPos(tables, first) === 'noun'),
    )
    .map((match) => ({ ...match, matchType: 'inflected' }));
};
