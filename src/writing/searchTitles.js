import { distance } from 'fastest-levenshtein';

import { sumValues } from '../../utils/arrays';
import { hasBangla } from '../../utils/text';
import { normalizeBangla, normalizeEnglish } from '../dictionary/search/normalizeText';
import {
  buildPhoneticKey,
  listRomanisations,
  listTypedReadings,
} from '../dictionary/search/romanisation';

const CATEGORY_WORDS = {
  paragraph: 'paragraph paragraphs para অনুচ্ছেদ প্যারাগ্রাফ onucched',
  composition: 'composition essay রচনা প্রবন্ধ কম্পোজিশন rochona rachana',
  dialogue: 'dialogue dialog conversation সংলাপ কথোপকথন ডায়ালগ songlap',
  application: 'application আবেদন আবেদনপত্র দরখাস্ত abedon dorkhasto',
  letter: 'letter চিঠি পত্র লেটার chithi',
  report: 'report প্রতিবেদন রিপোর্ট protibedon',
  story: 'story completing গল্প অসমাপ্ত golpo',
};
const STOP_WORDS = `a an the of on in at to for by and or with about between your my our his her write writing
class ssc hsc একটি একটা ও এবং আর জন্য নিয়ে সম্পর্কে মধ্যে লিখুন লেখ er jonno niye`;

const MIN_COVERAGE = 0.5;
const MIN_FUZZY_LENGTH = 5;
const MIN_STEM_LENGTH = 3;
const CATEGORY_SCORE = 0.3;

const splitWords = (text) =>
  text
    .replace(/['’]s\b/gi, '')
    .split(/[\s.,;:!?।()"“”/&–—-]+/)
    .map((word) => (hasBangla(word) ? normalizeBangla(word) : normalizeEnglish(word)))
    .filter(Boolean);

const STOP_WORD_SET = new Set(splitWords(STOP_WORDS));
const CATEGORIES_BY_WORD = new Map(
  Object.entries(CATEGORY_WORDS).flatMap(([category, words]) =>
    splitWords(words).map((word) => [word, category]),
  ),
);

const listContentWords = (text) => splitWords(text).filter((word) => !STOP_WORD_SET.has(word));

/** A title's words, each adjacent pair written as one, and the sound of its Bangla words. */
const indexTitle = ({ title, titleBn }) => {
  const [englishWords, banglaWords] = [title, titleBn].map(listContentWords);
  const joinPairs = (words) => words.slice(1).map((word, index) => words[index] + word);
  return {
    wordCount: englishWords.length,
    words: [...englishWords, ...banglaWords],
    pairs: [...joinPairs(englishWords), ...joinPairs(banglaWords)],
    soundKeys: banglaWords.flatMap(listRomanisations).map(buildPhoneticKey),
  };
};

const isNear = (queryWord, word) =>
  queryWord.length >= MIN_FUZZY_LENGTH &&
  distance(queryWord, word) <= Math.floor(queryWord.length / MIN_FUZZY_LENGTH + 0.4);

/** Returns how well one word of the query matches the title, from 0 to 1. */
const scoreWord = (queryWord, { words, pairs, soundKeys }) => {
  if (words.includes(queryWord) || pairs.includes(queryWord)) return 1;
  // Bangla writes compounds as one word, so a query can be the second half of one.
  const isPart = (word) =>
    hasBangla(word) ? word.includes(queryWord) : word.startsWith(queryWord);
  const isStem = (word) =>
    word.length >= MIN_STEM_LENGTH &&
    queryWord.startsWith(word) &&
    queryWord.length - word.length <= 3;
  if (words.some((word) => isPart(word) || isStem(word))) return 0.9;
  if ([...words, ...pairs].some((word) => isNear(queryWord, word))) return 0.8;
  const isSoundAlike = (reading) => soundKeys.includes(buildPhoneticKey(reading));
  const canBeRomanised = queryWord.length >= MIN_FUZZY_LENGTH && !hasBangla(queryWord);
  return canBeRomanised && listTypedReadings(queryWord).some(isSoundAlike) ? 0.7 : 0;
};

/**
 * Returns the function that finds model answers by title, best first. A word that names a category
 * ranks that category first, and alone it lists the category.
 */
export const createTitleSearch = (answers) => {
  const titles = answers.map(indexTitle);
  return (query) => {
    const contentWords = listContentWords(query);
    const category = contentWords.map((word) => CATEGORIES_BY_WORD.get(word)).find(Boolean);
    const topicWords = contentWords.filter((word) => !CATEGORIES_BY_WORD.has(word));
    if (topicWords.length === 0)
      return answers.filter((answer) => !category || answer.category === category);

    const matches = answers.map((answer, index) => {
      const wordScores = topicWords.map((word) => scoreWord(word, titles[index]));
      const coverage = wordScores.filter(Boolean).length / topicWords.length;
      const score =
        sumValues(wordScores) / topicWords.length +
        (answer.category === category ? CATEGORY_SCORE : 0) -
        titles[index].wordCount / 100;
      return { answer, coverage, score };
    });
    const bestCoverage = Math.max(MIN_COVERAGE, ...matches.map(({ coverage }) => coverage));
    return matches
      .filter(({ coverage }) => coverage === bestCoverage)
      .sort((first, second) => second.score - first.score)
      .map(({ answer }) => answer);
  };
};
