import { createSlice } from '@reduxjs/toolkit';

import { advanceClock } from '../environment/environmentSlice';
import { markChanged, receiveRecords, resolveRecord } from '../sync/syncedRecord';
import {
  addHearts,
  addRewardedHeart,
  FULL_HEARTS,
  MAX_HEART_COUNT,
  refillHearts,
  removeHeart,
} from './heartRules';

const heartsSlice = createSlice({
  name: 'hearts',
  initialState: FULL_HEARTS,
  reducers: {
    loseHeart: (state, { payload: nowMs }) => markChanged(removeHeart(state, nowMs), state, nowMs),
    grantRewardedHeart: (state, { payload: nowMs }) =>
      markChanged(addRewardedHeart(state, nowMs), state, nowMs),
    resetHearts: (state, { payload: nowMs }) =>
      markChanged(addHearts(state, MAX_HEART_COUNT), state, nowMs),
  },
  extraReducers: (builder) =>
    builder
      .addCase(advanceClock, (state, { payload: nowMs }) => refillHearts(state, nowMs))
      .addCase(receiveRecords, (state, { payload: { sent, response, nowMs } }) =>
        refillHearts(resolveRecord(state, sent.hearts, response.hearts), nowMs),
      ),
});

export const selectHearts = (state) => state.hearts;

export const { loseHeart, grantRewardedHeart, resetHearts } = heartsSlice.actions;
export default heartsSlice.reducer;
