import { countCodePoints } from '../../utils/text';
import { CONJUNCTIONS, DETERMINERS, PREPOSITIONS } from '../dictionary/search/wordClasses';
import { isKnownWord } from '../exercises/typing/slips';

export const MAX_OWN_TEXT_LENGTH = 10_000;

const SOFT_HYPHEN_PATTERN = /\u00AD\n?/g;
// Chrome's PDF viewer copies a hyphen and its line break as U+0002 or U+FFFE.
const PDF_HYPHEN_PATTERN = /[\u0002\uFFFE]\n?/g;
const INVISIBLE_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\uFFFC]/g;
const LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;
// Word's bullets are characters of its symbol fonts, which a phone lacks.
const SYMBOL_BULLET_PATTERN = /^ ?[\uF020-\uF0FF] ?/gm;
const SPLIT_WORD_PATTERN = /\b([A-Za-z]+)-\n(?=([a-z]+))/g;
const LIST_ITEM_PATTERN = /^([•*–-] |\(?([a-z]|[ivx]+|\d{1,2})[.)] )/i;
const LINE_END_PATTERN = /[.!?:।]["'”’)]*$/;
// A headline or a line of verse is shorter.
const MIN_PROSE_LINE_LENGTH = 90;

export const LINK_PATTERN = /https?:\/\/\S+/g;

/** "develop-ment" is one word, and "well-known" keeps its hyphen. */
const joinSplitWord = (match, start, end) =>
  isKnownWord(`${start}${end}`.toLowerCase()) ? start : `${start}-`;

const isWrapped = (line, nextLine) => {
  if (!line || !nextLine || LIST_ITEM_PATTERN.test(nextLine)) return false;
  if (LINE_END_PATTERN.test(line)) return false;
  const lastWord = line.slice(line.lastIndexOf(' ') + 1);
  return (
    /^[a-z]/.test(nextLine) ||
    line.length >= MIN_PROSE_LINE_LENGTH ||
    [DETERMINERS, PREPOSITIONS, CONJUNCTIONS].some((words) => words.has(lastWord))
  );
};

const joinWrappedLines = (text) => {
  const lines = [];
  for (const line of text.split('\n'))
    lines.push(isWrapped(lines.at(-1), line) ? `${lines.pop()} ${line}` : line);
  return lines.join('\n');
};

/** Undoes what copying from a PDF, a web page or Word does to a text. */
export const cleanOwnText = (text) =>
  joinWrappedLines(
    text
      .normalize('NFC')
      .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
      .replace(INVISIBLE_PATTERN, '')
      .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
      .replace(/[\u2010\u2011]/g, '-')
      .replace(/[^\S\n]+/g, ' ')
      .replace(/ ?\n ?/g, '\n')
      .replace(SOFT_HYPHEN_PATTERN, '')
      .replace(PDF_HYPHEN_PATTERN, '-\n')
      .replace(SYMBOL_BULLET_PATTERN, '• ')
      .replace(SPLIT_WORD_PATTERN, joinSplitWord)
      .trim(),
  );

/** Returns why a cleaned `text` cannot be read: `empty`, `tooLong`, `onlyLink` or `noEnglish`; or null. */
export const findOwnTextProblem = (text) => {
  if (text === '') return 'empty';
  if (countCodePoints(text) > MAX_OWN_TEXT_LENGTH) return 'tooLong';
  const textWithoutLinks = text.replace(LINK_PATTERN, '');
  if (textWithoutLinks.trim() === '') return 'onlyLink';
  return /[A-Za-z]/.test(textWithoutLinks) ? null : 'noEnglish';
};
