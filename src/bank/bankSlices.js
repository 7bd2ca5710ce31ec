import { createSelector } from '@reduxjs/toolkit';

import { defineResultsSlice } from '../exams/defineResultsSlice';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged } from '../sync/syncedRecord';

/** The latest answer to each question, as {topicId, isCorrect, updatedAt}, by exercise id. */
export const bankAnswersSlice = defineSyncedSlice({
  name: 'bankAnswers',
  recordsPerSegment: 60,
  reducers: {
    recordBankAnswer: (state, { payload: { exerciseId, topicId, isCorrect, nowMs } }) => {
      state[exerciseId] = markChanged({ topicId, isCorrect }, state[exerciseId], nowMs);
    },
  },
});

export const { recordBankAnswer } = bankAnswersSlice.actions;

export const {
  slice: jobMockResultsSlice,
  recordResult: recordJobMockResult,
  selectResults: selectJobMockResults,
} = defineResultsSlice('jobMockResults');

/** The tombstones of older results count too. */
export const selectJobMockCount = (state) => Object.keys(state.jobMockResults).length;

export const selectBankAnswers = (state) => state.bankAnswers;

/** Returns {seenCount, correctCount} by topic id. */
export const selectTopicProgress = createSelector([selectBankAnswers], (answers) => {
  const progressByTopic = {};
  for (const { topicId, isCorrect } of Object.values(answers)) {
    progressByTopic[topicId] ??= { seenCount: 0, correctCount: 0 };
    progressByTopic[topicId].seenCount += 1;
    if (isCorrect) progressByTopic[topicId].correctCount += 1;
  }
  return progressByTopic;
});
