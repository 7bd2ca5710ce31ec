import { sumValues } from '../../utils/arrays';
import { hasBangla } from '../../utils/text';
import { listNounStems, listVerbStems } from '../dictionary/search/banglaStems';
import { normalizeBangla, normalizeEnglish } from '../dictionary/search/normalizeText';
import {
  buildConsonantKey,
  buildPhoneticKey,
  listRomanisations,
  listTypedReadings,
} from '../dictionary/search/romanisation';

const MAX_RESULT_COUNT = 30;
const MIN_COVERAGE = 0.5;
const MIN_BANGLA_PREFIX_LENGTH = 3;
const MIN_ENGLISH_PREFIX_LENGTH = 4;
const MIN_APPROXIMATE_LENGTH = 5;
const STEM_SCORE = 0.8;
const APPROXIMATE_SCORE = 0.5;
const TITLE_WEIGHT = 0.4;

const cacheResults = (calculate) => {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, calculate(key));
    return results.get(key);
  };
};

const splitWords = (text) =>
  text
    .split(/[\s.,;:!?।-]+/)
    .map((word) => (hasBangla(word) ? normalizeBangla(word) : normalizeEnglish(word)))
    .filter(Boolean);

// The caches hold only the phrasebook's own texts and words.
const getWords = cacheResults(splitWords);

const listStems = (word) => [...listNounStems(word), ...listVerbStems(word)];

const getStems = cacheResults(listStems);

const getRomanisations = cacheResults(listRomanisations);

const getInitialSound = (romanisation) => buildConsonantKey(romanisation[0] ?? '');

const getInitialSounds = cacheResults((letter) => listRomanisations(letter).map(getInitialSound));

const getConsonantKeys = cacheResults((word) => getRomanisations(word).map(buildConsonantKey));

// The inherent vowel O is typed as o, as a, or not at all. People write ব্যথা as betha, and often leave out h, w and y.
const LOOSE_SPELLINGS = {
  yO: '(?:y?[oa]?|e)',
  ya: '(?:y?a|e)',
  O: '[oa]?',
  h: 'h?',
  w: 'w?',
  y: 'y?',
};

const getPattern = cacheResults(
  (romanisation) =>
    new RegExp(
      `^${romanisation.replace(/(?!^)(y[Oa]|[hwy])|O/g, (letters) => LOOSE_SPELLINGS[letters])}$`,
    ),
);

const createBanglaScorer = (queryWord) => {
  const queryForms = [queryWord, ...listStems(queryWord)];
  return (word) =>
    word[0] === queryWord[0] && [word, ...getStems(word)].some((form) => queryForms.includes(form))
      ? STEM_SCORE
      : 0;
};

const createRomanisedScorer = (queryWord) => {
  const readings = listTypedReadings(queryWord);
  const initialSounds = readings.map(getInitialSound);
  const keyPrefixes = readings.map((reading) => buildConsonantKey(reading).slice(0, 2));
  // Romanising every word and its stems would block a slow phone for seconds.
  const isCandidate = (word) =>
    hasBangla(word) &&
    getInitialSounds(word[0]).some((sound) => initialSounds.includes(sound)) &&
    getConsonantKeys(word).some((key) => keyPrefixes.some((prefix) => key.startsWith(prefix)));
  // The same first letters are another form of the word: "pathabo" for পাঠাতে.
  const isSimilar = (romanisation) =>
    readings.some(
      (reading) =>
        reading.length >= MIN_APPROXIMATE_LENGTH &&
        (romanisation.startsWith(reading.slice(0, MIN_APPROXIMATE_LENGTH)) ||
          buildPhoneticKey(romanisation) === buildPhoneticKey(reading)),
    );
  const isSpelt = (word) =>
    getRomanisations(word).some((romanisation) =>
      readings.some((reading) => getPattern(romanisation).test(reading)),
    );
  return (word) => {
    if (!isCandidate(word)) return 0;
    if (isSpelt(word)) return 1;
    if (getStems(word).some(isSpelt)) return STEM_SCORE;
    return getRomanisations(word).some(isSimilar) ? APPROXIMATE_SCORE : 0;
  };
};

/** Returns the function that gives the best score of `queryWord` among a text's words, from 0 to 1. */
const createTextScorer = (queryWord) => {
  const scoreVariant = (hasBangla(queryWord) ? createBanglaScorer : createRomanisedScorer)(
    queryWord,
  );
  const minPrefixLength = hasBangla(queryWord)
    ? MIN_BANGLA_PREFIX_LENGTH
    : MIN_ENGLISH_PREFIX_LENGTH;
  const scoreWord = cacheResults((word) => {
    if (word === queryWord) return 1;
    const isPrefix = queryWord.length >= minPrefixLength && word.startsWith(queryWord);
    return isPrefix ? STEM_SCORE : scoreVariant(word);
  });
  return (words) => Math.max(0, ...words.map(scoreWord));
};

/** Finds phrases by Bangla, romanised Bangla or English words. Returns {pack, phrase} pairs, best first. */
export const searchPhrases = (packs, query) => {
  const scorers = splitWords(query).map(createTextScorer);
  const matches = packs.flatMap((pack) => {
    const titleWords = getWords(`${pack.titleBn} ${pack.titleEn}`);
    const titleScores = scorers.map((scoreText) => scoreText(titleWords) * TITLE_WEIGHT);
    return pack.phrases.map((phrase) => {
      const words = getWords(`${phrase.meaningBn} ${phrase.textEn}`);
      const scores = scorers.map((scoreText, index) => scoreText(words) || titleScores[index]);
      return { pack, phrase, scores, wordCount: words.length };
    });
  });
  // A word that many phrases have, such as আমি, says little about which one is meant.
  const weights = scorers.map(
    (_, wordIndex) =>
      1 / Math.log(2 + matches.filter(({ scores }) => scores[wordIndex] > 0).length),
  );
  const calculateScore = ({ scores }) =>
    sumValues(scores.map((score, index) => score * weights[index]));
  return matches
    .filter(({ scores }) => scores.filter(Boolean).length / scorers.length >= MIN_COVERAGE)
    .map((match) => ({ ...match, score: calculateScore(match) }))
    .sort((first, second) => second.score - first.score || first.wordCount - second.wordCount)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ pack, phrase }) => ({ pack, phrase }));
};
