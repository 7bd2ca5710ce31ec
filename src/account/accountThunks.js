import {
  deleteRemoteAccount,
  requestSignInCode,
  revokeSession,
  updateDisplayName,
  verifySignInCode,
} from '../../api/account';
import { hasServerIdentity } from '../owner/ownerClient';
import {
  GUEST_OWNER_ID,
  selectOwnerId,
  selectUser,
  switchOwner,
  updateOwner,
} from '../owner/ownerSlice';
import { closeOpenAttempts } from '../progress/attemptQueue';
import { updateDevice } from '../settings/deviceSlice';
import { filterSlices, mapSlices } from '../storage/defineSlice';

/** The next owner keeps only the interface language and theme, so that the screen stays readable. */
const buildFreshState = (slices, { settings: { uiLanguage, theme } }) => {
  const state = mapSlices(filterSlices(slices, 'learner'), (slice) => slice.getInitialState());
  return { ...state, settings: { ...state.settings, uiLanguage, theme } };
};

const mergeGuestState = (slices, account, guest) =>
  mapSlices(filterSlices(slices, 'learner'), ({ name, mergeGuest }) =>
    mergeGuest(account[name], guest[name]),
  );

const changeOwner =
  (user, learnerState) =>
  (dispatch, getState, { queryClient }) => {
    dispatch(switchOwner(user, learnerState));
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'content' });
  };

const activateAccount =
  (user) =>
  async (dispatch, getState, { persistence, slices }) => {
    if (selectOwnerId(getState()) === user.id) {
      dispatch(updateOwner({ user, isSessionExpired: false }));
      return;
    }
    const storedState = await persistence.readOwnerSlices(user.id);
    await persistence.runTransaction((transaction) => {
      const state = getState();
      const accountState = { ...buildFreshState(slices, state), ...storedState };
      if (selectUser(state)) {
        dispatch(changeOwner(user, accountState));
        return;
      }
      // The server may already hold these attempts, so they must be answered before the guest's.
      accountState.progress = closeOpenAttempts(transaction, accountState.progress);
      transaction.removeOwner(GUEST_OWNER_ID);
      dispatch(changeOwner(user, mergeGuestState(slices, accountState, state)));
    });
  };

export const sendSignInCode =
  (email) =>
  (dispatch, getState, { publicClient }) =>
    requestSignInCode(publicClient, email);

/** Resolves to the signed-in user after the first sync has succeeded or failed. */
export const signIn =
  ({ email, code }) =>
  async (dispatch, getState, { publicClient, tokenStore, subscriptionTask, syncTask }) => {
    const previousOwnerId = selectOwnerId(getState());
    const guestToken = await tokenStore.readToken(GUEST_OWNER_ID);
    const { token, user } = await verifySignInCode(publicClient, { email, code, guestToken });
    await tokenStore.writeToken(user.id, token);
    await dispatch(activateAccount(user));
    if (previousOwnerId !== user.id) await tokenStore.deleteToken(previousOwnerId);
    subscriptionTask.run();
    await syncTask.run();
    return user;
  };

/** Whatever the final sync could not send stays on the phone under its owner. */
export const signOut =
  () =>
  async (dispatch, getState, { persistence, slices, publicClient, tokenStore, syncTask }) => {
    await syncTask.run();
    const ownerId = selectOwnerId(getState());
    const token = await tokenStore.readToken(ownerId);
    dispatch(changeOwner(null, buildFreshState(slices, getState())));
    await persistence.flushChanges();
    await tokenStore.deleteToken(ownerId);
    // Offline, the session cannot be revoked; with its token deleted, it expires unused.
    await revokeSession(publicClient, token).catch(() => {});
  };

export const deleteAccount =
  () =>
  async (
    dispatch,
    getState,
    { store, persistence, slices, tokenStore, notifier, createOwnerClient },
  ) => {
    if (selectUser(getState()) || (await hasServerIdentity({ store, tokenStore })))
      await deleteRemoteAccount(createOwnerClient());
    const state = getState();
    const ownerId = selectOwnerId(state);
    await persistence.runTransaction((transaction) => {
      state.progress.segmentNames.forEach(transaction.removeDocument);
      transaction.removeOwner(ownerId);
      dispatch(updateDevice({ isOnboarded: false }));
      dispatch(changeOwner(null, buildFreshState(slices, state)));
    });
    await tokenStore.deleteToken(ownerId);
    await notifier.cancel();
  };

export const saveDisplayName =
  (displayName) =>
  async (dispatch, getState, { createOwnerClient, queryClient }) => {
    dispatch(updateOwner({ user: await updateDisplayName(createOwnerClient(), displayName) }));
    queryClient.invalidateQueries({ queryKey: ['league'] });
  };
