import { createSlice } from '@reduxjs/toolkit';

export const GUEST_OWNER_ID = 'guest';

/** State that belongs to the phone, whoever is signed in. `user` is null for a guest. */
const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnboarded: false,
    user: null,
    isSessionExpired: false,
    sessionRenewedMs: 0,
    contentRefreshedMs: 0,
    readerTextPercent: 100,
    twisterLineSeconds: 5,
  },
  reducers: { updateDevice: (state, { payload }) => void Object.assign(state, payload) },
});

export const selectUser = (state) => state.device.user;

export const selectOwnerId = (state) => state.device.user?.id ?? GUEST_OWNER_ID;

export const { updateDevice } = deviceSlice.actions;
export default deviceSlice.reducer;
