import { sampleArray } from '../../utils/arrays';
import { attachChunkId } from '../exercises/attachChunkId';
import { buildUnitChunkId } from './courseChunks';
import { lessonKind, sectionTestKind, unitTestKind } from './courseKinds';
import { buildUnitTestId, hasSectionTest, UNIT_TEST_SIZE } from './courseRules';

export const buildLessonPlan = (unit, { id, order, kind, newWords, dialogue = [], exercises }) => ({
  kind: lessonKind.name,
  sourceId: id,
  context: { unitId: unit.id, lessonOrder: order, isReview: kind === 'review' },
  newWords,
  dialogue,
  exercises: attachChunkId(exercises, buildUnitChunkId(unit.id)),
});

export const buildUnitTestPlan = (unit) => ({
  kind: (hasSectionTest(unit.id) ? sectionTestKind : unitTestKind).name,
  sourceId: buildUnitTestId(unit.id),
  context: { unitId: unit.id },
  exercises: attachChunkId(
    sampleArray(unit.testExercises, UNIT_TEST_SIZE),
    buildUnitChunkId(unit.id),
  ),
});
