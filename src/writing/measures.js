/** The API's limit, in code points. */
export const MAX_CHECKED_LENGTH = 4000;
/** The server's limit per Dhaka day, for the time before a response has stated it. */
export const DAILY_CHECK_LIMIT = 200;

const MIN_FINISHED_FRACTION = 0.8;
const MIN_REPEAT_COUNT = 4;
const MAX_REPEATED_WORD_COUNT = 5;

// Words with a common second use, such as "so", "then" and "first", count only at the start of a clause.
const LINKING_PATTERN = new RegExp(
  '\\b(?:and|but|because|although|though|however|therefore|moreover|besides|also|thus|unless|' +
    'whereas|meanwhile|finally|firstly|secondly|thirdly|otherwise|nevertheless|furthermore|' +
    'for example|for instance|as a result|in addition|on the other hand|in short|in conclusion|' +
    'after that|at first|at last|so that|as soon as|such as|while|if)\\b|' +
    '(?<=^|[.,;!?] )(?:so|then|yet|still|next|first|overall|when|since)\\b',
  'gim',
);

const FUNCTION_WORDS = new Set(
  (
    'the and but for are was were been has have had does did will would shall should can could may ' +
    'might must not you your our his her its they them their she him this that these those there ' +
    'with from into about who which what when where why how all than'
  ).split(' '),
);

/** Counts the words that have an English letter or digit. */
export const countWords = (text) =>
  text.split(/\s+/).filter((word) => /[a-z\d]/i.test(word)).length;

/** Returns how many more words `text` needs to count as finished. */
export const countMissingWords = (text, targetWordCount) =>
  Math.max(0, Math.ceil(targetWordCount * MIN_FINISHED_FRACTION) - countWords(text));

export const listLinkingWords = (text) => [...new Set(text.toLowerCase().match(LINKING_PATTERN))];

/** Returns the most repeated words as {word, count}, apart from function words, speakers and the title's. */
export const listRepeatedWords = (text, title = '') => {
  const splitWords = (words) => words.toLowerCase().match(/[a-z]{3,}(?:['’][a-z]+)?/g) ?? [];
  const titleWords = splitWords(title);
  const counts = new Map();
  for (const word of splitWords(text.replace(/^[^:\n]{1,24}:/gm, '')))
    if (!FUNCTION_WORDS.has(word) && !titleWords.includes(word))
      counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts]
    .map(([word, count]) => ({ word, count }))
    .filter(({ count }) => count >= MIN_REPEAT_COUNT)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_REPEATED_WORD_COUNT);
};
