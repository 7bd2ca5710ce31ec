import { advanceClock } from '../environment/environmentSlice';
import { selectOwnerId, selectProfileId, switchOwner } from '../owner/ownerSlice';
import { selectStreak, selectStudyDate } from '../progress/progressSelectors';
import { getLastSafeDate } from '../progress/streak';
import { updateDevice } from '../settings/deviceSlice';
import { filterSlices, mapSlices } from '../storage/defineSlice';
import {
  appendProfile,
  deleteProfile,
  MAX_PROFILE_COUNT,
  selectOtherProfiles,
  selectProfiles,
  updateProfile,
} from './profilesSlice';

/** A new learner keeps only the interface language and theme, so that the screen stays readable. */
export const buildFreshState = (slices, { settings: { uiLanguage, theme } }) => {
  const state = mapSlices(filterSlices(slices, 'learner'), (slice) => slice.getInitialState());
  return { ...state, settings: { ...state.settings, uiLanguage, theme } };
};

const suspendCurrentProfile = () => (dispatch, getState) => {
  const state = getState();
  const streak = selectStreak(state);
  dispatch(
    updateProfile({
      id: selectProfileId(state),
      owner: state.owner,
      streak: {
        streakDays: streak.streakDays,
        lastSafeDate: getLastSafeDate(streak, selectStudyDate(state)),
      },
    }),
  );
};

const readProfileState =
  ({ id, owner }) =>
  async (dispatch, getState, { persistence, slices }) => ({
    ...buildFreshState(slices, getState()),
    ...(await persistence.readOwnerSlices(owner.user?.id ?? id)),
  });

const openProfile =
  (owner, learnerState) =>
  (dispatch, getState, { syncTask, contentTask, subscriptionTask }) => {
    dispatch(switchOwner(owner, learnerState));
    dispatch(updateProfile({ id: owner.profileId, owner: undefined }));
    // Hearts have refilled, and a subscription may have ended, while the profile was closed.
    dispatch(advanceClock(Date.now()));
    [syncTask, contentTask, subscriptionTask].forEach((task) => task.run());
  };

export const switchProfile =
  (profileId) =>
  async (dispatch, getState, { persistence }) => {
    const profile = selectOtherProfiles(getState()).find(({ id }) => id === profileId);
    if (!profile) return;
    const { switchCount } = getState().owner;
    const learnerState = await dispatch(readProfileState(profile));
    if (getState().owner.switchCount !== switchCount) return;
    await persistence.runTransaction(() => {
      dispatch(suspendCurrentProfile());
      dispatch(openProfile(profile.owner, learnerState));
    });
  };

/** Adds a guest and opens that profile. */
export const addProfile =
  ({ name, castName }) =>
  (dispatch, getState, { persistence, slices, crypto }) =>
    persistence.runTransaction(() => {
      if (selectProfiles(getState()).length >= MAX_PROFILE_COUNT)
        throw new Error(`the phone already has profileCount=${MAX_PROFILE_COUNT}`);
      const id = `guest-${crypto.createUuid()}`;
      dispatch(suspendCurrentProfile());
      dispatch(appendProfile({ id, name, castName }));
      dispatch(openProfile({ profileId: id }, buildFreshState(slices, getState())));
    });

/** Removes everything of the current learner from the phone, and opens another profile or onboarding. */
export const eraseProfile =
  ({ hasDeletionNotice = false } = {}) =>
  async (dispatch, getState, { persistence, slices, tokenStore, notifier }) => {
    const ownerId = selectOwnerId(getState());
    const [nextProfile] = selectOtherProfiles(getState());
    const nextState = nextProfile && (await dispatch(readProfileState(nextProfile)));
    if (selectOwnerId(getState()) !== ownerId) return;
    const id = selectProfileId(getState());
    await persistence.runTransaction((transaction) => {
      const state = getState();
      state.progress.segmentNames.forEach(transaction.removeDocument);
      transaction.removeOwner(ownerId);
      if (nextProfile) {
        dispatch(openProfile({ ...nextProfile.owner, hasDeletionNotice }, nextState));
        dispatch(deleteProfile(id));
      } else {
        dispatch(updateDevice({ isOnboarded: false }));
        dispatch(updateProfile({ id, name: '', castName: null }));
        dispatch(switchOwner({ hasDeletionNotice }, buildFreshState(slices, state)));
      }
    });
    await tokenStore.deleteToken(ownerId);
    await Promise.all([notifier.cancel(id), notifier.cancelStreakReminder(id)]);
  };
