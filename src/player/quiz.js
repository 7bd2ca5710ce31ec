import { shuffleArray, sumValues } from '../../utils/arrays';

/**
 * What each kind of quiz changes. `attemptType` is set where finishing earns XP. `mistakeMode`
 * is `record` where a wrong answer creates a Mistake and `schedule` where a right one counts too.
 */
export const QUIZ_RULES = {
  lesson: { attemptType: 'lesson', costsHearts: true, mistakeMode: 'record' },
  unitTest: { attemptType: 'unit_test', costsHearts: true, mistakeMode: 'record' },
  mistakesDrill: { attemptType: 'mistakes_drill', mistakeMode: 'schedule' },
  mistakesPractice: {},
  grammar: { mistakeMode: 'record' },
  exam: { mistakeMode: 'record', isFeedbackDeferred: true },
  listening: {},
  words: {},
};

const shuffleOptions = (exercise) => {
  const order = shuffleArray([...exercise.options.keys()]);
  const reorder = (values) => order.map((index) => values[index]);
  const shuffled = { ...exercise, options: reorder(exercise.options) };
  if (exercise.emojis) shuffled.emojis = reorder(exercise.emojis);
  if (exercise.type !== 'match') return shuffled;
  return {
    ...shuffled,
    answer: reorder(exercise.answer),
    counterparts: shuffleArray(exercise.answer),
  };
};

/**
 * A quiz holds its own copy of the exercises, so a content update cannot change it. `id`
 * becomes the attempt's id. Each exercise carries the `chunkId` that a Mistake refers to.
 */
export const buildQuiz = (
  id,
  { kind, sourceId, exercises, newWords = [], dialogue = [], timeLimitMs },
) => ({
  id,
  kind,
  sourceId,
  newWords,
  dialogue,
  timeLimitMs,
  exercises: exercises.map(shuffleOptions),
  isIntroductionVisible: newWords.length > 0 || dialogue.length > 0,
  exerciseIndex: 0,
  answers: [],
});

export const calculateElapsedMs = ({ answers }) =>
  sumValues(answers.map(({ durationMs }) => durationMs));

export const calculateScore = ({ answers, exercises }) => ({
  correct: answers.filter(({ isCorrect }) => isCorrect).length,
  total: exercises.length,
});
