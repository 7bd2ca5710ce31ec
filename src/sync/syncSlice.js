import { createAction } from '@reduxjs/toolkit';

import { defineSlice } from '../storage/defineSlice';

const REPLICA_ID_LENGTH = 8;

/**
 * How far this copy of a learner's records has synced. `skippedCollections` were received from a
 * later version of the app, and are fetched again once this one declares them.
 */
export const syncSlice = defineSlice({
  name: 'sync',
  scope: 'learner',
  initialState: { deviceId: null, cursor: 0, hasOtherDevices: false, skippedCollections: [] },
  mergeGuest: (account) => account,
  reducers: { updateSync: (state, { payload }) => void Object.assign(state, payload) },
});

export const { updateSync } = syncSlice.actions;

/** Takes {totalsCursor, deviceOffsetMs}, where the offset is the server's clock minus the phone's. */
export const receiveServerStatus = createAction('sync/receiveServerStatus');

export const getDeviceId =
  () =>
  (dispatch, getState, { crypto }) => {
    if (!getState().sync.deviceId) dispatch(updateSync({ deviceId: crypto.createUuid() }));
    return getState().sync.deviceId;
  };

/** Returns the id under which this learner, on this phone, adds to a counter. */
export const getReplicaId = () => (dispatch) => dispatch(getDeviceId()).slice(-REPLICA_ID_LENGTH);
