import { distance } from 'fastest-levenshtein';

import { createSubstitutionCosts, measureEditDistance } from './editDistance';
import { applyReplacements } from './normalizeText';
import { findValues, getValuesAt, removeStaleValues } from './sortedTable';

const MIN_QUERY_LENGTH = 3;
const MAX_RANKED_CANDIDATE_COUNT = 60;
const FIRST_LETTER_COST = 0.35;
const SILENT_LETTER_COST = 0.25;
const SOUND_MATCH_FACTOR = 0.7;
const LETTER_COUNT = 26;
const LETTER_MASK = 2 ** LETTER_COUNT - 1;
const MAX_ENCODED_LENGTH = 15;

const SOUND_REPLACEMENTS = [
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
  [/^[aeiou]/, 'A'],
  [/(?!^)[aeiouywh]/g, ''],
  [/(.)\1+/g, '$1'],
];

const isVowel = (letter) => 'aeiouy'.includes(letter);

const getLetterCost = (text, index, vowelCost, consonantCost) => {
  if (text[index] === text[index - 1]) return 0.35;
  return isVowel(text[index]) || text[index] === ' ' ? vowelCost : consonantCost;
};

// The letters that a learner who spells by ear omits: "wich", "anser", "ofen", "onest".
const SILENT_LETTER_PATTERN = /(?<=w)h|^h(?=on|our)|w(?=r)|(?<=s)w(?=er|ord)|(?<=[fs])t(?=en|le)/y;

const isSilentLetter = (word, index) => {
  if (!'htw'.includes(word[index])) return false;
  SILENT_LETTER_PATTERN.lastIndex = index;
  return SILENT_LETTER_PATTERN.test(word);
};

const hasSameStart = (query, key) =>
  key[0] === query[0] || (key.startsWith(`h${query[0]}`) && isSilentLetter(key, 0));

const SPELLING_COSTS = {
  transpositionCost: 0.5,
  getExtraCost: (typed, index) => getLetterCost(typed, index, 0.7, 0.9),
  getMissingCost: (target, index) =>
    isSilentLetter(target, index) ? SILENT_LETTER_COST : getLetterCost(target, index, 0.55, 0.7),
  getSubstitutionCost: createSubstitutionCosts(
    { cs: 0.6, ck: 0.6, sz: 0.6, jz: 0.6, gj: 0.6, bv: 0.7, fp: 0.7, mn: 0.7, dt: 0.8, st: 0.8 },
    (first, second) => (isVowel(first) && isVowel(second) ? 0.65 : 1.1),
  ),
};

/** Returns a consonant outline that is equal for words spelt by sound: "nolej", "knowledge". */
export const buildSoundKey = (key) => applyReplacements(key, SOUND_REPLACEMENTS);

/** Packs a key's set of letters (bits 0-25) and its capped length (bits 26-29) in an integer. */
export const buildLetterSignature = (key) => {
  let signature = Math.min(key.length, MAX_ENCODED_LENGTH) << LETTER_COUNT;
  for (let index = 0; index < key.length; index += 1) {
    const letterIndex = key.charCodeAt(index) - 'a'.charCodeAt(0);
    if (letterIndex >= 0) signature |= 1 << letterIndex;
  }
  return signature;
};

const countBits = (bits) => {
  let bitCount = 0;
  for (let remainder = bits; remainder !== 0; remainder &= remainder - 1) bitCount += 1;
  return bitCount;
};

const getMaxEditCount = (query) => (query.length <= 4 ? 2 : 3);

// The signatures reject nearly every key with integer operations, before any string is compared.
const listNearKeyIndexes = ({ keys, signatures }, query) => {
  const maxEditCount = getMaxEditCount(query);
  const querySignature = buildLetterSignature(query);
  const queryLength = querySignature >> LETTER_COUNT;
  const minSignature = (queryLength - 2) << LETTER_COUNT;
  const maxSignature = (queryLength + 3) << LETTER_COUNT;
  const keyIndexesByDistance = [[], [], [], []];
  for (let keyIndex = 0; keyIndex < signatures.length; keyIndex += 1) {
    const signature = signatures[keyIndex];
    if (signature < minSignature || signature >= maxSignature) continue;
    // Each step clears one differing letter, so zero means at most three differ.
    let difference = (signature ^ querySignature) & LETTER_MASK;
    difference &= difference - 1;
    difference &= difference - 1;
    difference &= difference - 1;
    if (difference !== 0) continue;
    const editCount = distance(query, keys[keyIndex]);
    if (editCount <= maxEditCount) keyIndexesByDistance[editCount].push(keyIndex);
  }
  const countDifferingLetters = (keyIndex) =>
    countBits((signatures[keyIndex] ^ querySignature) & LETTER_MASK);
  return keyIndexesByDistance
    .flatMap((keyIndexes) =>
      keyIndexes.sort(
        (first, second) => countDifferingLetters(first) - countDifferingLetters(second),
      ),
    )
    .slice(0, MAX_RANKED_CANDIDATE_COUNT);
};

const findTableCandidates = (spellings, sounds, query) => {
  // A "z" stands for the sound of "j" in "zoin", and for that of "s" in "becoz".
  const soundKeys = new Set([query, query.replace(/(?!^)z/g, 's')].map(buildSoundKey));
  const soundKeyIndexes = Array.from(soundKeys).flatMap((soundKey) => findValues(sounds, soundKey));
  const keyIndexes = new Set(
    listNearKeyIndexes(spellings, query).concat(
      soundKeyIndexes.slice(0, MAX_RANKED_CANDIDATE_COUNT),
    ),
  );
  const maxCost = Math.min(0.55 + query.length * 0.19, 2.4);
  return Array.from(keyIndexes)
    .map((keyIndex) => {
      const key = spellings.keys[keyIndex];
      const editCost =
        measureEditDistance(query, key, SPELLING_COSTS) +
        (hasSameStart(query, key) ? 0 : FIRST_LETTER_COST);
      // A long run of edits counts for little when the two spellings sound the same.
      const cost = soundKeyIndexes.includes(keyIndex)
        ? Math.min(editCost, SOUND_MATCH_FACTOR * Math.sqrt(editCost) + 0.1)
        : editCost;
      return { cost, values: removeStaleValues(spellings, getValuesAt(spellings, keyIndex)) };
    })
    .filter(({ cost }) => cost <= maxCost);
};

/** Returns `{ cost, values }` for each key of the `spellings` table that `query` may misspell. */
export const findSpellingCandidates = ({ spellings, sounds, patchSounds }, query) => {
  if (query.length < MIN_QUERY_LENGTH) return [];
  return [
    ...findTableCandidates(spellings, sounds, query),
    ...(spellings.patch ? findTableCandidates(spellings.patch, patchSounds, query) : []),
  ];
};
