import { createSelector } from '@reduxjs/toolkit';

import { defineSyncedSlice } from '../sync/defineSyncedSlice';

const MAX_MISSED_WORD_COUNT = 200;

/** The words that release 1.0.0's word practice recorded as missed, by id. Review makes cards of them. */
export const missedWordsSlice = defineSyncedSlice({
  name: 'missedWords',
  recordsPerSegment: 40,
  reducers: {},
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
