// Synthesises each listening item's clip and drops the items whose clip a speech recogniser,
// limited to the item's four transcripts, gets wrong. Needs flite, sox, lame and pocketsphinx.
import { copyFileSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dictionary } from 'cmu-pronouncing-dictionary';

import { runProgram, synthesiseClip } from './synthesis.mjs';

// A duration of 1 is the voice's own pace. Lower levels are slower.
const DURATION_STRETCH_BY_LEVEL = { 1: 1.2, 2: 1.1, 3: 1 };

const contentDirectory = process.argv[2] ?? 'content';
const itemsPath = path.join(contentDirectory, 'listening.json');
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'moyna-clips-'));
const getTemporaryPath = (fileName) => path.join(temporaryDirectory, fileName);

const splitWords = (transcript) => transcript.toLowerCase().match(/[a-z']+/g);

// CMUdict lacks many names and British spellings; the synthesiser's reading stands in for those.
const listPronunciations = (word) => {
  const keys = [word, `${word}(1)`, `${word}(2)`].filter((key) => Object.hasOwn(dictionary, key));
  if (keys.length > 0) return keys.map((key) => dictionary[key].replace(/ #.*|\d/g, ''));
  const phonemes = runProgram('flite', '-ps', '-t', word, '-o', 'none');
  return [phonemes.replaceAll('pau', '').replaceAll('ax', 'ah').trim().toUpperCase()];
};

// The recogniser hears the decoded MP3, which is what a learner hears.
const recogniseClip = ({ options }, clipPath) => {
  const [audioPath, grammarPath, lexiconPath] = ['decoded.wav', 'options.jsgf', 'options.dict'].map(
    getTemporaryPath,
  );
  const transcripts = options.map((option) => splitWords(option).join(' '));
  const lexiconLines = [...new Set(options.flatMap(splitWords))].flatMap((word) =>
    listPronunciations(word).map(
      (phonemes, index) => `${word}${index === 0 ? '' : `(${index + 1})`} ${phonemes}\n`,
    ),
  );
  writeFileSync(lexiconPath, lexiconLines.join(''));
  writeFileSync(
    grammarPath,
    `#JSGF V1.0;\ngrammar item;\npublic <s> = ${transcripts.join(' | ')};\n`,
  );
  runProgram('lame', '--quiet', '--decode', clipPath, audioPath);
  const hypothesis = runProgram(
    'pocketsphinx_continuous',
    ...['-infile', audioPath, '-jsgf', grammarPath, '-dict', lexiconPath],
    ...['-remove_silence', 'no', '-bestpath', 'no', '-logfn', getTemporaryPath('recogniser.log')],
  );
  return transcripts.indexOf(hypothesis.trim());
};

const makeClip = (item) => {
  const clipPath = getTemporaryPath('clip.mp3');
  const outputPath = path.join(contentDirectory, item.audioUrl);
  synthesiseClip({
    text: item.options[item.answerIndex],
    voice: 'rms',
    stretch: DURATION_STRETCH_BY_LEVEL[item.level],
    kilobitRate: 32,
    clipPath,
  });
  const recognisedIndex = recogniseClip(item, clipPath);
  if (recognisedIndex !== item.answerIndex) {
    const heard = item.options[recognisedIndex] ?? 'no transcript';
    console.log(`Dropped ${item.id}: "${item.options[item.answerIndex]}" was heard as "${heard}"`);
    rmSync(outputPath, { force: true });
    return false;
  }
  mkdirSync(path.dirname(outputPath), { recursive: true });
  copyFileSync(clipPath, outputPath);
  return true;
};

try {
  const items = JSON.parse(readFileSync(itemsPath, 'utf8'));
  const keptItems = items.filter(makeClip);
  writeFileSync(itemsPath, `${JSON.stringify(keptItems, null, 2)}\n`);
  console.log(`Kept ${keptItems.length} of ${items.length} items`);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
