import { buildAttempt } from '../dev/fakes/storedState';
import { buildLessonPlan } from '../src/course/coursePlans';
import { getInputMode } from '../src/exercises/checkAnswer';
import { finishQuiz, startQuiz, submitAnswer } from '../src/player/quizThunks';
import { selectQuiz } from '../src/player/quizzesSlice';
import { selectStreak, selectTotalXp } from '../src/progress/progressSelectors';
import { enqueueAttempt } from '../src/progress/progressSlice';

/** Plays, or resumes, the first lesson of unit 1 without a mistake. */
export const playLesson = async ({ store, content, persistence }) => {
  const kind = 'lesson';
  const [unit] = await content.readChunk('unit-1');
  store.dispatch(startQuiz(buildLessonPlan(unit, unit.lessons[0])));
  for (const [exerciseIndex, exercise] of selectQuiz(store.getState(), kind).exercises.entries()) {
    store.dispatch(
      submitAnswer({
        kind,
        exerciseIndex,
        response: getInputMode(exercise) === 'pairs' ? 0 : exercise.answer[0],
        durationMs: 1_000,
      }),
    );
    await persistence.flushChanges();
  }
  return store.dispatch(finishQuiz(kind));
};

export const getTotalXp = ({ store }) => selectTotalXp(store.getState());

export const getStreakDays = ({ store }) => selectStreak(store.getState()).streakDays;

export const buildAttempts = (count, fields) =>
  Array.from({ length: count }, () => buildAttempt(fields));

export const queueAttempts = ({ store }, attempts) =>
  attempts.forEach((attempt) => store.dispatch(enqueueAttempt(attempt)));
