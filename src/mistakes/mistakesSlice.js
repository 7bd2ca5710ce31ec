import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../environment/environmentSlice';
import { defineSlice } from '../storage/defineSlice';
import {
  listDirtyRecords,
  markChanged,
  mergeRecordMaps,
  receiveRecords,
  resolveRecordMap,
} from '../sync/syncedRecord';
import {
  applyCorrectAnswer,
  applyWrongAnswer,
  filterDueMistakes,
  listOpenMistakes,
} from './mistakeRules';

/** Mistakes by exercise id. */
export const mistakesSlice = defineSlice({
  name: 'mistakes',
  scope: 'learner',
  initialState: {},
  recordsPerSegment: 40,
  mergeGuest: mergeRecordMaps,
  sync: { selectFields: (state) => ({ mistakes: listDirtyRecords(state.mistakes) }) },
  reducers: {
    recordWrongAnswer: (state, { payload }) => {
      const mistake = state[payload.exerciseId];
      state[payload.exerciseId] = markChanged(
        applyWrongAnswer(mistake, payload),
        mistake,
        payload.nowMs,
      );
    },
    recordCorrectAnswer: (state, { payload: { exerciseId, nowMs } }) => {
      const mistake = state[exerciseId];
      if (mistake)
        state[exerciseId] = markChanged(applyCorrectAnswer(mistake, nowMs), mistake, nowMs);
    },
    removeMistakes: (state, { payload: exerciseIds }) =>
      exerciseIds.forEach((id) => delete state[id]),
  },
  extraReducers: (builder) =>
    builder.addCase(receiveRecords, (state, { payload: { sent, response } }) =>
      resolveRecordMap(state, sent.mistakes, response.mistakes, ({ exerciseId }) => exerciseId),
    ),
});

export const selectOpenMistakes = createSelector([(state) => state.mistakes], (mistakes) =>
  listOpenMistakes(Object.values(mistakes)),
);

export const selectDueMistakes = createSelector(
  [selectOpenMistakes, selectToday],
  filterDueMistakes,
);

export const { recordWrongAnswer, recordCorrectAnswer, removeMistakes } = mistakesSlice.actions;
