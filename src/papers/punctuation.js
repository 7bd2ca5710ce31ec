import { normalizeTyping } from '../exercises/typing/sameText';
import { findItem, replaceItems, splitAtItems } from './paperParts';

const WORD_PARTS_PATTERN = /^("?)(.*?)([,.?!;:]?)("?)$/;

/**
 * Returns the words of a punctuation question as lines of {index, text, item, answers}. Only a word
 * that may change has an `item`, and `answers` are all the forms in which a word is right.
 */
export const listPunctuationLines = (question) => {
  const lines = question.textEn
    .split(/\n+/)
    .map((line) => line.split(/\s+/).filter(Boolean))
    .filter((sources) => sources.length > 0);
  return lines.map((sources, lineIndex) => {
    const firstIndex = lines.slice(0, lineIndex).flat().length;
    return sources.map((source, wordIndex) => {
      const item = findItem(question, splitAtItems(source)[1]);
      const fillItem = (text) => replaceItems(question, source, () => text);
      return {
        index: firstIndex + wordIndex,
        item,
        text: fillItem(item?.promptEn),
        answers: item ? item.answers.map(fillItem) : [source],
      };
    });
  });
};

const editParts = (word, getChanges) => {
  const [, openingQuote, letters, stop, closingQuote] =
    normalizeTyping(word).match(WORD_PARTS_PATTERN);
  const parts = { openingQuote, letters, stop, closingQuote };
  return Object.values({ ...parts, ...getChanges(parts) }).join('');
};

const getNextForm = (forms, form) => {
  const distinctForms = [...new Set(forms)];
  return distinctForms[(distinctForms.indexOf(form) + 1) % distinctForms.length];
};

/** Steps through "bbc", "Bbc" and "BBC". */
export const cycleCapitals = (word) =>
  editParts(word, ({ letters }) => {
    const lowerCase = letters.toLowerCase();
    const initialCapital = lowerCase.replace(/[a-z]/, (letter) => letter.toUpperCase());
    return { letters: getNextForm([lowerCase, initialCapital, letters.toUpperCase()], letters) };
  });

/** Steps through the positions of "don't", "we'll", "boys'" and "o'clock", and then removes the apostrophe. */
export const cycleApostrophe = (word) =>
  editParts(word, ({ letters }) => {
    const bare = letters.replace(/'/g, '');
    const forms = [bare.length - 1, bare.length - 2, bare.length, 1]
      .filter((index) => index > 0)
      .map((index) => `${bare.slice(0, index)}'${bare.slice(index)}`);
    return { letters: getNextForm([bare, ...forms], letters) };
  });

/** `name` is `openingQuote`, `stop` or `closingQuote`. A `mark` that is already there is removed. */
export const toggleMark = (word, name, mark) =>
  editParts(word, (parts) => ({ [name]: parts[name] === mark ? '' : mark }));
