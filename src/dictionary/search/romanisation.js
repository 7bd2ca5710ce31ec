import { ROMANISATION } from './banglaData';
import { applyReplacements } from './normalizeText';

// Romanisations use one Latin letter a sound, with h for aspiration. "O" is the inherent vowel,
// which people type as o, as a, or not at all.

const MAX_VARIANT_COUNT = 6;
const VIRAMA = '\u09CD';

// conjunctConsonants are silent or weak as the second member of a conjunct: স্বাধীন, আত্মা, বিদ্যা.
const { consonants, conjunctConsonants, otherLetters, consonantClasses } = ROMANISATION;

const CONJUNCTS = Object.keys(consonants).filter((letter) => letter.length > 1);
const LETTER_PATTERN = new RegExp(`${CONJUNCTS.join('|')}|.`, 'g');
const VOWEL_SIGN_PATTERN = /^[\u09BE-\u09CD]/;

const TYPED_REPLACEMENTS = [
  [/[^a-z]/g, ''],
  ...ROMANISATION.typedSpellings.map(([pattern, sound]) => [new RegExp(pattern, 'g'), sound]),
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

const listSounds = (letters, index) => {
  const letter = letters[index];
  if (!consonants[letter]) return otherLetters[letter] ?? [''];
  const sounds =
    (letters[index - 1] === VIRAMA && conjunctConsonants[letter]) || consonants[letter];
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

/** Rewrites what a learner typed in the alphabet of `listRomanisations`. */
export const respellTyped = (query) => applyReplacements(query, TYPED_REPLACEMENTS);

/** Returns `query` respelt as Bangla and, if that differs, as an English loanword. */
export const listTypedReadings = (query) => {
  const spellings = new Set([query, applyReplacements(query, LOANWORD_REPLACEMENTS)]);
  return Array.from(spellings, respellTyped);
};

/** Returns the consonants that nearly every spelling of a word shares: "bl" for bhalo and valo. */
export const buildConsonantKey = (romanisation) =>
  romanisation
    .replace(/[aeiouOyhw]/g, '')
    .replace(/[cfv]/g, (letter) => consonantClasses[letter])
    .replace(/ng/g, 'n')
    .replace(/(.)\1+/g, '$1');

/** Extends the consonant key with the vowels that spellings rarely confuse with a or o. */
export const buildPhoneticKey = (romanisation) =>
  `${buildConsonantKey(romanisation)}:${romanisation.replace(/[^eiu]/g, '')}`;
