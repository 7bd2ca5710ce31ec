import { sampleArray } from '../../utils/arrays';
import { attachChunkId } from '../exercises/attachChunkId';
import { buildUnitChunkId } from './courseChunks';
import { buildUnitTestId, UNIT_TEST_SIZE } from './courseRules';

export const buildLessonPlan = (unit, { id, newWords, dialogue, exercises }) => ({
  kind: 'lesson',
  sourceId: id,
  newWords,
  dialogue,
  exercises: attachChunkId(exercises, buildUnitChunkId(unit.id)),
});

export const buildUnitTestPlan = (unit) => ({
  kind: 'unitTest',
  sourceId: buildUnitTestId(unit.id),
  exercises: attachChunkId(
    sampleArray(unit.testExercises, UNIT_TEST_SIZE),
    buildUnitChunkId(unit.id),
  ),
});
