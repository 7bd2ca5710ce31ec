import { GAP_MARKER } from '../../exercises/types/fill';
import { removeCaseAndPunctuation } from '../../exercises/typing/sameText';

const splitWords = (text) => removeCaseAndPunctuation(text).split(' ').filter(Boolean);

/** Returns 0, and each count of words that both ends `firstWords` and starts `secondWords`. */
const listOverlapCounts = (firstWords, secondWords) => [
  0,
  ...secondWords
    .map((_, index) => index + 1)
    .filter((count) => firstWords.slice(-count).join() === secondWords.slice(0, count).join()),
];

/** Returns each non-empty remainder of `response` without words that `sentence` has next to its gap. */
export const listWithoutNeighbours = (response, sentence) => {
  const [wordsBefore, wordsAfter] = sentence.split(GAP_MARKER).map(splitWords);
  const words = splitWords(response);
  return listOverlapCounts(wordsBefore, words)
    .flatMap((leadingCount) =>
      listOverlapCounts(words, wordsAfter).map((trailingCount) =>
        words.slice(leadingCount, words.length - trailingCount),
      ),
    )
    .filter((remainder) => remainder.length > 0 && remainder.length < words.length)
    .map((remainder) => remainder.join(' '));
};
