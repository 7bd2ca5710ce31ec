import { sumValues } from '../../utils/arrays';
import { attachInputMode, shuffleExercise } from '../exercises/exerciseTypes';

/**
 * Returns the two stored parts of a new quiz. `plan` holds its own copy of the exercises, so a
 * content update cannot change it. `progress` is all that an answer rewrites: its `queue` holds the
 * index of each question's exercise, `answers` follow that order, and `position` is the question on
 * screen. `id` becomes the attempt's id.
 */
export const buildQuiz = (id, { kind, sourceId, exercises, queue, ...plan }) => ({
  plan: {
    newWords: [],
    dialogue: [],
    context: {},
    ...plan,
    exercises: exercises.map((exercise) => shuffleExercise(attachInputMode(exercise))),
  },
  progress: {
    id,
    kind,
    sourceId,
    queue: queue ?? [...exercises.keys()],
    position: 0,
    answers: [],
    draft: {},
    seenIntroductionCount: 0,
    isListeningOff: false,
  },
});

export const getExercise = ({ exercises, queue }, position) => exercises[queue[position]];

export const isRepeat = ({ queue }, position) => queue.indexOf(queue[position]) < position;

/** Returns the answers that count: all but those of repeated questions. */
export const listFirstAnswers = (quiz) =>
  quiz.answers.filter((_, position) => !isRepeat(quiz, position));

export const countCorrect = (answers) => answers.filter(({ isCorrect }) => isCorrect).length;

/** `total` includes the questions that were never reached. */
export const calculateScore = (quiz) => ({
  correct: countCorrect(listFirstAnswers(quiz)),
  total: new Set(quiz.queue).size,
});

export const isQuizOver = (kind, quiz) =>
  quiz.answers.length === quiz.queue.length || kind.isDecided(quiz);

export const calculateElapsedMs = ({ answers, draft }) =>
  sumValues(answers.map(({ durationMs }) => durationMs)) + (draft.elapsedMs ?? 0);

export const RUN_LENGTH = 5;

/** Counts the right answers since the last wrong one. */
export const countRun = ({ answers }) =>
  answers.length - 1 - answers.findLastIndex(({ isCorrect }) => !isCorrect);

export const isRunMilestone = (runCount) => runCount > 0 && runCount % RUN_LENGTH === 0;
