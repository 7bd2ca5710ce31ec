import { buildUnitChunkId } from '../course/courseChunks';
import { buildUnitTestPlan } from '../course/coursePlans';
import { getSectionNumber, UNITS_PER_SECTION } from '../course/courseRules';
import { selectCurrentUnitId } from '../course/courseSelectors';
import { listNextIndexes, placementKind } from './placementKind';
import { LAST_TESTED_SECTION, MAX_QUESTION_COUNT } from './placementSearch';

/** Returns the units whose section tests the learner has not yet passed or jumped over. */
export const listUntestedUnitIds = (currentUnitId) =>
  Array.from({ length: LAST_TESTED_SECTION }, (_, index) => (index + 1) * UNITS_PER_SECTION).filter(
    (unitId) => unitId >= currentUnitId,
  );

/** Resolves to a plan that holds one draw of each of those tests. */
export const loadPlacementPlan =
  () =>
  async (dispatch, getState, { content }) => {
    const unitIds = listUntestedUnitIds(selectCurrentUnitId(getState()));
    const units = (await Promise.all(unitIds.map(buildUnitChunkId).map(content.readChunk))).flat();
    const exercises = units.flatMap((unit) =>
      buildUnitTestPlan(unit).exercises.map((exercise) => ({
        ...exercise,
        sectionNumber: getSectionNumber(unit.id),
      })),
    );
    const context = { firstSection: getSectionNumber(unitIds[0]) };
    const queue = listNextIndexes({ exercises, context, queue: [], answers: [] });
    if (queue.length === 0) throw new Error(`the tests of unitIds=${unitIds} are not published`);
    return {
      kind: placementKind.name,
      sourceId: placementKind.name,
      exercises,
      context,
      queue,
      expectedQuestionCount: MAX_QUESTION_COUNT,
    };
  };
