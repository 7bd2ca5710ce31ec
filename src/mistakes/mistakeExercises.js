import { attachChunkId } from '../exercises/attachChunkId';
import { MAX_DRILL_SIZE } from './mistakeRules';
import { removeMistakes, selectOpenMistakes } from './mistakesSlice';

// A question about a lesson's dialogue cannot be answered without it.
const listLessonExercises = ({ exercises, dialogue }) =>
  exercises.map((exercise) => ({ ...exercise, dialogue }));

const listItemExercises = (item, features) => {
  const { lessons = [], testExercises = [], exercises = [] } = item;
  return [
    ...lessons.flatMap(listLessonExercises),
    ...testExercises,
    ...exercises,
    ...features.flatMap((feature) => feature.listDerivedExercises?.(item) ?? []),
  ];
};

/**
 * Resolves to the exercises of those `mistakes` whose chunks are on the phone or reachable, and the
 * count of the others. It removes each mistake whose exercise is no longer published.
 */
const loadMistakeExercises =
  (mistakes) =>
  async (dispatch, getState, { content, features }) => {
    const { itemsByChunkId } = await content.readAvailableChunks([
      ...new Set(mistakes.map(({ chunkId }) => chunkId)),
    ]);
    const exercisesById = new Map();
    for (const [chunkId, items] of itemsByChunkId) {
      const exercises = items.flatMap((item) => listItemExercises(item, features));
      for (const exercise of attachChunkId(exercises, chunkId))
        exercisesById.set(exercise.id, exercise);
    }
    const exerciseIds = mistakes
      .filter(({ chunkId }) => itemsByChunkId.has(chunkId))
      .map(({ exerciseId }) => exerciseId);
    dispatch(removeMistakes(exerciseIds.filter((id) => !exercisesById.has(id))));
    return {
      exercises: exerciseIds.map((id) => exercisesById.get(id)).filter(Boolean),
      missingCount: mistakes.length - exerciseIds.length,
    };
  };

/** Resolves to {exercises, missingCount} for one drill of `mistakes`, taking first those on the phone. */
export const loadDrill =
  (mistakes) =>
  (dispatch, getState, { content }) => {
    const isCached = ({ chunkId }) => content.isCached(chunkId);
    const sortedMistakes = [
      ...mistakes.filter(isCached),
      ...mistakes.filter((mistake) => !isCached(mistake)),
    ];
    return dispatch(loadMistakeExercises(sortedMistakes.slice(0, MAX_DRILL_SIZE)));
  };

/** Keeps the due count on Home right after the chunk has changed. */
export const removeUnpublishedMistakes = (chunkId) => (dispatch, getState) =>
  dispatch(
    loadMistakeExercises(
      selectOpenMistakes(getState()).filter((mistake) => mistake.chunkId === chunkId),
    ),
  );
