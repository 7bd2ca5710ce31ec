import { attachChunkId } from '../player/quiz';
import { removeMistakes, selectDueMistakes } from './mistakesSlice';

// A question about a lesson's dialogue cannot be answered without it.
const listLessonExercises = ({ exercises, dialogue }) =>
  exercises.map((exercise) => ({ ...exercise, dialogue }));

const listItemExercises = ({ lessons = [], testExercises = [], exercises = [] }) => [
  ...lessons.flatMap(listLessonExercises),
  ...testExercises,
  ...exercises,
];

/** Resolves to the exercises of `mistakes`, and removes each mistake whose exercise is no longer published. */
export const loadMistakeExercises = async ({ store, content }, mistakes) => {
  const exercisesById = new Map();
  for (const chunkId of new Set(mistakes.map((mistake) => mistake.chunkId))) {
    const items = await content.readChunk(chunkId);
    for (const exercise of attachChunkId(items.flatMap(listItemExercises), chunkId))
      exercisesById.set(exercise.id, exercise);
  }
  const exerciseIds = mistakes.map(({ exerciseId }) => exerciseId);
  store.dispatch(removeMistakes(exerciseIds.filter((id) => !exercisesById.has(id))));
  return exerciseIds.filter((id) => exercisesById.has(id)).map((id) => exercisesById.get(id));
};

/** Keeps the due count on Home right after a content update. */
export const removeUnpublishedMistakes = ({ store, content }) =>
  loadMistakeExercises(
    { store, content },
    selectDueMistakes(store.getState()).filter(({ chunkId }) => content.isCached(chunkId)),
  );
