import { buildAttempt } from '../dev/fakes/storedState';
import { buildLessonPlan } from '../src/course/coursePlans';
import { EMPTY_PAIRING } from '../src/exercises/types/match';
import { getExercise } from '../src/player/quiz';
import { finishQuiz, startQuiz, submitAnswer } from '../src/player/quizThunks';
import { selectQuiz } from '../src/player/quizzesSlice';
import { selectStreak, selectTotalXp } from '../src/progress/progressSelectors';
import { enqueueAttempt } from '../src/progress/progressSlice';

/** Answers the next question of a quiz, rightly unless a `response` is given. */
export const answerQuestion = ({ store }, quizId, response) => {
  const quiz = selectQuiz(store.getState(), quizId);
  const position = quiz.answers.length;
  const { inputMode, answer } = getExercise(quiz, position);
  const rightResponse = inputMode === 'pairs' ? EMPTY_PAIRING : answer[0];
  return store.dispatch(
    submitAnswer({
      quizId,
      position,
      inputMode,
      response: response ?? rightResponse,
      durationMs: 1_000,
    }),
  );
};

/** Plays, or resumes, the first lesson of unit 1 without a mistake. */
export const playLesson = async (runtime) => {
  const { store, content, persistence } = runtime;
  const [unit] = await content.readChunk('unit-1');
  const { id, queue, answers } = store.dispatch(startQuiz(buildLessonPlan(unit, unit.lessons[0])));
  for (let position = answers.length; position < queue.length; position += 1) {
    answerQuestion(runtime, id);
    await persistence.flushChanges();
  }
  return store.dispatch(finishQuiz(id));
};

export const getTotalXp = ({ store }) => selectTotalXp(store.getState());

export const getStreakDays = ({ store }) => selectStreak(store.getState()).streakDays;

export const buildAttempts = (count, fields) =>
  Array.from({ length: count }, () => buildAttempt(fields));

export const queueAttempts = ({ store }, attempts) =>
  attempts.forEach((attempt) => store.dispatch(enqueueAttempt(attempt)));
