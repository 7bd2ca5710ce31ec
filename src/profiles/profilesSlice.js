import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../environment/environmentSlice';
import { GUEST_OWNER_ID, selectProfileId, selectUser } from '../owner/ownerSlice';
import { selectStreak } from '../progress/progressSelectors';
import { defineSlice } from '../storage/defineSlice';

export const MAX_PROFILE_COUNT = 5;

/**
 * The learners of this phone. While another profile is open, `owner` keeps a profile's owner slice
 * and `streak` its {streakDays, lastSafeDate}. The first profile has no name or picture until they are chosen.
 */
export const profilesSlice = defineSlice({
  name: 'profiles',
  scope: 'device',
  initialState: { list: [{ id: GUEST_OWNER_ID, name: '', castName: null }] },
  reducers: {
    appendProfile: (state, { payload: profile }) => void state.list.push(profile),
    updateProfile: (state, { payload: { id, ...fields } }) =>
      void Object.assign(
        state.list.find((profile) => profile.id === id),
        fields,
      ),
    deleteProfile: (state, { payload: id }) => {
      state.list = state.list.filter((profile) => profile.id !== id);
    },
  },
});

const calculateStreakDaysOn = ({ streakDays, lastSafeDate }, today) =>
  today <= lastSafeDate ? streakDays : 0;

export const selectProfiles = (state) => state.profiles.list;

export const selectCurrentProfile = (state) =>
  selectProfiles(state).find(({ id }) => id === selectProfileId(state));

export const selectOtherProfiles = createSelector(
  [selectProfiles, selectProfileId],
  (profiles, currentId) => profiles.filter(({ id }) => id !== currentId),
);

/** Returns '' for a guest who has given no name. */
export const selectLearnerName = (state) =>
  selectCurrentProfile(state).name || (selectUser(state)?.displayName ?? '');

/** Returns the {id, name, castName, streakDays, isCurrent} of every profile. */
export const selectProfileSummaries = createSelector(
  [selectProfiles, selectProfileId, selectLearnerName, selectStreak, selectToday],
  (profiles, currentId, currentName, currentStreak, today) =>
    profiles.map(({ id, name, castName, owner, streak }) =>
      id === currentId
        ? { id, castName, name: currentName, streakDays: currentStreak.streakDays, isCurrent: true }
        : {
            id,
            castName,
            name: name || (owner.user?.displayName ?? ''),
            streakDays: calculateStreakDaysOn(streak, today),
            isCurrent: false,
          },
    ),
);

export const { appendProfile, updateProfile, deleteProfile } = profilesSlice.actions;
