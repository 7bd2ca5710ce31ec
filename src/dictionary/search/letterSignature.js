const LETTER_COUNT = 26;
const LETTER_MASK = 2 ** LETTER_COUNT - 1;
const MAX_ENCODED_LENGTH = 15;

/** Packs a key's set of letters (bits 0-25) and its capped length (bits 26-29) in an integer. */
export const buildLetterSignature = (key) => {
  let signature = Math.min(key.length, MAX_ENCODED_LENGTH) << LETTER_COUNT;
  for (let index = 0; index < key.length; index += 1) {
    const letterIndex = key.charCodeAt(index) - 'a'.charCodeAt(0);
    if (letterIndex >= 0) signature |= 1 << letterIndex;
  }
  return signature;
};

/** Counts the letters that occur in only one of the two signatures. */
export const countDifferingLetters = (firstSignature, secondSignature) => {
  let letterCount = 0;
  for (let bits = (firstSignature ^ secondSignature) & LETTER_MASK; bits !== 0; bits &= bits - 1) {
    letterCount += 1;
  }
  return letterCount;
};

/**
 * Returns the indexes, from `start` to before `end`, of the `signatures` that differ from
 * `querySignature` by at most three letters and `maxLengthDifference` in length.
 */
export const findNearSignatures = (
  signatures,
  querySignature,
  { maxLengthDifference, start = 0, end = signatures.length },
) => {
  const queryLength = querySignature >> LETTER_COUNT;
  const minSignature = (queryLength - maxLengthDifference) << LETTER_COUNT;
  const maxSignature = (queryLength + maxLengthDifference + 1) << LETTER_COUNT;
  const indexes = [];
  for (let index = start; index < end; index += 1) {
    const signature = signatures[index];
    if (signature < minSignature || signature >= maxSignature) continue;
    // Each step clears one differing letter, so zero means at most three differ.
    let difference = (signature ^ querySignature) & LETTER_MASK;
    difference &= difference - 1;
    difference &= difference - 1;
    difference &= difference - 1;
    if (difference === 0) indexes.push(index);
  }
  return indexes;
};
