import { defineSlice, replaceSlices } from '../storage/defineSlice';

/** The owner id of the first profile's guest. */
export const GUEST_OWNER_ID = 'guest';

/**
 * Whose learner slices are loaded. `user` is null for a guest, whose owner id is `profileId`.
 * `isAccountDeleted` makes the account
 * feature wipe the owner, after which `hasDeletionNotice` tells the learner why.
 */
export const ownerSlice = defineSlice({
  name: 'owner',
  scope: 'device',
  initialState: {
    profileId: GUEST_OWNER_ID,
    user: null,
    isSessionExpired: false,
    isAccountDeleted: false,
    hasDeletionNotice: false,
    sessionRenewedMs: 0,
    switchCount: 0,
  },
  reducers: { updateOwner: (state, { payload }) => void Object.assign(state, payload) },
});

export const selectUser = (state) => state.owner.user;

// Storage also calls these with the slices that it found, and a new phone has none.
export const selectProfileId = (state) => state.owner?.profileId ?? GUEST_OWNER_ID;

export const selectOwnerId = (state) => state.owner?.user?.id ?? selectProfileId(state);

export const selectIsSessionExpired = (state) => state.owner.isSessionExpired;

export const selectOwnerSwitchCount = (state) => state.owner.switchCount;

/** `owner` has the new owner's fields of this slice, and `learnerState` every learner slice. */
export const switchOwner =
  (owner, learnerState) =>
  (dispatch, getState, { queryClient }) => {
    const { profileId, switchCount } = getState().owner;
    const nextOwner = {
      ...ownerSlice.getInitialState(),
      profileId,
      ...owner,
      switchCount: switchCount + 1,
    };
    dispatch(replaceSlices({ ...learnerState, owner: nextOwner }));
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'content' });
  };

export const { updateOwner } = ownerSlice.actions;
