import { defineSlice } from '../storage/defineSlice';
import { listDirtyRecords, receiveRecords } from '../sync/syncedRecord';

/** Earned badges by id. `isNew` is set until the badge's celebration has been shown. */
export const badgesSlice = defineSlice({
  name: 'badges',
  scope: 'learner',
  initialState: {},
  mergeGuest: (account, guest) => ({ ...guest, ...account }),
  sync: { selectFields: (state) => ({ badges: listDirtyRecords(state.badges) }) },
  reducers: {
    awardBadges: (state, { payload: { badgeIds, earnedAt } }) => {
      for (const badgeId of badgeIds)
        state[badgeId] ??= { badgeId, earnedAt, isNew: true, isDirty: true };
    },
    markBadgesCelebrated: (state) => Object.values(state).forEach((badge) => delete badge.isNew),
  },
  extraReducers: (builder) =>
    builder.addCase(receiveRecords, (state, { payload: { response } }) => {
      for (const badge of response.badges)
        state[badge.badgeId] = { ...state[badge.badgeId], ...badge, isDirty: false };
    }),
});

export const selectEarnedBadges = (state) => state.badges;

export const { awardBadges, markBadgesCelebrated } = badgesSlice.actions;
