import { normalizeTyping, removeCaseAndPunctuation } from './typing/sameText';

/** Returns the indexes in `words` of a longest subsequence that it shares with `otherWords`. */
const findCommonIndexes = (words, otherWords) => {
  let previousRow = Array.from({ length: otherWords.length + 1 }, () => []);
  words.forEach((word, index) => {
    const row = [[]];
    otherWords.forEach((otherWord, column) => {
      const [left, above] = [row[column], previousRow[column + 1]];
      if (word === otherWord) row.push([...previousRow[column], index]);
      else row.push(left.length > above.length ? left : above);
    });
    previousRow = row;
  });
  return previousRow.at(-1);
};

/** Splits `text` into words, and flags those that `otherText` lacks or has in another position. */
export const markDifferingWords = (text, otherText, isStrict) => {
  const normalize = isStrict ? normalizeTyping : removeCaseAndPunctuation;
  const words = text.split(' ');
  const commonIndexes = findCommonIndexes(
    words.map(normalize),
    otherText.split(/\s+/).map(normalize),
  );
  return words.map((word, index) => ({ word, isDifferent: !commonIndexes.includes(index) }));
};

/** Returns the first of `sentences` that needs the fewest changes to become `text`. */
export const findClosestSentence = (sentences, text, isStrict) => {
  const countChanges = (sentence) =>
    [
      ...markDifferingWords(sentence, text, isStrict),
      ...markDifferingWords(text, sentence, isStrict),
    ].filter(({ isDifferent }) => isDifferent).length;
  return sentences.reduce((closest, sentence) =>
    countChanges(sentence) < countChanges(closest) ? sentence : closest,
  );
};
