import {
  buildConsonantKey,
  buildPhoneticKey,
  listTypedReadings,
  respellTyped,
} from './romanisation';
import { addHintCosts, isVowel, measureRomanisationCost } from './romanisationCost';
import { findValues, findValuesByPrefix } from './sortedTable';

const MAX_STRICT_COST = 0.6;
const BASE_MAX_COST = 0.7;
const MAX_COST_PER_LETTER = 0.15;
const MAX_COST = 1.9;
const ENDING_COST = 0.8;
const LOANWORD_COST = 0.2;
const MAX_LENGTH_DIFFERENCE = 4;
const MIN_MISTYPED_CONSONANT_COUNT = 3;
// The letters that `buildConsonantKey` can return.
const KEY_CONSONANTS = 'bdgjklmnprst'.split('');
const ENDING_PATTERNS = [/(gul[oia]|der|e?ra|t[aie]|ke)$/, /y?e?r$/, /(gul[oia]|t[ai])(r|te|ke)$/];

/** Returns the value that the `romanisations` table stores for one spelling of `bangla`. */
export const encodeRomanisation = (romanisation, bangla) => `${romanisation} ${bangla}`;

const rankValues = (values, reading, baseCost) =>
  values
    .map((value) => ({ value, spaceIndex: value.indexOf(' ') }))
    .filter(({ spaceIndex }) => Math.abs(spaceIndex - reading.length) <= MAX_LENGTH_DIFFERENCE)
    .map(({ value, spaceIndex }) => ({
      bangla: value.slice(spaceIndex + 1),
      cost: baseCost + measureRomanisationCost(reading, value.slice(0, spaceIndex)),
    }));

/** Returns `{ bangla, cost }` for the Bangla words that share the consonants of `reading`. */
export const findBanglaBySound = ({ romanisations }, reading, baseCost = 0) =>
  rankValues(
    findValuesByPrefix(romanisations, `${buildConsonantKey(reading)}:`),
    reading,
    baseCost,
  );

const selectPlausible = (candidates, query) => {
  const maxCost = Math.min(BASE_MAX_COST + query.length * MAX_COST_PER_LETTER, MAX_COST);
  return addHintCosts(
    candidates.filter(({ cost }) => cost <= maxCost),
    query,
  );
};

/** Returns `{ bangla, cost }` for each Bangla word that `query` may romanise, however loosely. */
export const findRomanisedCandidates = (tables, query) => {
  const candidates = listTypedReadings(query).flatMap((reading, index) => {
    const baseCost = index === 0 ? 0 : LOANWORD_COST;
    const stems = ENDING_PATTERNS.map((pattern) => reading.replace(pattern, '')).filter(
      (stem) => stem !== reading && stem.length > 1,
    );
    return findBanglaBySound(tables, reading, baseCost).concat(
      stems.flatMap((stem) => findBanglaBySound(tables, stem, baseCost + ENDING_COST)),
    );
  });
  return selectPlausible(candidates, query);
};

const listOneEditKeys = (consonantKey) => {
  const keys = new Set();
  for (let index = 0; index <= consonantKey.length; index += 1) {
    const head = consonantKey.slice(0, index);
    keys.add(head + consonantKey.slice(index + 1));
    KEY_CONSONANTS.forEach((consonant) => {
      keys.add(head + consonant + consonantKey.slice(index));
      keys.add(head + consonant + consonantKey.slice(index + 1));
    });
  }
  keys.delete(consonantKey);
  return Array.from(keys);
};

/** Returns the candidates for a one-word `query` in which one consonant is missing, extra or wrong. */
export const findMistypedRomanisedCandidates = ({ romanisations }, query) => {
  const reading = respellTyped(query);
  const [consonantKey, vowels] = buildPhoneticKey(reading).split(':');
  if (consonantKey.length < MIN_MISTYPED_CONSONANT_COUNT || query.includes(' ')) return [];
  const values = listOneEditKeys(consonantKey).flatMap((key) =>
    findValues(romanisations, `${key}:${vowels}`),
  );
  return selectPlausible(rankValues(values, reading, 0), query);
};

const countOpenVowels = (text) => {
  let count = 0;
  for (let index = 0; index < text.length && text[index] !== ' '; index += 1) {
    if (text[index] === 'a' || text[index] === 'o') count += 1;
  }
  return count;
};

const hasSameOnset = (value, reading) =>
  value[0] === reading[0] || (isVowel(value[0]) && isVowel(reading[0]));

/**
 * Returns only the close candidates, fast enough to accompany every exact or prefix search. That
 * search has already found a loanword in its English spelling.
 */
export const findCloseRomanisedCandidates = ({ romanisations }, query) => {
  const reading = respellTyped(query);
  const vowelCount = countOpenVowels(reading);
  // Most words that share a key with a short query begin differently or have a vowel more.
  const candidates = findValues(romanisations, buildPhoneticKey(reading))
    .filter((value) => hasSameOnset(value, reading) && countOpenVowels(value) <= vowelCount)
    .map((value) => {
      const spaceIndex = value.indexOf(' ');
      const cost = measureRomanisationCost(reading, value.slice(0, spaceIndex), MAX_STRICT_COST);
      return { bangla: value.slice(spaceIndex + 1), cost };
    })
    .filter(({ cost }) => cost <= MAX_STRICT_COST);
  return addHintCosts(candidates, query);
};
