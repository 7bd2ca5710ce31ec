import { advanceClock } from '../environment/environmentSlice';
import { defineSlice } from '../storage/defineSlice';
import { endBenefits } from '../subscription/subscriptionSlice';
import {
  markChanged,
  pickDirtyRecord,
  pickLaterRecord,
  receiveRecords,
  resolveRecord,
} from '../sync/syncedRecord';
import {
  addHearts,
  addRewardedHeart,
  FULL_HEARTS,
  MAX_HEART_COUNT,
  refillHearts,
  removeHeart,
} from './heartRules';

export const heartsSlice = defineSlice({
  name: 'hearts',
  scope: 'learner',
  initialState: FULL_HEARTS,
  mergeGuest: pickLaterRecord,
  sync: { selectFields: (state) => ({ hearts: pickDirtyRecord(state.hearts) }) },
  reducers: {
    loseHeart: (state, { payload: nowMs }) => markChanged(removeHeart(state, nowMs), state, nowMs),
    grantRewardedHeart: (state, { payload: nowMs }) =>
      markChanged(addRewardedHeart(state, nowMs), state, nowMs),
  },
  extraReducers: (builder) =>
    builder
      .addCase(endBenefits, (state, { payload: nowMs }) =>
        markChanged(addHearts(state, MAX_HEART_COUNT), state, nowMs),
      )
      .addCase(advanceClock, (state, { payload: nowMs }) => refillHearts(state, nowMs))
      .addCase(receiveRecords, (state, { payload: { sent, response, nowMs } }) =>
        refillHearts(resolveRecord(state, sent.hearts, response.hearts), nowMs),
      ),
});

export const selectHearts = (state) => state.hearts;

export const { loseHeart, grantRewardedHeart } = heartsSlice.actions;
