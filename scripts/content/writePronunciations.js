// Usage: npm run content:pronunciations -- [--check]
// Writes the pronunciation of each phrase and dialogue line of the phrasebook from the dictionary.
// With --check, it writes nothing and fails if one differs.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createWordLookup, derivePronunciation } from './pronunciations';
import { readDictionary } from './readDictionary.mjs';

const PACK_DIRECTORY = 'content/phrasebook';

const isChecking = process.argv.includes('--check');
const lookUpWords = createWordLookup(readDictionary('content/dictionary'));

const updateLine = async (line) => {
  const pronunciation = await derivePronunciation(line, lookUpWords);
  const field = Object.keys(pronunciation).find((name) => pronunciation[name] !== line[name]);
  if (isChecking && field)
    throw new Error(
      `${field}=${line[field]}, expected ${pronunciation[field]}; run "npm run content:pronunciations"`,
    );
  Object.assign(line, pronunciation);
};

const updatePack = async (filePath) => {
  const pack = JSON.parse(readFileSync(filePath, 'utf8').normalize('NFC'));
  for (const line of [...pack.phrases, ...pack.dialogue.lines]) {
    try {
      await updateLine(line);
    } catch (error) {
      console.error(`${filePath}: "${line.textEn}": ${error.message}`);
      process.exitCode = 1;
    }
  }
  if (!isChecking) writeFileSync(filePath, `${JSON.stringify(pack, null, 2)}\n`);
};

for (const name of readdirSync(PACK_DIRECTORY)) updatePack(path.join(PACK_DIRECTORY, name));
