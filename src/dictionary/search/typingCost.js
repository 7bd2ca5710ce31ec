import { createSubstitutionCosts, measureEditDistance } from './editDistance';
import { buildLetterSignature } from './letterSignature';

const FIRST_LETTER_COST = 0.25;
const LAST_LETTER_COST = 0.15;
// Equal signatures mean the same letters, in another order: "tounge".
const REORDERING_DISCOUNT = 0.25;

// Each character is half a key wide, so the indents are the offsets of a phone keyboard's rows.
// prettier-ignore
const KEYBOARD_ROWS = [
  'q w e r t y u i o p',
  ' a s d f g h j k l',
  '   z x c v b n m',
];

// The letters that a learner who spells by ear omits: "wich", "anser", "ofen", "onest".
const SILENT_LETTER_PATTERN = /(?<=w)h|^h(?=on|our)|w(?=r)|(?<=s)w(?=er|ord)|(?<=[fs])t(?=en|le)/y;

const isVowel = (letter) => 'aeiouy'.includes(letter);

const isSilentLetter = (word, index) => {
  if (!'htw'.includes(word[index])) return false;
  SILENT_LETTER_PATTERN.lastIndex = index;
  return SILENT_LETTER_PATTERN.test(word);
};

const areAdjacentKeys = (first, second) =>
  KEYBOARD_ROWS.some((row, rowIndex) => {
    const column = row.indexOf(first);
    return (
      column >= 0 &&
      KEYBOARD_ROWS.slice(Math.max(rowIndex - 1, 0), rowIndex + 2).some((nearRow) =>
        nearRow.slice(Math.max(column - 2, 0), column + 3).includes(second),
      )
    );
  });

const getExtraCost = (typed, index) => {
  const letter = typed[index];
  if (letter === typed[index - 1]) return 0.35;
  // A letter is often typed too early or repeated too late: "develeop", "specifiic".
  const isRepeated = letter === typed[index - 2] || letter === typed[index + 2];
  return isRepeated || letter === 'e' || letter === ' ' ? 0.55 : 0.8;
};

const getMissingCost = (target, index) => {
  if (isSilentLetter(target, index)) return 0.15;
  return target[index] === target[index - 1] ? 0.25 : 0.4;
};

const getDefaultSubstitutionCost = (first, second) => {
  if (isVowel(first) && isVowel(second)) return 0.7;
  return areAdjacentKeys(first, second) ? 0.75 : 1;
};

const TYPING_COSTS = {
  transpositionCost: 0.55,
  getExtraCost,
  getMissingCost,
  getSubstitutionCost: createSubstitutionCosts(
    // prettier-ignore
    {
      ae: 0.5, ao: 0.5, iy: 0.45, sz: 0.25, mn: 0.45, vw: 0.45, bv: 0.55, ck: 0.55, cs: 0.55,
      gj: 0.55, jz: 0.6, dt: 0.65, fv: 0.7, bp: 0.75, fp: 0.75,
    },
    getDefaultSubstitutionCost,
  ),
};

const hasSameStart = (query, key) =>
  key[0] === query[0] || (key.startsWith(`h${query[0]}`) && isSilentLetter(key, 0));

/** Returns the cost of the typing errors that turn `key` into `query`. */
export const measureTypingCost = (query, key) =>
  measureEditDistance(query, key, TYPING_COSTS) +
  (hasSameStart(query, key) ? 0 : FIRST_LETTER_COST) +
  (key.endsWith(query[query.length - 1]) ? 0 : LAST_LETTER_COST) -
  (buildLetterSignature(query) === buildLetterSignature(key) ? REORDERING_DISCOUNT : 0);
