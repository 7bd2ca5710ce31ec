import {
  deleteRemoteAccount,
  revokeSession,
  updateDisplayName,
  verifySignInCode,
} from '../../api/account';
import { hasServerIdentity } from '../owner/ownerClient';
import { BATCH_SIZE, stageSegment } from '../progress/attemptQueue';
import reduceProgress from '../progress/progressSlice';
import { completeOwnerSlices, switchOwner } from '../runtime/createStore';
import { GUEST_OWNER_ID, selectOwnerId, updateDevice } from '../settings/deviceSlice';
import { mergeGuestState } from './mergeGuestState';

/** The next owner keeps only the interface language and theme, so that the screen stays readable. */
const buildFreshSlices = ({ settings: { uiLanguage, theme } }) => {
  const slices = completeOwnerSlices({});
  return { ...slices, settings: { ...slices.settings, uiLanguage, theme } };
};

const changeOwner = async ({ store, persistence, queryClient }, user, slices) => {
  store.dispatch(switchOwner({ user, slices }));
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'content' });
  await persistence.flushChanges();
};

const deleteOwnerData = (persistence, state) => {
  state.progress.segmentNames.forEach((name) => persistence.stageDocument(name, null));
  persistence.deleteOwnerSlices(selectOwnerId(state));
};

// The server may already hold these attempts, so they must be answered before the guest's segments.
const sealOpenAttempts = (persistence, slices) => {
  const { progress } = slices;
  if (progress.openAttempts.length === 0) return slices;
  return {
    ...slices,
    progress: reduceProgress(
      progress,
      stageSegment(persistence, progress.openAttempts.slice(0, BATCH_SIZE)),
    ),
  };
};

const activateAccount = async (runtime, user) => {
  const { store, persistence } = runtime;
  if (selectOwnerId(store.getState()) === user.id) {
    store.dispatch(updateDevice({ user, isSessionExpired: false }));
    return;
  }
  const storedSlices = await persistence.readOwnerSlices(user.id);
  const state = store.getState();
  const accountSlices = { ...buildFreshSlices(state), ...storedSlices };
  if (state.device.user) {
    await changeOwner(runtime, user, accountSlices);
    return;
  }
  persistence.deleteOwnerSlices(GUEST_OWNER_ID);
  await changeOwner(
    runtime,
    user,
    mergeGuestState(sealOpenAttempts(persistence, accountSlices), state),
  );
};

/** Resolves to the signed-in user after the first sync has succeeded or failed. */
export const signIn =
  ({ email, code }) =>
  async (dispatch, getState, runtime) => {
    const { tokenStore } = runtime.services;
    const previousOwnerId = selectOwnerId(getState());
    const guestToken = await tokenStore.readToken(GUEST_OWNER_ID);
    const { token, user } = await verifySignInCode(runtime.publicClient, {
      email,
      code,
      guestToken,
    });
    await tokenStore.writeToken(user.id, token);
    await activateAccount(runtime, user);
    if (previousOwnerId !== user.id) await tokenStore.deleteToken(previousOwnerId);
    runtime.subscriptionTask.run();
    await runtime.syncTask.run();
    return user;
  };

/** Whatever the final sync could not send stays on the phone under its owner. */
export const signOut = () => async (dispatch, getState, runtime) => {
  const { publicClient, services, syncTask } = runtime;
  await syncTask.run();
  const ownerId = selectOwnerId(getState());
  const token = await services.tokenStore.readToken(ownerId);
  await changeOwner(runtime, null, buildFreshSlices(getState()));
  await services.tokenStore.deleteToken(ownerId);
  // Offline, the session cannot be revoked; with its token deleted, it expires unused.
  await revokeSession(publicClient, token).catch(() => {});
};

export const deleteAccount = () => async (dispatch, getState, runtime) => {
  if (getState().device.user || (await hasServerIdentity(runtime)))
    await deleteRemoteAccount(runtime.createOwnerClient());
  const state = getState();
  deleteOwnerData(runtime.persistence, state);
  dispatch(updateDevice({ isOnboarded: false }));
  await changeOwner(runtime, null, buildFreshSlices(state));
  await runtime.services.tokenStore.deleteToken(selectOwnerId(state));
  await runtime.services.notifier.cancel();
};

export const saveDisplayName = (displayName) => async (dispatch, getState, runtime) => {
  dispatch(
    updateDevice({ user: await updateDisplayName(runtime.createOwnerClient(), displayName) }),
  );
  runtime.queryClient.invalidateQueries({ queryKey: ['league'] });
};
