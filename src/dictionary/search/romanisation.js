import { applyReplacements } from './normalizeText';

// Romanisations use one Latin letter a sound, with h for aspiration. "O" is the inherent vowel,
// which people type as o, as a, or not at all.

const MAX_VARIANT_COUNT = 6;
const VIRAMA = '\u09CD';
const NUKTA = '\u09BC';

// prettier-ignore
const CONSONANTS = {
  ক: ['k'], খ: ['kh'], গ: ['g'], ঘ: ['gh'], ঙ: ['ng'], চ: ['c'], ছ: ['c'], জ: ['j'], ঝ: ['jh'],
  ঞ: ['n'], ট: ['t'], ঠ: ['th'], ড: ['d'], ঢ: ['dh'], ণ: ['n'], ত: ['t'], থ: ['th'], দ: ['d'],
  ধ: ['dh'], ন: ['n'], প: ['p'], ফ: ['f'], ব: ['b'], ভ: ['v'], ম: ['m'], য: ['j', 'y'], র: ['r'],
  ল: ['l'], শ: ['s'], ষ: ['s'], স: ['s'], হ: ['h'],
  [`ড${NUKTA}`]: ['r', 'd'], [`ঢ${NUKTA}`]: ['rh'], [`য${NUKTA}`]: ['y'],
  ক্ষ: ['kh', 'ks'], জ্ঞ: ['g', 'gn', 'jn'], হ্য: ['jh', 'hy'], চ্ছ: ['c'], র্য: ['rj', 'ry'],
};

// These consonants are silent or weak as the second member of a conjunct: স্বাধীন, আত্মা, বিদ্যা.
const CONJUNCT_CONSONANTS = { ব: ['w', 'b'], ম: ['m', ''], য: ['y'] };

// prettier-ignore
const OTHER_LETTERS = {
  অ: ['o'], আ: ['a'], ই: ['i'], ঈ: ['i'], উ: ['u'], ঊ: ['u'], ঋ: ['ri'], এ: ['e'], ঐ: ['oi'],
  ও: ['o'], ঔ: ['ou'], 'া': ['a'], 'ি': ['i'], 'ী': ['i'], 'ু': ['u'], 'ূ': ['u'], 'ৃ': ['ri'],
  'ে': ['e'], 'ৈ': ['oi'], 'ো': ['o'], 'ৌ': ['ou'], 'ং': ['ng'], 'ঃ': [''], 'ঁ': ['', 'n'], ৎ: ['t'],
};

const LETTER_PATTERN = /ক্ষ|জ্ঞ|হ্য|চ্ছ|র্য|[ডঢয]\u09BC|./g;
const VOWEL_SIGN_PATTERN = /[\u09BE-\u09CD]/;

const TYPED_REPLACEMENTS = [
  [/[^a-z]/g, ''],
  [/c+h+/g, 'c'],
  [/s+h/g, 's'],
  [/ph/g, 'f'],
  [/[bv]h/g, 'v'],
  [/z/g, 'j'],
  [/q|ck/g, 'k'],
  [/x/g, 'ks'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
];

// Loanwords are often typed in their English spelling: "college", "station".
const LOANWORD_REPLACEMENTS = [
  [/[st]ion/g, 'son'],
  [/ture/g, 'char'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h)/g, 'k'],
  [/g(?=[eiy])/g, 'j'],
];

const CONSONANT_CLASSES = { c: 's', f: 'p', v: 'b' };

const listSounds = (letters, index) => {
  const letter = letters[index];
  if (!CONSONANTS[letter]) return OTHER_LETTERS[letter] ?? [''];
  const sounds =
    (letters[index - 1] === VIRAMA && CONJUNCT_CONSONANTS[letter]) || CONSONANTS[letter];
  const hasInherentVowel = !VOWEL_SIGN_PATTERN.test(letters[index + 1] ?? '');
  return hasInherentVowel ? sounds.map((sound) => `${sound}O`) : sounds;
};

/** Returns the ways to write normalized Bangla `text` in Latin letters, the usual one first. */
export const listRomanisations = (text) => {
  const letters = text.match(LETTER_PATTERN) ?? [];
  let variants = [''];
  letters.forEach((_, index) => {
    const sounds = listSounds(letters, index);
    variants =
      sounds.length === 1
        ? variants.map((variant) => variant + sounds[0])
        : sounds
            .flatMap((sound) => variants.map((variant) => variant + sound))
            .slice(0, MAX_VARIANT_COUNT);
  });
  return variants.map((variant) => variant.replace(/(.)\1+/g, '$1'));
};

/** Rewrites what a learner typed in the alphabet of `listRomanisations`, as one or two readings. */
export const listTypedReadings = (query) => {
  const spellings = new Set([query, applyReplacements(query, LOANWORD_REPLACEMENTS)]);
  return Array.from(spellings, (spelling) => applyReplacements(spelling, TYPED_REPLACEMENTS));
};

/** Returns the consonants that nearly every spelling of a word shares: "bl" for bhalo and valo. */
export const buildConsonantKey = (romanisation) =>
  romanisation
    .replace(/[aeiouOyhw]/g, '')
    .replace(/[cfv]/g, (letter) => CONSONANT_CLASSES[letter])
    .replace(/ng/g, 'n')
    .replace(/(.)\1+/g, '$1');

/** Extends the consonant key with the vowels that spellings rarely confuse with a or o. */
export const buildPhoneticKey = (romanisation) =>
  `${buildConsonantKey(romanisation)}:${romanisation.replace(/[^eiu]/g, '')}`;
