// Lists the English words in content/ that a tap cannot explain, and fails if there is one.
// Each line has the word, its count and one location.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildIndexParts, openIndex } from '../../src/dictionary/search';
import { findUnexplainedWords, listTexts } from './coverage';
import { readDictionary } from './readDictionary.mjs';

const IGNORED_WORDS_FILE = path.join(__dirname, 'coverageExceptions.txt');
// A name rarely has one of these endings.
const COMMON_WORD_PATTERN = /(ness|ity|[st]ions?|ments?|ly|ing|ed|ous|ful|less|ism|ive|able)$/;

const contentDirectory = process.argv[2] ?? 'content';
const words = readDictionary(path.join(contentDirectory, 'dictionary'));

const readTexts = (file) =>
  listTexts(JSON.parse(readFileSync(path.join(contentDirectory, file), 'utf8'))).map(
    ({ path: fieldPath, text }) => ({ location: `${file} ${fieldPath}`, text }),
  );

const texts = [
  ...readdirSync(contentDirectory, { recursive: true })
    .filter((file) => file.endsWith('.json'))
    .sort()
    .flatMap(readTexts),
  ...words.flatMap(({ id, examples, frequencyBand }) =>
    examples.map(({ textEn }) => ({
      location: `dictionary/${frequencyBand}.tsv ${id}`,
      text: textEn,
    })),
  ),
];

const checkCoverage = async () => {
  const unexplainedWords = findUnexplainedWords(openIndex(await buildIndexParts(words)), texts, {
    ignoredWords: new Set(
      readFileSync(IGNORED_WORDS_FILE, 'utf8').replace(/#.*/g, '').split(/\s+/),
    ),
    isCommonWord: (word) => COMMON_WORD_PATTERN.test(word),
  });

  for (const { word, count, location } of unexplainedWords)
    console.log(`${word}\t${count}\t${location}`);
  if (unexplainedWords.length > 0) {
    console.error(
      `${unexplainedWords.length} words have no entry. Add a row or an inflected form for each, ` +
        'or list it in scripts/content/coverageExceptions.txt if it is a name or is wrong on purpose.',
    );
    process.exitCode = 1;
  }
};

checkCoverage();
