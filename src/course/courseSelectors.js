import { createSelector } from '@reduxjs/toolkit';

import { selectUnfinishedQuizzes } from '../player/quizzesSlice';
import { selectResults } from '../progress/progressSelectors';
import { findCurrentUnitId, findNextLesson, getSectionNumber, UNIT_COUNT } from './courseRules';

export const selectCurrentUnitId = createSelector([selectResults], findCurrentUnitId);

export const selectCurrentSectionNumber = (state) =>
  getSectionNumber(Math.min(UNIT_COUNT, selectCurrentUnitId(state)));

/** Returns the lesson of `unit` that waits for a heart and was never completed, or else its next one. */
export const selectLessonToContinue = (state, unit) => {
  const results = selectResults(state);
  const pausedIds = selectUnfinishedQuizzes(state).map(({ sourceId }) => sourceId);
  const pausedLesson = unit.lessons.find(({ id }) => pausedIds.includes(id) && !results[id]);
  return pausedLesson ?? findNextLesson(results, unit);
};
