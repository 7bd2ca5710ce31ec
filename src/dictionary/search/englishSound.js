import { createSubstitutionCosts, measureEditDistance } from './editDistance';
import { applyReplacements } from './normalizeText';

const REPEATED_LETTER_REPLACEMENT = [/(.)\1+/g, '$1'];

// "C" is the sound of "ch".
const CONSONANT_REPLACEMENTS = [
  [/ /g, ''],
  [/^(kn|gn|pn)/, 'n'],
  [/^ps/, 's'],
  [/^wr/, 'r'],
  [/mb$/, 'm'],
  [/ph|([ao]u)gh$/g, 'f'],
  [/([aeiou])gh/g, '$1'],
  [/[cst]i(?=[aou])|sh/g, 's'],
  [/sch/g, 'sk'],
  [/t?ch|t(?=ur)/g, 'C'],
  [/d?g(?=[eiy])|z/g, 'j'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/v/g, 'b'],
];

const SOUND_KEY_REPLACEMENTS = [
  ...CONSONANT_REPLACEMENTS,
  [/^[aeiou]/, 'A'],
  [/(?!^)[aeiouywh]/g, ''],
  REPEATED_LETTER_REPLACEMENT,
];

// Vowels take the values that they have in romanised Bangla: "dream" is "drim", "time" is "taime".
const RESPELLING_REPLACEMENTS = [
  [/ee|ea|ie/g, 'i'],
  [/oo/g, 'u'],
  [/[ao]ugh(?=t)|aw/g, 'o'],
  [/igh|[iy](?=[^aeiou]e$)/g, 'ai'],
  [/a(?=[^aeiou]e$)|ay/g, 'e'],
  [/o[uw](?!$)/g, 'au'],
  [/(?!^)y/g, 'i'],
  [/([^aeiou])le$/, '$1el'],
  ...CONSONANT_REPLACEMENTS,
  REPEATED_LETTER_REPLACEMENT,
];

// A typed letter can stand for a spelling with another sound key: "becoz", "pojishon", "egzampol",
// "kemistri", "ledar".
const AMBIGUOUS_SPELLINGS = [
  [/(?!^)[jz]/g, 's'],
  [/g[jz]/, 'x'],
  [/k/, 'ch'],
  [/d(?=[aeo])/, 'th'],
];

const isVowel = (letter) => 'aeiou'.includes(letter);

const isFinalE = (text, index) => index === text.length - 1 && text[index] === 'e';

const getMissingCost = (target, index) => {
  const letter = target[index];
  if (isFinalE(target, index)) return 0;
  if (letter === 'h' || letter === 'w') return 0.05;
  const isInVowelPair = isVowel(letter) && [target[index - 1], target[index + 1]].some(isVowel);
  return isInVowelPair ? 0.15 : 0.4;
};

const SOUND_COSTS = {
  transpositionCost: 0.55,
  getExtraCost: (typed, index) => (isFinalE(typed, index) ? 0.15 : 0.55),
  getMissingCost,
  getSubstitutionCost: createSubstitutionCosts(
    // prettier-ignore
    {
      ae: 0.15, au: 0.15, ou: 0.15, uw: 0.15, ei: 0.25, ao: 0.35, js: 0.05, gj: 0.1, gk: 0.2,
      Ck: 0.25, dt: 0.35,
    },
    () => 0.5,
  ),
};

/** Returns a consonant outline that is equal for words spelt by sound: "nolej", "knowledge". */
export const buildSoundKey = (key) => applyReplacements(key, SOUND_KEY_REPLACEMENTS);

/** Returns the distinct sound keys of the words that `query` may spell by sound. */
export const listSoundKeys = (query) => {
  const variants = AMBIGUOUS_SPELLINGS.map(([pattern, letters]) => query.replace(pattern, letters));
  const spellings = new Set([query, ...variants]);
  return Array.from(new Set(Array.from(spellings, buildSoundKey)));
};

/** Rewrites English `text` as a Bangla speaker would spell its sound. */
export const respellBySound = (text) => applyReplacements(text, RESPELLING_REPLACEMENTS);

/** Returns the edit cost between two results of `respellBySound`. */
export const measureSoundCost = (typedRespelling, targetRespelling) =>
  measureEditDistance(typedRespelling, targetRespelling, SOUND_COSTS);
