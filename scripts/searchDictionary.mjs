// Reads one query per line from standard input and prints the top ten headwords of each as JSON.
import { createInterface } from 'node:readline';

import { buildIndexParts, openIndex } from '../src/dictionary/search/index.js';
import { readDictionary } from './content/readDictionary.mjs';

const HEADWORD_COUNT = 10;

const index = openIndex(await buildIndexParts(readDictionary()));

for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const startMs = performance.now();
  const { entries } = index.search(query);
  const durationMs = Number((performance.now() - startMs).toFixed(3));
  const headwords = [...new Set(entries.map(({ headword }) => headword))].slice(0, HEADWORD_COUNT);
  console.log(JSON.stringify({ query, headwords, durationMs }));
}
