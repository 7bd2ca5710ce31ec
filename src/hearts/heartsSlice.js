import { advanceClock } from '../environment/environmentSlice';
import { endBenefits } from '../subscription/subscriptionSlice';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged } from '../sync/syncedRecord';
import {
  addHearts,
  addRewardedHeart,
  FULL_HEARTS,
  MAX_HEART_COUNT,
  refillHearts,
  removeHeart,
} from './heartRules';

export const heartsSlice = defineSyncedSlice({
  name: 'hearts',
  initialState: FULL_HEARTS,
  isSingleRecord: true,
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
      .addCase(advanceClock, (state, { payload: nowMs }) => refillHearts(state, nowMs)),
});

export const selectHearts = (state) => state.hearts;

export const { loseHeart, grantRewardedHeart } = heartsSlice.actions;
