import {
  deleteRemoteAccount,
  requestSignInCode,
  revokeSession,
  updateDisplayName,
  verifySignInCode,
} from '../../api/account';
import ApiError from '../../api/ApiError';
import { ACCOUNT_DELETED_REASON, hasServerIdentity } from '../owner/ownerClient';
import {
  selectOwnerId,
  selectProfileId,
  selectUser,
  switchOwner,
  updateOwner,
} from '../owner/ownerSlice';
import { selectOtherProfiles } from '../profiles/profilesSlice';
import { buildFreshState, eraseProfile } from '../profiles/profileThunks';
import { closeOpenAttempts } from '../progress/attemptQueue';
import { filterSlices, mapSlices } from '../storage/defineSlice';
import { isValidEmail } from './inputRules';
import { cancelRemoval, scheduleRemoval } from './signedOutAccounts';

// A slow or hung sync continues in the background, and must not hold the learner on a busy button.
const MAX_SYNC_WAIT_MS = 4_000;

const waitForSync = (syncTask) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_SYNC_WAIT_MS);
    syncTask.run().then(() => resolve(clearTimeout(timer)));
  });

const mergeGuestState = (slices, account, guest) =>
  mapSlices(filterSlices(slices, 'learner'), ({ name, mergeGuest }) =>
    mergeGuest(account[name], guest[name]),
  );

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
      dispatch(cancelRemoval(user.id));
      if (selectUser(state)) {
        dispatch(scheduleRemoval());
        dispatch(switchOwner({ user }, accountState));
        return;
      }
      // The server may already hold these attempts, so they must be answered before the guest's.
      accountState.progress = closeOpenAttempts(transaction, accountState.progress);
      transaction.removeOwner(selectProfileId(state));
      dispatch(switchOwner({ user }, mergeGuestState(slices, accountState, state)));
    });
  };

export const sendSignInCode =
  (email) =>
  async (dispatch, getState, { publicClient }) => {
    if (!isValidEmail(email)) throw new ApiError('invalid_email', 'email is not an address');
    if (selectOtherProfiles(getState()).some(({ owner }) => owner.user?.email === email))
      throw new ApiError('account_in_other_profile', 'another profile is signed in with email');
    await requestSignInCode(publicClient, email);
  };

/** Resolves to the signed-in user after the first sync has ended or taken MAX_SYNC_WAIT_MS. */
export const signIn =
  ({ email, code }) =>
  async (dispatch, getState, { publicClient, tokenStore, subscriptionTask, syncTask }) => {
    const previousOwnerId = selectOwnerId(getState());
    const guestToken = await tokenStore.readToken(selectProfileId(getState()));
    const { token, user } = await verifySignInCode(publicClient, { email, code, guestToken });
    await tokenStore.writeToken(user.id, token);
    await dispatch(activateAccount(user));
    if (previousOwnerId !== user.id) await tokenStore.deleteToken(previousOwnerId);
    subscriptionTask.run();
    await waitForSync(syncTask);
    return user;
  };

/** Whatever the final sync could not send stays on the phone under its owner. */
export const signOut =
  () =>
  async (dispatch, getState, { persistence, slices, publicClient, tokenStore, syncTask }) => {
    await waitForSync(syncTask);
    const ownerId = selectOwnerId(getState());
    const token = await tokenStore.readToken(ownerId);
    await persistence.runTransaction(() => {
      dispatch(scheduleRemoval());
      dispatch(switchOwner({}, buildFreshState(slices, getState())));
    });
    await tokenStore.deleteToken(ownerId);
    // Offline, the session cannot be revoked; with its token deleted, it expires unused.
    revokeSession(publicClient, token).catch(() => {});
  };

/** Removes the current learner, whose data the server has deleted, from the phone. */
export const wipeOwner = () => (dispatch, getState) =>
  dispatch(eraseProfile({ hasDeletionNotice: Boolean(selectUser(getState())) }));

/**
 * Removes the current profile, offline too. A guest's data on the server is deleted if it can be
 * reached. An account stays there, with whatever has been synced.
 */
export const removeProfile =
  () =>
  async (dispatch, getState, { publicClient, tokenStore, syncTask }) => {
    const user = selectUser(getState());
    if (user) await waitForSync(syncTask);
    const token = await tokenStore.readToken(selectOwnerId(getState()));
    await dispatch(eraseProfile());
    if (!token) return;
    const client = { request: (options) => publicClient.request({ ...options, token }) };
    (user ? revokeSession(publicClient, token) : deleteRemoteAccount(client)).catch(() => {});
  };

export const deleteAccount =
  () =>
  async (dispatch, getState, { store, tokenStore, createOwnerClient }) => {
    try {
      if (selectUser(getState()) || (await hasServerIdentity({ store, tokenStore })))
        await deleteRemoteAccount(createOwnerClient());
    } catch (error) {
      // An earlier request deleted it, and the feature's listener has wiped the phone.
      if (error.reason === ACCOUNT_DELETED_REASON) return;
      throw error;
    }
    await dispatch(wipeOwner());
  };

export const saveDisplayName =
  (displayName) =>
  async (dispatch, getState, { createOwnerClient, queryClient }) => {
    dispatch(updateOwner({ user: await updateDisplayName(createOwnerClient(), displayName) }));
    queryClient.invalidateQueries({ queryKey: ['league'] });
  };
