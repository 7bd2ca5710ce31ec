import { buildUnitChunkId } from './courseChunks';
import { buildLessonPlan, buildUnitTestPlan } from './coursePlans';

/** Resolves to the plan of one lesson, or of the unit's test where `lessonId` is undefined. */
export const loadCoursePlan =
  ({ unitId, lessonId }) =>
  async (dispatch, getState, { content }) => {
    const [unit] = await content.readChunk(buildUnitChunkId(unitId));
    const lesson = unit.lessons.find(({ id }) => id === lessonId);
    return lessonId ? buildLessonPlan(unit, lesson) : buildUnitTestPlan(unit);
  };
