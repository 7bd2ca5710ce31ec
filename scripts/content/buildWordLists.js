// Rewrites content/word-lists/ from the dictionary, the course and the exam content.
// docs/review.md describes the method.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  CONTENT_DIRECTORY,
  readDirectory,
  readGrammarTopics,
  readUnits,
} from '../../dev/fixtures/contentFiles';
import { isAdultEntry } from '../../src/dictionary/search/adultWords';
import { splitIntoGroups } from '../../utils/arrays';
import { readDictionary } from './readDictionary.mjs';

const WORDS_PER_PART = 100;
const LEVEL_WORD_COUNTS = { A1: 300, A2: 700, B1: 1000, B2: 700, C1: 200, C2: 100 };
const EXAM_WORD_COUNT = 300;
const EXAM_LEVELS = { ssc: ['A2', 'B1'], hsc: ['B1', 'B2'], job: ['B2', 'C1', 'C2'] };
const PARTS_OF_SPEECH = ['noun', 'verb', 'adjective', 'adverb', 'preposition', 'conjunction'];
// These are dated, or owe their frequency to a name, to another word's form or to films.
const EXCLUDED_HEADWORDS =
  'accord cop handicapped march mount opera papal smith spy united unto'.split(' ');

const listTokens = (text) => text.toLowerCase().match(/[a-z]+(?:'[a-z]+)?/g) ?? [];

/** Maps each spelling to its most common entry, so "left" and "can" count as they are mostly used. */
const mapSpellings = (entries) => {
  const entriesBySpelling = new Map();
  for (const entry of entries) {
    for (const spelling of [entry.headword, ...entry.inflectedForms])
      if (!entriesBySpelling.has(spelling)) entriesBySpelling.set(spelling, entry);
  }
  return entriesBySpelling;
};

const isSuitable = ({ headword, pos, examples }) =>
  /^[a-z]{3,}$/.test(headword) &&
  PARTS_OF_SPEECH.includes(pos) &&
  !EXCLUDED_HEADWORDS.includes(headword) &&
  ![headword, ...examples.map(({ textEn }) => textEn)].some((text) =>
    isAdultEntry({ headword: text }),
  );

const listExamTexts = (exam) => {
  const isForExam = ({ exams }) => exams?.includes(exam);
  const modelAnswers = readDirectory('model-answers').flat().filter(isForExam);
  const topics = readGrammarTopics().filter(isForExam);
  return [
    ...modelAnswers.map(({ bodyEn }) => bodyEn),
    ...topics.map(({ exercises }) =>
      exercises.flatMap(({ promptEn, answer }) => [promptEn, answer[0]]).join(' '),
    ),
  ];
};

// The dictionary's rows are in order of frequency.
const dictionary = readDictionary();
const entriesBySpelling = mapSpellings(dictionary);
const candidates = dictionary.filter(
  (entry) => entriesBySpelling.get(entry.headword) === entry && isSuitable(entry),
);
const courseHeadwords = new Set(
  readUnits()
    .flatMap(({ lessons }) => lessons.flatMap(({ newWords }) => newWords ?? []))
    .map(({ wordId, textEn }) => wordId?.split(':')[0] ?? textEn),
);

const selectLevelWords = (level) =>
  candidates
    .filter(({ cefr, headword }) => cefr === level && !courseHeadwords.has(headword))
    .slice(0, LEVEL_WORD_COUNTS[level]);

const selectExamWords = (exam) => {
  const textCounts = new Map();
  for (const text of listExamTexts(exam)) {
    for (const entry of new Set(listTokens(text).map((token) => entriesBySpelling.get(token))))
      textCounts.set(entry, (textCounts.get(entry) ?? 0) + 1);
  }
  return candidates
    .filter((entry) => textCounts.has(entry) && EXAM_LEVELS[exam].includes(entry.cefr))
    .sort((first, second) => textCounts.get(second) - textCounts.get(first))
    .slice(0, EXAM_WORD_COUNT);
};

const directory = path.join(CONTENT_DIRECTORY, 'word-lists');

const writeList = (list, entries) => {
  const parts = splitIntoGroups(entries, WORDS_PER_PART).map((group, index) => ({
    id: `${list}-${index + 1}`,
    list,
    part: index + 1,
    wordIds: group.map(({ id }) => id),
  }));
  writeFileSync(path.join(directory, `${list}.json`), `${JSON.stringify(parts, null, 2)}\n`);
  console.log(`${list}: ${entries.length} words`);
};

rmSync(directory, { recursive: true, force: true });
mkdirSync(directory);
for (const level of Object.keys(LEVEL_WORD_COUNTS))
  writeList(level.toLowerCase(), selectLevelWords(level));
for (const exam of Object.keys(EXAM_LEVELS)) writeList(exam, selectExamWords(exam));
console.log(`course: ${courseHeadwords.size} words`);
