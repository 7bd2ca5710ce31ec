import { distance } from 'fastest-levenshtein';

import { listSoundKeys, measureSoundCost, respellBySound } from './englishSound';
import { buildLetterSignature, countDifferingLetters, findNearSignatures } from './letterSignature';
import { findKeyRange, findValues, getValuesAt, removeStaleValues } from './sortedTable';
import { measureTypingCost } from './typingCost';

const MIN_QUERY_LENGTH = 3;
const MIN_LONG_QUERY_LENGTH = 8;
const MAX_RANKED_KEY_COUNT = 60;
const DIFFERING_LETTER_WEIGHT = 0.6;
const SPELLING_BY_SOUND_COST = 0.5;
const BASE_MAX_COST = 0.55;
const MAX_COST_PER_LETTER = 0.19;
const MAX_COST = 2.4;

const getMaxEditCount = (query) => {
  if (query.length >= MIN_LONG_QUERY_LENGTH) return 4;
  return query.length <= 4 ? 2 : 3;
};

// Weighted costs are slow to measure, so an estimate selects the keys that get one.
const selectNearest = ({ keys, signatures }, query, keyIndexes, maxEditCount = Infinity) => {
  const querySignature = buildLetterSignature(query);
  const nearKeys = [];
  keyIndexes.forEach((keyIndex) => {
    const editCount = distance(query, keys[keyIndex]);
    if (editCount > maxEditCount) return;
    const letterCount = countDifferingLetters(querySignature, signatures[keyIndex]);
    nearKeys.push({ keyIndex, estimate: editCount + DIFFERING_LETTER_WEIGHT * letterCount });
  });
  return nearKeys
    .sort((first, second) => first.estimate - second.estimate)
    .slice(0, MAX_RANKED_KEY_COUNT)
    .map(({ keyIndex }) => keyIndex);
};

const createCandidate = (spellings, keyIndex, cost) => ({
  cost,
  values: removeStaleValues(spellings, getValuesAt(spellings, keyIndex)),
});

const createTypingCandidates = (spellings, query, keyIndexes) =>
  keyIndexes.map((keyIndex) =>
    createCandidate(spellings, keyIndex, measureTypingCost(query, spellings.keys[keyIndex])),
  );

const findTypingCandidates = (spellings, query) => {
  const keyIndexes = findNearSignatures(spellings.signatures, buildLetterSignature(query), {
    maxLengthDifference: query.length >= MIN_LONG_QUERY_LENGTH ? 3 : 2,
  });
  const nearestIndexes = selectNearest(spellings, query, keyIndexes, getMaxEditCount(query));
  return createTypingCandidates(spellings, query, nearestIndexes);
};

const findSoundCandidates = (spellings, sounds, query) => {
  const keyIndexes = listSoundKeys(query).flatMap((soundKey) => findValues(sounds, soundKey));
  const respelling = respellBySound(query);
  return selectNearest(spellings, query, keyIndexes).map((keyIndex) => {
    const soundCost = measureSoundCost(respelling, respellBySound(spellings.keys[keyIndex]));
    return createCandidate(spellings, keyIndex, SPELLING_BY_SOUND_COST + soundCost);
  });
};

/**
 * Returns `{ cost, values }` for each key of the `spellings` table that `query` may mistype or spell
 * by sound. A key can occur once for each.
 */
export const findSpellingCandidates = ({ spellings, sounds, patchSounds }, query) => {
  if (query.length < MIN_QUERY_LENGTH) return [];
  const maxCost = Math.min(BASE_MAX_COST + query.length * MAX_COST_PER_LETTER, MAX_COST);
  const findInTable = (table, soundTable) =>
    findTypingCandidates(table, query).concat(findSoundCandidates(table, soundTable, query));
  return findInTable(spellings, sounds)
    .concat(spellings.patch ? findInTable(spellings.patch, patchSounds) : [])
    .filter(({ cost }) => cost <= maxCost);
};

const findOneEditCandidates = (spellings, query) => {
  const keyIndexes = findNearSignatures(spellings.signatures, buildLetterSignature(query), {
    maxLengthDifference: 1,
    ...findKeyRange(spellings, query[0]),
  }).filter((keyIndex) => {
    const key = spellings.keys[keyIndex];
    return distance(query, key) === 1 && !key.startsWith(query);
  });
  return createTypingCandidates(spellings, query, keyIndexes);
};

/**
 * Returns only the candidates that are one edit from `query`, have its first letter and do not begin
 * with it, fast enough to accompany a prefix search.
 */
export const findCloseSpellingCandidates = ({ spellings }, query) =>
  findOneEditCandidates(spellings, query).concat(
    spellings.patch ? findOneEditCandidates(spellings.patch, query) : [],
  );
