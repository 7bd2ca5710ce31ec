import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged } from '../sync/syncedRecord';

const MAX_MISSED_WORD_COUNT = 200;

/** Words answered wrongly in word practice, by id. A right answer leaves a tombstone. */
export const missedWordsSlice = defineSyncedSlice({
  name: 'missedWords',
  recordsPerSegment: 40,
  reducers: {
    recordWordAnswer: {
      prepare: (answer) => ({ payload: { ...answer, nowMs: Date.now() } }),
      reducer: (state, { payload: { wordId, isCorrect, nowMs } }) => {
        if (!isCorrect || state[wordId]?.isDeleted === false)
          state[wordId] = markChanged({ isDeleted: isCorrect }, state[wordId], nowMs);
      },
    },
  },
});

/** Returns the most recently missed words, oldest first. */
export const selectMissedWordIds = createSelector([(state) => state.missedWords], (words) =>
  Object.keys(words)
    .filter((wordId) => !words[wordId].isDeleted)
    .sort(
      (first, second) => Date.parse(words[first].updatedAt) - Date.parse(words[second].updatedAt),
    )
    .slice(-MAX_MISSED_WORD_COUNT),
);

export const { recordWordAnswer } = missedWordsSlice.actions;
