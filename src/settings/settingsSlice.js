import { createSlice } from '@reduxjs/toolkit';

import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { markChanged, receiveRecords, resolveRecord } from '../sync/syncedRecord';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    uiLanguage: 'bn',
    theme: 'system',
    dailyGoalXp: 20,
    reminderTime: null,
    isSoundOn: true,
    updatedAt: EPOCH_TIMESTAMP,
  },
  reducers: {
    updateSettings: {
      prepare: (changes) => ({ payload: { changes, nowMs: Date.now() } }),
      reducer: (state, { payload }) =>
        markChanged({ ...state, ...payload.changes }, state, payload.nowMs),
    },
  },
  extraReducers: (builder) =>
    builder.addCase(receiveRecords, (state, { payload: { sent, response } }) =>
      resolveRecord(state, sent.settings, response.settings),
    ),
});

export const selectSettings = (state) => state.settings;

export const { updateSettings } = settingsSlice.actions;
export default settingsSlice.reducer;
