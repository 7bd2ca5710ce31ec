import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { pickGreater } from '../sync/syncedRecord';

const MAX_RESULT_COUNT = 10;

const listNewestFirst = (resultsById) =>
  Object.values(resultsById)
    .filter(({ isDeleted }) => !isDeleted)
    .sort((first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt));

/** A slice of mock test results by id. A result holds its exercises, so the older ones shrink to tombstones. */
export const defineResultsSlice = (name) => {
  const slice = defineSyncedSlice({
    name,
    recordsPerSegment: 5,
    merge: (first, second) => pickGreater(first, second, ({ isDeleted }) => [isDeleted ? 1 : 0]),
    reducers: {
      recordResult: (state, { payload: result }) => {
        for (const { id } of listNewestFirst(state).slice(MAX_RESULT_COUNT - 1))
          state[id] = { isDeleted: true, isDirty: true };
        state[result.id] = { ...result, isDirty: true };
      },
    },
  });
  return {
    slice,
    recordResult: slice.actions.recordResult,
    selectResults: createSelector([(state) => state[name]], listNewestFirst),
  };
};
