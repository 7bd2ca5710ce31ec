import { createSlice } from '@reduxjs/toolkit';

import { getDhakaDate } from '../../utils/dhakaTime';

/** What the app observes about the phone. It is never stored. */
const environmentSlice = createSlice({
  name: 'environment',
  initialState: {
    nowMs: 0,
    today: '',
    isOnline: true,
    isMetered: true,
    hasSaveFailed: false,
    ownerSwitchCount: 0,
  },
  reducers: {
    advanceClock: (state, { payload: nowMs }) =>
      void Object.assign(state, { nowMs, today: getDhakaDate(nowMs) }),
    updateEnvironment: (state, { payload }) => void Object.assign(state, payload),
  },
});

export const selectNowMs = (state) => state.environment.nowMs;

export const selectToday = (state) => state.environment.today;

export const selectIsOnline = (state) => state.environment.isOnline;

export const { advanceClock, updateEnvironment } = environmentSlice.actions;
export default environmentSlice.reducer;
