// Usage: npm run words:sounds
// Writes src/speaking/soundAlikes.json: the dictionary's homophones, and its pairs of words that
// differ by one of a Bangla speaker's usual substitutions, both according to CMUdict.
import { writeFileSync } from 'node:fs';

import { dictionary } from 'cmu-pronouncing-dictionary';

import { readDictionary } from './readDictionary.mjs';

const OUTPUT_PATH = 'src/speaking/soundAlikes.json';
// A recogniser also writes these, and the dictionary lacks them.
const OTHER_WORDS =
  `b c d e g j k l m n o p q r s t u v x y z aye eh ewe ok hi jew mr mrs ms dr ad inn
  thee thy dem dis dan dare den doze tink tanks ben beth joe sue shore pas pee who's here's where's there's`.split(
    /\s+/,
  );

const SUBSTITUTIONS = {
  'v-b': [['V', 'B']],
  'z-j': [
    ['Z', 'JH'],
    ['ZH', 'JH'],
  ],
  'f-p': [['F', 'P']],
  's-sh': [['S', 'SH']],
  th: [
    ['TH', 'T'],
    ['DH', 'D'],
  ],
  'vowel-length': [
    ['IY', 'IH'],
    ['UW', 'UH'],
  ],
};

const listPronunciations = (word) =>
  [word, `${word}(1)`, `${word}(2)`]
    .filter((key) => Object.hasOwn(dictionary, key))
    .map((key) => dictionary[key].replace(/ #.*|\d/g, ''));

const dictionaryWords = readDictionary().flatMap(({ headword, inflectedForms }) => [
  headword,
  ...inflectedForms,
]);
const words = [...new Set([...dictionaryWords, ...OTHER_WORDS].map((word) => word.toLowerCase()))]
  .filter((word) => /^[a-z']+$/.test(word))
  .sort();

const wordsBySound = new Map();
for (const word of words)
  for (const sound of new Set(listPronunciations(word)))
    wordsBySound.set(sound, [...(wordsBySound.get(sound) ?? []), word]);

const listSubstitutedSounds = (sound, [phoneme, substitute]) => {
  const phonemes = sound.split(' ');
  return phonemes.flatMap((value, index) =>
    value === phoneme ? [phonemes.with(index, substitute).join(' ')] : [],
  );
};

const listPairs = (substitution) =>
  [...wordsBySound].flatMap(([sound, firstWords]) => {
    const secondWords = listSubstitutedSounds(sound, substitution).flatMap(
      (other) => wordsBySound.get(other) ?? [],
    );
    return firstWords.flatMap((first) =>
      secondWords.filter((second) => second !== first).map((second) => `${first} ${second}`),
    );
  });

// One string for each list keeps the bundle small: commas separate its groups, and spaces their words.
const joinGroups = (groups) => [...new Set(groups)].join(',');

const soundAlikes = {
  homophones: joinGroups(
    [...wordsBySound.values()].filter((group) => group.length > 1).map((group) => group.join(' ')),
  ),
  pairs: Object.fromEntries(
    Object.entries(SUBSTITUTIONS).map(([sound, substitutions]) => [
      sound,
      joinGroups(substitutions.flatMap(listPairs)),
    ]),
  ),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(soundAlikes, null, 2)}\n`);
