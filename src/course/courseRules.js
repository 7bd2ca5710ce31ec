import { isTestPassed } from '../progress/xp';

export const UNIT_COUNT = 64;
export const UNITS_PER_SECTION = 8;
export const UNIT_TEST_SIZE = 15;

const UNIT_IDS = Array.from({ length: UNIT_COUNT }, (_, index) => index + 1);

export const getSectionNumber = (unitId) => Math.ceil(unitId / UNITS_PER_SECTION);

export const buildUnitTestId = (unitId) => `unit-${unitId}-test`;

export const isUnitTestId = (lessonId) => /^unit-\d+-test$/.test(lessonId);

const isUnitPassed = (results, unitId) => {
  const result = results[buildUnitTestId(unitId)];
  return Boolean(result) && isTestPassed(result);
};

/** The test that ends any section but the last may be taken at any time, and costs no hearts. */
export const hasSectionTest = (unitId) => unitId % UNITS_PER_SECTION === 0 && unitId < UNIT_COUNT;

const listPassedUnitIds = (results) => UNIT_IDS.filter((unitId) => isUnitPassed(results, unitId));

export const countPassedUnits = (results) => listPassedUnitIds(results).length;

/** Returns the id after the highest unit whose test is passed. That unit and all before it are open. */
export const findCurrentUnitId = (results) => (listPassedUnitIds(results).at(-1) ?? 0) + 1;

export const getUnitStatus = (results, unitId) => {
  if (isUnitPassed(results, unitId)) return 'completed';
  return unitId <= findCurrentUnitId(results) ? 'available' : 'locked';
};

/** Returns undefined when every lesson is completed and the unit test is next. */
export const findNextLesson = (results, unit) => unit.lessons.find(({ id }) => !results[id]);

export const countCompletedLessons = (results, unit) =>
  unit.lessons.filter(({ id }) => results[id]).length;
