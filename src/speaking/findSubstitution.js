import { normalizeWord } from './readings';
import soundAlikes from './soundAlikes.json';

// For what the recogniser spells out because it is no word: "bery", "joo".
const LETTER_SUBSTITUTIONS = [
  ['v-b', /v/g, 'b'],
  ['v-b', /v/g, 'bh'],
  ['z-j', /z/g, 'j'],
  ['f-p', /ph|f/g, 'p'],
  ['s-sh', /sh/g, 's'],
  ['s-sh', /^s(?=[aeiou])/g, 'sh'],
  ['th', /th/g, 't'],
  ['th', /th/g, 'd'],
];

const soundsByPair = new Map(
  Object.entries(soundAlikes.pairs).flatMap(([sound, pairs]) =>
    pairs.split(',').map((pair) => [pair, sound]),
  ),
);

const simplifySpelling = (text) =>
  text
    .replace(/(?<=s)ch|c(?![eiyh])|q/g, 'k')
    .replaceAll('ea', 'ee')
    .replace(/(.)\1/g, '$1');

// "iskool", "estate" or "is cool".
const hasVowelBeforeCluster = (word, heardText) =>
  /^s[cklmnpqt]/.test(word) &&
  /^[ei]s/.test(heardText) &&
  simplifySpelling(heardText.slice(1).replaceAll(' ', '')) === simplifySpelling(word);

const findSound = (word, heardText) =>
  soundsByPair.get(`${word} ${heardText}`) ??
  soundsByPair.get(`${heardText} ${word}`) ??
  LETTER_SUBSTITUTIONS.find(
    ([, pattern, letters]) => word.replace(pattern, letters) === heardText,
  )?.[0] ??
  (hasVowelBeforeCluster(word, heardText) ? 'cluster' : undefined);

/** Returns {sound, word, heardText} if `heardWords`, heard in place of `missedWord`, show a substitution in SOUNDS. */
export const findSubstitution = (missedWord, heardWords) => {
  const word = normalizeWord(missedWord);
  const singleWords = heardWords.map(normalizeWord);
  const wordPairs = singleWords.slice(1).map((second, index) => `${singleWords[index]} ${second}`);
  return [...singleWords, ...wordPairs]
    .filter((heardText) => heardText !== word)
    .map((heardText) => ({ sound: findSound(word, heardText), word, heardText }))
    .find(({ sound }) => sound);
};
