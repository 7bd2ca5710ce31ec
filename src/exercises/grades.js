import { matchTyped } from './typing/matchTyped';
import { isSameText } from './typing/sameText';

/** The exercise is asked again at no cost, in `inputMode` and with `hint`, a translation key's last part. */
export const askAgain = (inputMode, hint) => ({ retry: { inputMode, hint } });

export const gradeChoice = ({ answer }, response) => ({ isCorrect: answer.includes(response) });

/**
 * Grades a typed `response` against `answers`, with the options of `matchTyped`. Where it matches
 * none, one of the exercise's `synonyms` is asked again with the answer's first letter.
 */
export const gradeTyping = (exercise, response, { answers = exercise.answer, ...options }) => {
  const { isStrict, synonyms = [] } = exercise;
  const match = matchTyped(response, answers, { isStrict, ...options });
  if (match) return { isCorrect: true, ...match };
  if (synonyms.some((synonym) => isSameText(response, synonym)))
    return askAgain('typing', 'firstLetter');
  return { isCorrect: false };
};

/**
 * An exercise that was written with options does not list all that could be typed for it. So only
 * what `isWrongOption` recognises is wrong, and anything else brings the options back.
 */
export const offerOptions = (exercise, grade, isWrongOption) => {
  if (grade.isCorrect !== false || exercise.options.length === 0) return grade;
  const wrongOptions = exercise.options.filter((option) => !exercise.answer.includes(option));
  return wrongOptions.some(isWrongOption) ? grade : askAgain('choice', 'options');
};
