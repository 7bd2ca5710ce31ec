import { sumValues } from '../../utils/arrays';
import { hasBangla } from '../../utils/text';
import { listNounStems, listVerbStems } from '../dictionary/search/banglaStems';
import { normalizeBangla, normalizeEnglish } from '../dictionary/search/normalizeText';
import {
  buildPhoneticKey,
  listRomanisations,
  listTypedReadings,
} from '../dictionary/search/romanisation';

const MAX_RESULT_COUNT = 30;
const MIN_COVERAGE = 0.5;
const MIN_PREFIX_LENGTH = 3;
const STEM_SCORE = 0.8;
const TITLE_WEIGHT = 0.4;

const splitWords = (text) =>
  text
    .split(/[\s.,;:!?।-]+/)
    .map((word) => (hasBangla(word) ? normalizeBangla(word) : normalizeEnglish(word)))
    .filter(Boolean);

const listStems = (word) => [...listNounStems(word), ...listVerbStems(word)];

// The phonetic key drops a first vowel, which would make "ami" and "ma" the same word.
const buildSoundKey = (romanisation) =>
  `${/^[aeiouO]/.test(romanisation) ? '^' : ''}${buildPhoneticKey(romanisation)}`;

const listBanglaKeys = (word) => [word, ...listRomanisations(word).map(buildSoundKey)];

const indexText = (text) => {
  const words = splitWords(text);
  const banglaWords = words.filter(hasBangla);
  return {
    words,
    keys: new Set([...words, ...banglaWords.flatMap(listBanglaKeys)]),
    stemKeys: new Set(banglaWords.flatMap(listStems).flatMap(listBanglaKeys)),
  };
};

const parseQueryWord = (word) =>
  hasBangla(word)
    ? { word, keys: [word], stems: listStems(word) }
    : { word, keys: [word, ...listTypedReadings(word).map(buildSoundKey)], stems: [] };

const scoreWord = ({ word, keys, stems }, index) => {
  if (keys.some((key) => index.keys.has(key))) return 1;
  const hasSameStem = [...keys, ...stems].some(
    (key) => index.stemKeys.has(key) || index.keys.has(key),
  );
  const isPrefix =
    word.length >= MIN_PREFIX_LENGTH && index.words.some((other) => other.startsWith(word));
  return hasSameStem || isPrefix ? STEM_SCORE : 0;
};

// A phrase is indexed at its first search, and the index lives as long as the phrase's chunk is loaded.
const indexesByOwner = new WeakMap();

const getIndex = (owner, text) => {
  if (!indexesByOwner.has(owner)) indexesByOwner.set(owner, indexText(text));
  return indexesByOwner.get(owner);
};

/** Finds phrases by Bangla, romanised Bangla or English words. Returns {pack, phrase} pairs, best first. */
export const searchPhrases = (packs, query) => {
  const queryWords = splitWords(query).map(parseQueryWord);
  const matches = packs.flatMap((pack) => {
    const titleIndex = getIndex(pack, `${pack.titleBn} ${pack.titleEn}`);
    return pack.phrases.map((phrase) => {
      const index = getIndex(phrase, `${phrase.meaningBn} ${phrase.textEn}`);
      const scores = queryWords.map(
        (word) => scoreWord(word, index) || scoreWord(word, titleIndex) * TITLE_WEIGHT,
      );
      return { pack, phrase, scores, wordCount: index.words.length };
    });
  });
  // A word that many phrases have, such as আমি, says little about which one is meant.
  const weights = queryWords.map(
    (_, wordIndex) =>
      1 / Math.log(2 + matches.filter(({ scores }) => scores[wordIndex] > 0).length),
  );
  const calculateScore = ({ scores }) =>
    sumValues(scores.map((score, index) => score * weights[index]));
  return matches
    .filter(({ scores }) => scores.filter(Boolean).length / queryWords.length >= MIN_COVERAGE)
    .map((match) => ({ ...match, score: calculateScore(match) }))
    .sort((first, second) => second.score - first.score || first.wordCount - second.wordCount)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ pack, phrase }) => ({ pack, phrase }));
};
