import { createSubstitutionCosts, measureEditDistance } from './editDistance';
import {
  buildConsonantKey,
  buildPhoneticKey,
  listTypedReadings,
  respellTyped,
} from './romanisation';
import { findValues, findValuesByPrefix } from './sortedTable';

const MAX_STRICT_COST = 0.45;
const ENDING_COST = 0.55;
const LOANWORD_COST = 0.15;
const DOUBLED_CONSONANT_COST = 0.45;
const MAX_LENGTH_DIFFERENCE = 4;
const ENDING_PATTERNS = [/(gul[oia]|der|e?ra|t[aie]|ke)$/, /y?e?r$/, /(gul[oia]|t[ai])(r|te|ke)$/];
const DOUBLED_CONSONANT_PATTERN = /([bdfgklmnprstz])\1/;
const GEMINATE_PATTERN = /(.)\u09CD\1|\u09CD[যবমখঘছঝঠথধভ]|ক্ষ|জ্ঞ|হ্ন|ণ্ন|ঃ|ৎ/;

const isVowel = (letter) => 'aeiouO'.includes(letter);

const getExtraCost = (typed, index) => {
  const letter = typed[index];
  if ('hyw'.includes(letter)) return 0.3;
  if (!isVowel(letter)) return letter === 'g' && typed[index - 1] === 'n' ? 0.3 : 1;
  return index === typed.length - 1 ? 0.4 : 0.55;
};

const getMissingCost = (target, index) => {
  const letter = target[index];
  if (letter === 'O') return index === target.length - 1 ? 0 : 0.08;
  if (letter === 'w' || letter === 'y') return 0.15;
  if (letter === 'h' || (letter === 'g' && target[index - 1] === 'n')) return 0.35;
  return isVowel(letter) ? 0.6 : 1;
};

const ROMANISATION_COSTS = {
  transpositionCost: 0.8,
  getExtraCost,
  getMissingCost,
  getSubstitutionCost: createSubstitutionCosts(
    // prettier-ignore
    {
      oO: 0.02, aO: 0.1, ao: 0.3, ou: 0.3, uO: 0.4, ei: 0.3, ae: 0.4, iy: 0.15, ey: 0.3, ow: 0.2,
      uw: 0.3, wy: 0.3, cs: 0.35, fp: 0.35, bv: 0.3,
    },
    (first, second) => (isVowel(first) && isVowel(second) ? 0.65 : 1),
  ),
};

/** Returns the value that the `romanisations` table stores for one spelling of `bangla`. */
export const encodeRomanisation = (romanisation, bangla) => `${romanisation} ${bangla}`;

const rankValues = (values, reading, baseCost) =>
  values
    .map((value) => ({ value, spaceIndex: value.indexOf(' ') }))
    .filter(({ spaceIndex }) => Math.abs(spaceIndex - reading.length) <= MAX_LENGTH_DIFFERENCE)
    .map(({ value, spaceIndex }) => ({
      bangla: value.slice(spaceIndex + 1),
      cost: baseCost + measureEditDistance(reading, value.slice(0, spaceIndex), ROMANISATION_COSTS),
    }));

/** Returns `{ bangla, cost }` for the Bangla words that share the consonants of `reading`. */
export const findBanglaBySound = ({ romanisations }, reading, baseCost = 0) =>
  rankValues(
    findValuesByPrefix(romanisations, `${buildConsonantKey(reading)}:`),
    reading,
    baseCost,
  );

// A doubled consonant that the Bangla word lacks marks English: "grammer" is not গ্রামের.
const addDoublingCost = (candidates, query) =>
  DOUBLED_CONSONANT_PATTERN.test(query)
    ? candidates.map(({ bangla, cost }) => ({
        bangla,
        cost: cost + (GEMINATE_PATTERN.test(bangla) ? 0 : DOUBLED_CONSONANT_COST),
      }))
    : candidates;

/** Returns `{ bangla, cost }` for each Bangla word that `query` may romanise, however loosely. */
export const findRomanisedCandidates = (tables, query) => {
  const maxCost = Math.min(0.4 + query.length * 0.15, 1.9);
  const candidates = listTypedReadings(query)
    .flatMap((reading, index) => {
      const baseCost = index === 0 ? 0 : LOANWORD_COST;
      const stems = ENDING_PATTERNS.map((pattern) => reading.replace(pattern, '')).filter(
        (stem) => stem !== reading && stem.length > 1,
      );
      return findBanglaBySound(tables, reading, baseCost).concat(
        stems.flatMap((stem) => findBanglaBySound(tables, stem, baseCost + ENDING_COST)),
      );
    })
    .filter(({ cost }) => cost <= maxCost);
  return addDoublingCost(candidates, query);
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
  return findValues(romanisations, buildPhoneticKey(reading))
    .filter((value) => hasSameOnset(value, reading) && countOpenVowels(value) <= vowelCount)
    .map((value) => {
      const spaceIndex = value.indexOf(' ');
      const cost = measureEditDistance(
        reading,
        value.slice(0, spaceIndex),
        ROMANISATION_COSTS,
        MAX_STRICT_COST,
      );
      return { bangla: value.slice(spaceIndex + 1), cost };
    })
    .filter(({ cost }) => cost <= MAX_STRICT_COST);
};
