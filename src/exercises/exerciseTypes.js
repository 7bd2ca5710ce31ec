import { shuffleArray } from '../../utils/arrays';
import { hasBangla } from '../../utils/text';
import { findClosestSentence, markDifferingWords } from './markWords';
import { fillType } from './types/fill';
import { listenType } from './types/listen';
import { matchType } from './types/match';
import { mcqType } from './types/mcq';
import { recallType } from './types/recall';
import { translateType } from './types/translate';

/**
 * Each type is one module. An input mode is `choice`, `tiles`, `typing` or `pairs`.
 *
 * - `inputMode`, and `inputModeWithoutOptions` where the type can be published without options;
 * - `describePrompt(exercise, {canListen})`: a `title` or `titleKey`, and `speech`,
 *   `speechKey`, `gapParts` or `audio`;
 * - `graders`: by input mode, a function of (exercise, response) that returns {isCorrect, note} or {retry};
 * - optional: `needsAudio`, `canBeRecalled`, `shuffle`, `formatSentence` and `describeFeedback`.
 */
const EXERCISE_TYPES = {
  mcq: mcqType,
  translate: translateType,
  fill: fillType,
  listen: listenType,
  match: matchType,
  recall: recallType,
};

export const getExerciseType = ({ id, type }) => {
  if (!EXERCISE_TYPES[type]) throw new Error(`exercise id=${id} has unknown type=${type}`);
  return EXERCISE_TYPES[type];
};

/** Gives a published exercise the `inputMode` of its type, unless it already states one. */
export const attachInputMode = (exercise) => {
  const { inputMode, inputModeWithoutOptions } = getExerciseType(exercise);
  return {
    inputMode: exercise.options.length > 0 ? inputMode : inputModeWithoutOptions,
    ...exercise,
  };
};

/** Makes a gap or a transcription a typed one, where its answer is unambiguous. */
export const convertToRecall = (exercise) =>
  getExerciseType(exercise).canBeRecalled?.(exercise)
    ? { ...exercise, inputMode: 'typing' }
    : exercise;

export const shuffleExercise = (exercise) => {
  const order = shuffleArray([...exercise.options.keys()]);
  const reorder = (values) => order.map((index) => values[index]);
  return {
    ...exercise,
    options: reorder(exercise.options),
    ...(exercise.emojis && { emojis: reorder(exercise.emojis) }),
    ...getExerciseType(exercise).shuffle?.(exercise, reorder),
  };
};

/** `response` is the chosen, built or typed text, or a board's pairing. */
export const gradeResponse = (exercise, response) => {
  const { id, type, inputMode } = exercise;
  const grade = getExerciseType(exercise).graders[inputMode];
  if (!grade) throw new Error(`exercise id=${id} of type=${type} has no inputMode=${inputMode}`);
  return grade(exercise, response);
};

/** Returns an answer or a response as the learner should read it: a gap is shown in its sentence. */
export const formatSentence = (exercise, text) =>
  getExerciseType(exercise).formatSentence?.(exercise, text) ?? text;

const describeTextFeedback = (exercise, { isCorrect, note, response }) => {
  const typedSentence = formatSentence(exercise, response);
  const sentences = exercise.answer.map((text) => formatSentence(exercise, text));
  const sentence = findClosestSentence(sentences, typedSentence, exercise.isStrict);
  return {
    wrongTitle: ['player.wrong'],
    corrections:
      isCorrect && !note ? [] : [markDifferingWords(sentence, typedSentence, exercise.isStrict)],
    spokenText: hasBangla(sentence) ? undefined : sentence,
    responseText: response,
  };
};

/**
 * Returns `wrongTitle`, the arguments of `t`; `corrections`, lines of {word, isDifferent}; the right
 * English as `spokenText`; and the `responseText` that a report quotes.
 */
export const describeFeedback = (exercise, answer) =>
  (getExerciseType(exercise).describeFeedback ?? describeTextFeedback)(exercise, answer);
