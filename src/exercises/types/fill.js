import { gradeChoice, gradeTyping, offerOptions } from '../grades';
import { isSameText, removeCaseAndPunctuation } from '../typing/sameText';
import { isMisspelling, listWords } from '../typing/slips';

export const GAP_MARKER = '___';
export const EMPTY_GAP_OPTION = '(nothing)';

const WHOLE_WORD_GAP_PATTERN = new RegExp(`(^|[ "“])${GAP_MARKER}($|[ .,!?;:"”])`);
const SHORT_PHRASE_PATTERN = /^[a-z']+( [a-z']+){0,2}$/i;

const removeCue = (sentence) => sentence.replace(/ ?\([^)]*\)/g, '');

const fillGap = ({ promptEn }, text) =>
  removeCue(promptEn)
    .replace(GAP_MARKER, () => (text === EMPTY_GAP_OPTION ? '' : text))
    .replace(/ {2,}/g, ' ')
    .replace(/ ([.,!?])/g, '$1')
    .trim();

const gradeTypedGap = (exercise, response) => {
  const gapWords = exercise.answer.flatMap(listWords);
  // A learner may type the whole sentence where only its gap is asked for.
  const listForms = (text) => [text, fillGap(exercise, text)];
  const grade = gradeTyping(exercise, response, {
    answers: exercise.answer.flatMap(listForms),
    promptText: exercise.promptEn,
    isTested: (word) => gapWords.includes(word),
  });
  const isMisspelt = exercise.answer.some((text) =>
    isMisspelling(removeCaseAndPunctuation(response), text.toLowerCase()),
  );
  if (isMisspelt) return grade;
  return offerOptions(exercise, grade, (option) =>
    listForms(option).some((text) => isSameText(response, text)),
  );
};

/** An English sentence with one gap. `promptBn` is its meaning or an instruction. */
export const fillType = {
  inputMode: 'choice',
  inputModeWithoutOptions: 'typing',
  canBeRecalled: ({ promptEn, promptBn, options, answer, isStrict }) =>
    Boolean(promptBn) &&
    !isStrict &&
    WHOLE_WORD_GAP_PATTERN.test(promptEn) &&
    answer.length === 1 &&
    SHORT_PHRASE_PATTERN.test(answer[0]) &&
    // Options that differ only in capitals or punctuation are the same when typed.
    options.filter((option) => isSameText(option, answer[0])).length === 1,
  describePrompt: ({ promptEn, promptBn }) => ({
    titleKey: 'player.fill',
    gapParts: promptEn.split(GAP_MARKER),
    caption: promptBn,
  }),
  graders: { choice: gradeChoice, typing: gradeTypedGap },
  formatSentence: fillGap,
};
