import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { pickGreater } from '../sync/syncedRecord';

/** Earned badges by id. `isNew` is set until the badge's celebration has been shown. */
export const badgesSlice = defineSyncedSlice({
  name: 'badges',
  merge: (first, second) => pickGreater(first, second, ({ earnedAt }) => [-Date.parse(earnedAt)]),
  localFields: ['isNew'],
  reducers: {
    awardBadges: (state, { payload: { badgeIds, earnedAt } }) => {
      for (const badgeId of badgeIds)
        state[badgeId] ??= { badgeId, earnedAt, isNew: true, isDirty: true };
    },
    markBadgesCelebrated: (state) => Object.values(state).forEach((badge) => delete badge.isNew),
  },
});

export const selectEarnedBadges = (state) => state.badges;

export const { awardBadges, markBadgesCelebrated } = badgesSlice.actions;
