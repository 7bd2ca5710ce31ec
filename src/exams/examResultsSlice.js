import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { pickGreater } from '../sync/syncedRecord';

const MAX_EXAM_RESULT_COUNT = 10;

const listNewestFirst = (resultsById) =>
  Object.values(resultsById)
    .filter(({ isDeleted }) => !isDeleted)
    .sort((first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt));

/** Results by id. A result holds its exercises, so the older ones shrink to tombstones. */
export const examResultsSlice = defineSyncedSlice({
  name: 'examResults',
  recordsPerSegment: 5,
  merge: (first, second) => pickGreater(first, second, ({ isDeleted }) => [isDeleted ? 1 : 0]),
  reducers: {
    recordExamResult: (state, { payload: result }) => {
      for (const { id } of listNewestFirst(state).slice(MAX_EXAM_RESULT_COUNT - 1))
        state[id] = { isDeleted: true, isDirty: true };
      state[result.id] = { ...result, isDirty: true };
    },
  },
});

export const selectExamResults = createSelector([(state) => state.examResults], listNewestFirst);

export const { recordExamResult } = examResultsSlice.actions;
