import { buildLessonPlan } from '../src/exercises/coursePlans';
import { getInputMode } from '../src/exercises/checkAnswer';
import { selectTotalXp } from '../src/store/progressSelectors';
import { selectSession } from '../src/store/sessionsSlice';
import { finishSession, startSession, submitAnswer } from '../src/store/sessionThunks';

/** Plays, or resumes, the first lesson of unit 1 without a mistake. */
export const playLesson = async ({ store, content, persistence }) => {
  const kind = 'lesson';
  const [unit] = await content.readChunk('unit-1');
  store.dispatch(startSession(buildLessonPlan(unit, unit.lessons[0])));
  for (const [exerciseIndex, exercise] of selectSession(
    store.getState(),
    kind,
  ).exercises.entries()) {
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
  return store.dispatch(finishSession(kind));
};

export const getTotalXp = ({ store }) => selectTotalXp(store.getState());
