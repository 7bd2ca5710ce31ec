import { splitIntoGroups } from '../../utils/arrays';

// A pasted text can be one paragraph, and the reader renders whole blocks.
const MAX_UNTRANSLATED_SENTENCE_COUNT = 6;
// Closing marks and a space follow a sentence, and the next one does not start in lower case.
const SENTENCE_END_PATTERN = /[.!?।]+["'”’)]*\s+(?![a-z\s])/g;
const ABBREVIATION_PATTERN =
  /(?:^|[\s("“])(?:Mr|Mrs|Ms|Dr|Md|Mst|Prof|St|No|Tk|vs|e\.g|i\.e|[A-HJ-Z])\.\s+$/;

/** Returns the sentences of one line. Joined, they are that line. */
export const splitSentences = (line) => {
  const sentences = [];
  let startIndex = 0;
  for (const match of line.matchAll(SENTENCE_END_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const sentence = line.slice(startIndex, endIndex);
    if (ABBREVIATION_PATTERN.test(sentence)) continue;
    sentences.push(sentence);
    startIndex = endIndex;
  }
  return startIndex < line.length ? [...sentences, line.slice(startIndex)] : sentences;
};

const listLines = (text) =>
  text
    .trim()
    .split(/\n{2,}/)
    .flatMap((paragraph) =>
      paragraph.split('\n').map((line, index) => ({ line, isParagraphStart: index === 0 })),
    );

/**
 * Returns the blocks that a reader draws: {id, sentences, translation, isParagraphStart}. A block
 * is a line, or a part of a long line that has no translation. A sentence is {index, text}, where
 * `index` counts through the whole text. `translation` has the same paragraphs and lines as `text`.
 */
export const buildTextBlocks = (text, translation) => {
  const translatedLines = translation ? listLines(translation) : [];
  let sentenceCount = 0;
  return listLines(text).flatMap(({ line, isParagraphStart }, lineIndex) => {
    const sentences = splitSentences(line).map((sentence, index) => ({
      index: sentenceCount + index,
      text: sentence,
    }));
    sentenceCount += sentences.length;
    const groups = translation
      ? [sentences]
      : splitIntoGroups(sentences, MAX_UNTRANSLATED_SENTENCE_COUNT);
    return groups.map((group, groupIndex) => ({
      id: `${lineIndex}-${groupIndex}`,
      sentences: group,
      translation: translatedLines[lineIndex]?.line,
      isParagraphStart: isParagraphStart || groupIndex > 0,
    }));
  });
};
