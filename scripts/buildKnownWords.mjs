// Writes the words that tell a typing slip from another word, so that checking needs no dictionary download.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const DICTIONARY_DIRECTORY = new URL('../content/dictionary/', import.meta.url);
const OUTPUT_FILE = new URL('../assets/knownWords.json', import.meta.url);
const COLUMN_NAMES = ['headword', 'inflected_forms', 'american_spelling'];

const readWords = (fileName) => {
  const [header, ...rows] = readFileSync(new URL(fileName, DICTIONARY_DIRECTORY), 'utf8')
    .split('\n')
    .map((line) => line.split('\t'));
  const texts = rows.flatMap((row) => COLUMN_NAMES.map((name) => row[header.indexOf(name)] ?? ''));
  return texts
    .join(' ')
    .toLowerCase()
    .match(/[a-z]+(?:'[a-z]+)?/g);
};

const words = [...new Set(readdirSync(DICTIONARY_DIRECTORY).flatMap(readWords))].sort();
// One string costs less memory than a set. A space on each side delimits every word.
writeFileSync(OUTPUT_FILE, `${JSON.stringify(` ${words.join(' ')} `)}\n`);
