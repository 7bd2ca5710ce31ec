import { defineSlice } from '../storage/defineSlice';
import { deriveSubscriptionStatus, hasBenefits } from './subscriptionStatus';

/** The server's last record. `isHeartResetPending` is set from a period with benefits until its end. */
export const subscriptionSlice = defineSlice({
  name: 'subscription',
  scope: 'learner',
  initialState: { expiresAt: null, isRevoked: false, isHeartResetPending: false },
  mergeGuest: (account, guest) => (guest.expiresAt ? guest : account),
  reducers: {
    setSubscription: (state, { payload: { status, expiresAt, isRevoked } }) => {
      Object.assign(state, { expiresAt, isRevoked });
      if (hasBenefits(status)) state.isHeartResetPending = true;
    },
    // Its payload is the time, at which the hearts are reset.
    endBenefits: (state) => {
      state.isHeartResetPending = false;
    },
  },
});

export const selectSubscriptionStatus = (state) =>
  deriveSubscriptionStatus(state.subscription, state.environment.nowMs);

export const selectIsSubscriber = (state) => hasBenefits(selectSubscriptionStatus(state));

export const { setSubscription, endBenefits } = subscriptionSlice.actions;
