import { createSlice } from '@reduxjs/toolkit';

import { resetHearts } from '../hearts/heartsSlice';
import { deriveSubscriptionStatus, hasBenefits } from './subscriptionStatus';

/** The server's last record. `isHeartResetPending` is set from a period with benefits until its end. */
const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: { expiresAt: null, isRevoked: false, isHeartResetPending: false },
  reducers: {
    setSubscription: (state, { payload: { status, expiresAt, isRevoked } }) => {
      Object.assign(state, { expiresAt, isRevoked });
      if (hasBenefits(status)) state.isHeartResetPending = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(resetHearts, (state) => {
      state.isHeartResetPending = false;
    }),
});

export const selectSubscriptionStatus = (state) =>
  deriveSubscriptionStatus(state.subscription, state.environment.nowMs);

export const selectIsSubscriber = (state) => hasBenefits(selectSubscriptionStatus(state));

export const resetHeartsAfterExpiry = () => (dispatch, getState) => {
  const state = getState();
  if (state.subscription.isHeartResetPending && !selectIsSubscriber(state))
    dispatch(resetHearts(state.environment.nowMs));
};

export const { setSubscription } = subscriptionSlice.actions;
export default subscriptionSlice.reducer;
