import { attachChunkId } from '../exercises/attachChunkId';
import { removeMistakes, selectOpenMistakes } from './mistakesSlice';

// A question about a lesson's dialogue cannot be answered without it.
const listLessonExercises = ({ exercises, dialogue }) =>
  exercises.map((exercise) => ({ ...exercise, dialogue }));

const listItemExercises = ({ lessons = [], testExercises = [], exercises = [] }) => [
  ...lessons.flatMap(listLessonExercises),
  ...testExercises,
  ...exercises,
];

/** Resolves to the exercises of `mistakes`, and removes each mistake whose exercise is no longer published. */
export const loadMistakeExercises =
  (mistakes) =>
  async (dispatch, getState, { content }) => {
    const exercisesById = new Map();
    for (const chunkId of new Set(mistakes.map((mistake) => mistake.chunkId))) {
      const items = await content.readChunk(chunkId);
      for (const exercise of attachChunkId(items.flatMap(listItemExercises), chunkId))
        exercisesById.set(exercise.id, exercise);
    }
    const exerciseIds = mistakes.map(({ exerciseId }) => exerciseId);
    dispatch(removeMistakes(exerciseIds.filter((id) => !exercisesById.has(id))));
    return exerciseIds.filter((id) => exercisesById.has(id)).map((id) => exercisesById.get(id));
  };

/** Keeps the due count on Home right after the chunk has changed. */
export const removeUnpublishedMistakes = (chunkId) => (dispatch, getState) =>
  dispatch(
    loadMistakeExercises(
      selectOpenMistakes(getState()).filter((mistake) => mistake.chunkId === chunkId),
    ),
  );
