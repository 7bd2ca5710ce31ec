import { defineSlice } from '../storage/defineSlice';

/** It is not synced, because each phone needs its own permission. */
export const reminderOfferSlice = defineSlice({
  name: 'reminderOffer',
  scope: 'learner',
  initialState: { isOffered: false },
  mergeGuest: (account, guest) => ({ isOffered: account.isOffered || guest.isOffered }),
  reducers: { markReminderOffered: () => ({ isOffered: true }) },
});

export const selectIsReminderOfferDue = (state) =>
  !state.reminderOffer.isOffered && !state.settings.reminderTime;

export const { markReminderOffered } = reminderOfferSlice.actions;
