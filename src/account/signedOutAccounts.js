import { DAY_MS } from '../../utils/dhakaTime';
import { selectNowMs } from '../environment/environmentSlice';
import { selectOwnerId } from '../owner/ownerSlice';
import { selectHasQueuedAttempts } from '../progress/progressSlice';
import { defineSlice } from '../storage/defineSlice';
import { hasRefusedRecords, hasUnsentRecords } from '../sync/recordSync';

// As long as a phone keeps acknowledged attempts for a restored server.
const RETENTION_MS = 30 * DAY_MS;

/**
 * Maps a signed-out account's id to the time at which its data leaves the phone. Without a
 * session, the phone cannot learn that the account has been deleted.
 */
export const signedOutAccountsSlice = defineSlice({
  name: 'signedOutAccounts',
  scope: 'device',
  initialState: {},
  reducers: {
    setRemovalTime: (state, { payload: { ownerId, removalMs } }) => {
      state[ownerId] = removalMs;
    },
    cancelRemoval: (state, { payload: ownerId }) => void delete state[ownerId],
  },
});

export const { cancelRemoval } = signedOutAccountsSlice.actions;

export const hasUnsentWork = (slices, state) =>
  selectHasQueuedAttempts(state) ||
  hasUnsentRecords(slices, state) ||
  hasRefusedRecords(slices, state);

/** Schedules the removal of the current account's data, unless some of it is only on this phone. */
export const scheduleRemoval =
  () =>
  (dispatch, getState, { slices }) => {
    if (hasUnsentWork(slices, getState())) return;
    const removal = { ownerId: selectOwnerId(getState()), removalMs: Date.now() + RETENTION_MS };
    dispatch(signedOutAccountsSlice.actions.setRemovalTime(removal));
  };

export const listExpiredAccountIds = (state) =>
  Object.keys(state.signedOutAccounts).filter(
    (ownerId) => state.signedOutAccounts[ownerId] <= selectNowMs(state),
  );

export const removeExpiredAccounts =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.runTransaction((transaction) => {
      for (const ownerId of listExpiredAccountIds(getState())) {
        transaction.removeOwner(ownerId);
        dispatch(cancelRemoval(ownerId));
      }
    });
