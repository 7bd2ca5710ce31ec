import { ENGLISH_WORD_PATTERN } from '../../utils/englishWords';

// A field that ends in "En" is English too.
const ENGLISH_FIELDS = new Set([
  'answer',
  'answers',
  'columns',
  'envelope',
  'examples',
  'headings',
  'lines',
  'rows',
  'text',
  'title',
  'wordBox',
  'wordings',
]);
// Bangla Markdown in which the learner can tap the English words.
const MARKDOWN_PATH_PATTERN = /^(explanationBn|noteBn|notes\.\d+\.bodyBn)$/;

const UNTAUGHT_TEXT_PATTERNS = [
  /✗.*/g,
  /\S*(@|https?:|www\.|\.(com|org|net|bd)\b)\S*/g, // addresses
  /[A-Za-z]*[\d_\u00C0-\u02FF][\w\u00C0-\u02FF]*/g, // 3rd, sch__l, café and IPA
  /\b(?:a[ab]{2,}|cdcd|efef)\b/g, // rhyme schemes
  /(?<![A-Za-z])-[A-Za-z]+|[A-Za-z]+-(?![A-Za-z\u0980-\u09FF])/g, // affixes
];
const LETTERS_PATTERN = /^(.|[^aeiouy]+)$/;
const SENTENCE_START_PATTERN = /(^|[.!?:।|\n"“‘(])[^A-Za-z\u0980-\u09FF,]*$/;

const MISSPELT_WORD_PROMPT = 'Which word is misspelt?';

/** Returns `object` without the fields whose English is wrong on purpose. */
const omitIncorrectFields = (object) => {
  if (object.promptEn === MISSPELT_WORD_PROMPT) return { ...object, answer: null };
  // The prompts of a punctuation question lack capitals and apostrophes, which its answers have.
  if (object.type === 'punctuation')
    return { ...object, items: object.items.map((item) => ({ ...item, promptEn: null })) };
  return object;
};

/** Returns `{ path, text }` for each string in `value` that teaches English. Options may be wrong, so they are left out. */
export const listTexts = (value, path = []) => {
  if (typeof value === 'string') {
    const field = path.findLast((key) => typeof key === 'string') ?? '';
    const isEnglish = field.endsWith('En') || ENGLISH_FIELDS.has(field);
    const fieldPath = path.join('.');
    return isEnglish || MARKDOWN_PATH_PATTERN.test(fieldPath.replace(/^\d+\./, ''))
      ? [{ path: fieldPath, text: value }]
      : [];
  }
  if (Array.isArray(value))
    return value.flatMap((element, index) => listTexts(element, [...path, index]));
  return Object.entries(omitIncorrectFields(value ?? {})).flatMap(([key, child]) =>
    listTexts(child, [...path, key]),
  );
};

const listTaps = (text) => {
  const parts = UNTAUGHT_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '#'),
    text.replaceAll('*', ''),
  ).split(ENGLISH_WORD_PATTERN);
  return parts.flatMap((part, index) =>
    index % 2 === 0
      ? []
      : {
          text: part,
          before: parts.slice(0, index).join(''),
          after: parts.slice(index + 1).join(''),
        },
  );
};

// A guessed base form is shown under "not found", so it does not explain the word.
const isExplained = (index, tap) =>
  index.findInContext(tap).entries.some(({ matchType }) => matchType !== 'misspelt');

// A compound without an entry is explained by its parts, so each part needs one.
const listUnexplainedTaps = (index, tap) => {
  if (index.findByHeadword(tap.text).length > 0) return [];
  const [text, ...otherParts] = tap.text.split('-');
  if (otherParts.length === 0 || index.findByHeadword(tap.text.replaceAll('-', '')).length > 0)
    return isExplained(index, tap) ? [] : [tap];
  return [
    { text, before: tap.before },
    ...otherParts.map((part) => ({ text: part, before: text })),
  ].filter((part) => !isExplained(index, part));
};

const isCapitalised = (text) => /[A-Z]/.test(text);

/**
 * Returns `{ word, count, location }` for each word of `texts` that a tap cannot explain, the most
 * frequent first. `texts` are `{ location, text }`. Letters, the lower-case `ignoredWords`
 * and names are left out. A name is usually capitalised, and `isCommonWord` decides about one that
 * only begins sentences.
 */
export const findUnexplainedWords = (index, texts, { ignoredWords, isCommonWord }) => {
  const tapsByWord = new Map();
  for (const { location, text } of texts) {
    for (const tap of listTaps(text).flatMap((wordTap) => listUnexplainedTaps(index, wordTap))) {
      const word = tap.text.toLowerCase().replace(/['’]s$/, '');
      if (!tapsByWord.has(word)) tapsByWord.set(word, []);
      tapsByWord.get(word).push({ ...tap, location });
    }
  }
  const isName = (word, taps) =>
    taps.filter(({ text }) => isCapitalised(text)).length * 2 > taps.length &&
    (taps.some(({ before }) => !SENTENCE_START_PATTERN.test(before)) || !isCommonWord(word));
  return Array.from(tapsByWord)
    .filter(
      ([word, taps]) =>
        !LETTERS_PATTERN.test(word) && !ignoredWords.has(word) && !isName(word, taps),
    )
    .map(([word, taps]) => ({
      word,
      count: taps.length,
      location: (taps.find(({ text }) => !isCapitalised(text)) ?? taps[0]).location,
    }))
    .sort((first, second) => second.count - first.count || first.word.localeCompare(second.word));
};
