import { defineSlice } from '../storage/defineSlice';

/** Preferences that belong to the phone, whoever is signed in. */
export const deviceSlice = defineSlice({
  name: 'device',
  scope: 'device',
  initialState: { isOnboarded: false, readerTextPercent: 100, twisterLineSeconds: 5 },
  reducers: { updateDevice: (state, { payload }) => void Object.assign(state, payload) },
});

export const { updateDevice } = deviceSlice.actions;
