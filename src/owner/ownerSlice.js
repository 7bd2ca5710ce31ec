import { defineSlice, replaceSlices } from '../storage/defineSlice';

export const GUEST_OWNER_ID = 'guest';

/**
 * Whose learner slices are loaded. `user` is null for a guest. `isAccountDeleted` makes the account
 * feature wipe the owner, after which `hasDeletionNotice` tells the learner why.
 */
export const ownerSlice = defineSlice({
  name: 'owner',
  scope: 'device',
  initialState: {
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

// Storage also calls this with the slices that it found, and a new phone has none.
export const selectOwnerId = (state) => state.owner?.user?.id ?? GUEST_OWNER_ID;

export const selectIsSessionExpired = (state) => state.owner.isSessionExpired;

export const selectOwnerSwitchCount = (state) => state.owner.switchCount;

/** Makes `user` the owner. `learnerState` holds every learner slice. */
export const switchOwner = (user, learnerState) => (dispatch, getState) => {
  const switchCount = getState().owner.switchCount + 1;
  dispatch(
    replaceSlices({
      ...learnerState,
      owner: { ...ownerSlice.getInitialState(), user, switchCount },
    }),
  );
};

export const { updateOwner } = ownerSlice.actions;
