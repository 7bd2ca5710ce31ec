import { isTestPassed } from '../progress/xp';

export const UNIT_COUNT = 64;
export const UNITS_PER_SECTION = 8;
export const UNIT_TEST_SIZE = 15;

export const getSectionNumber = (unitId) => Math.ceil(unitId / UNITS_PER_SECTION);

export const buildUnitTestId = (unitId) => `unit-${unitId}-test`;

export const isUnitTestId = (lessonId) => /^unit-\d+-test$/.test(lessonId);

const isUnitPassed = (results, unitId) => {
  const result = results[buildUnitTestId(unitId)];
  return Boolean(result) && isTestPassed(result);
};

/** Returns the lowest unit id whose test is not passed; after the last unit, one more than its id. */
export const findCurrentUnitId = (results) => {
  let unitId = 1;
  while (isUnitPassed(results, unitId)) unitId += 1;
  return unitId;
};

export const getUnitStatus = (results, unitId) => {
  if (isUnitPassed(results, unitId)) return 'completed';
  return unitId === 1 || isUnitPassed(results, unitId - 1) ? 'available' : 'locked';
};

/** Returns undefined when every lesson is completed and the unit test is next. */
export const findNextLesson = (results, unit) => unit.lessons.find(({ id }) => !results[id]);

export const countCompletedLessons = (results, unit) =>
  unit.lessons.filter(({ id }) => results[id]).length;
