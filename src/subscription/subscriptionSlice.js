import { defineSlice } from '../storage/defineSlice';
import { deriveSubscriptionStatus, hasBenefits } from './subscriptionStatus';

const getEndMs = ({ expiresAt, isRevoked }) =>
  expiresAt && !isRevoked ? Date.parse(expiresAt) : 0;

/**
 * The server's last record. `isHeartResetPending` is set from a period with benefits until its end.
 * `pendingBuyerId` is the user id on a purchase that this learner began and the server has not confirmed.
 */
export const subscriptionSlice = defineSlice({
  name: 'subscription',
  scope: 'learner',
  initialState: {
    expiresAt: null,
    isRevoked: false,
    isHeartResetPending: false,
    pendingBuyerId: null,
  },
  mergeGuest: (account, guest) => ({
    ...(getEndMs(guest) > getEndMs(account) ? guest : account),
    pendingBuyerId: guest.pendingBuyerId ?? account.pendingBuyerId,
  }),
  reducers: {
    setSubscription: (state, { payload: { status, expiresAt, isRevoked } }) => {
      Object.assign(state, { expiresAt, isRevoked });
      if (hasBenefits(status)) state.isHeartResetPending = true;
    },
    setPendingBuyerId: (state, { payload: buyerId }) => {
      state.pendingBuyerId = buyerId;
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

export const { setSubscription, setPendingBuyerId, endBenefits } = subscriptionSlice.actions;
