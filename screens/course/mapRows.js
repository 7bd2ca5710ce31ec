import {
  countCompletedLessons,
  findNextLesson,
  getSectionNumber,
  getUnitStatus,
  UNITS_PER_SECTION,
} from '../../src/course/courseRules';

/** Returns the map's rows: each unit, and a gate before every section but the first. */
export const buildMapRows = (units, results, currentUnitId) =>
  units.flatMap((unit) => {
    const sectionNumber = getSectionNumber(unit.id);
    const unitRow = {
      id: `unit-${unit.id}`,
      type: unit.id === currentUnitId ? 'currentUnit' : 'unit',
      sectionNumber,
      unit,
      status: getUnitStatus(results, unit.id),
      completedLessonCount: countCompletedLessons(results, unit),
      nextLessonOrder: findNextLesson(results, unit)?.order,
    };
    const hasGate = sectionNumber > 1 && unit.id % UNITS_PER_SECTION === 1;
    const gateRow = {
      id: `section-${sectionNumber}`,
      type: 'gate',
      sectionNumber,
      status: unitRow.status,
    };
    return hasGate ? [gateRow, unitRow] : [unitRow];
  });

/** Returns the row above the current unit, or above the last unit once the course is complete. */
export const findInitialRowIndex = (rows) => {
  const currentIndex = rows.findIndex(({ type }) => type === 'currentUnit');
  return Math.max(0, (currentIndex === -1 ? rows.length - 1 : currentIndex) - 1);
};
