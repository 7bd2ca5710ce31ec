// Writes the words that tell a typing slip from another word, so that checking needs no dictionary download.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const DICTIONARY_DIRECTORY = new URL('../content/dictionary/', import.meta.url);
const OUTPUT_FILE = new URL('../assets/knownWords.json', import.meta.url);
const COLUMN_NAMES = ['headword', 'inflected_forms', 'american_spelling'];
const PREFIX_LENGTH = 4;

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
const suffixesByPrefix = new Map();
for (const word of words) {
  const prefix = word.slice(0, PREFIX_LENGTH);
  if (!suffixesByPrefix.has(prefix)) suffixesByPrefix.set(prefix, []);
  suffixesByPrefix.get(prefix).push(word.slice(PREFIX_LENGTH));
}

// One string costs less memory than a set, and writing each prefix once makes it a third smaller.
// "abandon" and "abandoned" become " aban:don,doned ".
const groups = [...suffixesByPrefix].map(([prefix, suffixes]) => `${prefix}:${suffixes.join(',')}`);
const output = { prefixLength: PREFIX_LENGTH, groups: ` ${groups.join(' ')} ` };
writeFileSync(OUTPUT_FILE, `${JSON.stringify(output, null, 2)}\n`);
