import { spellNumbers } from './numbers';
import { isSameText, normalizeCharacters, normalizeTyping } from './sameText';
import { correctSlips, listWords, restoreApostrophes } from './slips';

/** Returns the note that `response` earns as a form of `answer`, or undefined if it is not one. */
const findNote = (response, answer, { isStrict, promptText = '', isTested }) => {
  const answerWords = listWords(normalizeTyping(answer));
  const typedText = normalizeTyping(response);
  const restoredText = isStrict ? typedText : restoreApostrophes(typedText);
  const { correctedText, correctedWords } = correctSlips(restoredText, {
    // No exercise tests how "the" is spelt, and a strict one may test an apostrophe.
    forgivenWords: answerWords.filter(
      (word) => word === 'the' || !(isTested(word) || (isStrict && word.includes("'"))),
    ),
    // A word that is copied from the prompt may be the very error to correct.
    keptWords: [...answerWords, ...listWords(normalizeTyping(promptText))],
  });
  if (isSameText(correctedText, answer, isStrict))
    return correctedWords.some((word) => !word.includes("'")) ? 'spelling' : 'apostrophe';
  if (!isStrict && isSameText(spellNumbers(correctedText), spellNumbers(answer))) return 'number';
  return undefined;
};

const hasSameSpacing = (response, answer) =>
  normalizeCharacters(response) === normalizeCharacters(answer);

/**
 * Returns undefined if typed `response` is none of `answers`. Otherwise returns an object, whose
 * `note` is `spelling`, `apostrophe`, `number` or, if `isStrict`, `spacing` where a slip was
 * forgiven. `isTested(word)` names the words of an answer that must be spelt exactly.
 */
export const matchTyped = (response, answers, options) => {
  const { isStrict } = options;
  if (answers.some((answer) => isSameText(response, answer, isStrict))) {
    const isMisspaced = isStrict && !answers.some((answer) => hasSameSpacing(response, answer));
    return isMisspaced ? { note: 'spacing' } : {};
  }
  const note = answers.map((answer) => findNote(response, answer, options)).find(Boolean);
  return note && { note };
};
