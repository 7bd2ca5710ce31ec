import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { defineSlice } from '../storage/defineSlice';
import { markChanged, pickDirtyRecord, receiveRecords, resolveRecord } from '../sync/syncedRecord';

export const settingsSlice = defineSlice({
  name: 'settings',
  scope: 'learner',
  initialState: {
    uiLanguage: 'bn',
    theme: 'system',
    dailyGoalXp: 20,
    reminderTime: null,
    isSoundOn: true,
    updatedAt: EPOCH_TIMESTAMP,
  },
  // With the earliest updatedAt, the guest's settings apply only to an account that has none.
  mergeGuest: (account, guest) =>
    account.updatedAt === EPOCH_TIMESTAMP
      ? { ...guest, updatedAt: EPOCH_TIMESTAMP, isDirty: true }
      : account,
  sync: { selectFields: (state) => ({ settings: pickDirtyRecord(state.settings) }) },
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
