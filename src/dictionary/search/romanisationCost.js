import { createSubstitutionCosts, measureEditDistance } from './editDistance';

const GEMINATE_PATTERN = /(.)\u09CD\1|\u09CD[যবমখঘছঝঠথধভ]|ক্ষ|জ্ঞ|হ্ন|ণ্ন|ঃ|ৎ/;

// Romanisations merge letters that sound alike, but a learner's spelling still hints at them. Each
// of these costs a word that lacks `bangla` when the query has `typed`: "grammer" is not গ্রামের.
const UNEXPECTED_SPELLINGS = [
  { typed: /([bdfgklmnprstz])\1/, bangla: GEMINATE_PATTERN, cost: 0.4 },
  { typed: /chh/, bangla: /ছ/, cost: 0.35 },
  { typed: /sh/, bangla: /[শষ]/, cost: 0.05 },
  { typed: /aa/, bangla: /[আা]/, cost: 0.18 },
  { typed: /[ao]$/, bangla: /([অ-ঔা-ৌ]|\u09CD.)$/, cost: 0.15 },
];

// Each of these costs a word that has `bangla` when the query lacks `typed`.
const OMITTED_SPELLINGS = [
  { bangla: /.((.)\u09CD(\2|[যবম])|ক্ষ)/, typed: /([^aeiou])h?\1|[mwxy]|ks/, cost: 0.14 },
  { bangla: /\u09CD.$/, typed: /[aeiou]$/, cost: 0.2 },
  { bangla: /শ/, typed: /sh/, cost: 0.15 },
  { bangla: /[চছ]/, typed: /ch|s/, cost: 0.17 },
  { bangla: /[ীূ]/, typed: /ee|ii|oo|uu/, cost: 0.08 },
  { bangla: /ঁ/, typed: /n/, cost: 0.13 },
  { bangla: / /, typed: / /, cost: 0.3 },
];

export const isVowel = (letter) => 'aeiouO'.includes(letter);

const isSecondLetterOfNg = (text, index) => text[index] === 'g' && text[index - 1] === 'n';

const getExtraCost = (typed, index) => {
  const letter = typed[index];
  if ('hyw'.includes(letter) || isSecondLetterOfNg(typed, index)) return 0.5;
  return isVowel(letter) ? 0.7 : 0.95;
};

const getMissingCost = (target, index) => {
  const letter = target[index];
  if (letter === 'O') return index === target.length - 1 ? 0 : 0.17;
  if (letter === 'w' || letter === 'y') return 0.17;
  if (letter === 'h' || isSecondLetterOfNg(target, index)) return 0.42;
  return isVowel(letter) ? 0.55 : 0.67;
};

const ROMANISATION_COSTS = {
  transpositionCost: 0.7,
  getExtraCost,
  getMissingCost,
  getSubstitutionCost: createSubstitutionCosts(
    // prettier-ignore
    {
      oO: 0.05, aO: 0.07, uO: 0.55, ao: 0.2, oa: 0.75, uo: 0.22, ou: 0.5, ie: 0.3, ei: 0.5,
      ae: 0.36, iy: 0.4, ey: 0.4, ow: 0.4, uw: 0.3, wy: 0.5, cs: 0.35, fp: 0.35, bv: 0.42,
    },
    (first, second) => (isVowel(first) && isVowel(second) ? 0.8 : 1),
  ),
};

/** Returns the edit cost of `reading` as a spelling of `romanisation`, or Infinity above `maxCost`. */
export const measureRomanisationCost = (reading, romanisation, maxCost) =>
  measureEditDistance(reading, romanisation, ROMANISATION_COSTS, maxCost);

/** Returns the `{ bangla, cost }` `candidates` with the costs of the hints in `query` against them. */
export const addHintCosts = (candidates, query) => {
  if (candidates.length === 0) return candidates;
  const unexpectedHints = UNEXPECTED_SPELLINGS.filter(({ typed }) => typed.test(query));
  const omittedHints = OMITTED_SPELLINGS.filter(({ typed }) => !typed.test(query));
  return candidates.map(({ bangla, cost }) => {
    let hintCost = 0;
    for (const hint of unexpectedHints) if (!hint.bangla.test(bangla)) hintCost += hint.cost;
    for (const hint of omittedHints) if (hint.bangla.test(bangla)) hintCost += hint.cost;
    return { bangla, cost: cost + hintCost };
  });
};
