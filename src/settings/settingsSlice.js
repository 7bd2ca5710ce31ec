import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { markChanged } from '../sync/syncedRecord';
import { mergeSettings, stampAllSettings } from './mergeSettings';

export const settingsSlice = defineSyncedSlice({
  name: 'settings',
  initialState: {
    uiLanguage: 'bn',
    theme: 'system',
    dailyGoalXp: 20,
    reminderTime: null,
    isStreakReminderOn: false,
    isSoundOn: true,
    isTypingPreferred: false,
    reviewListName: null,
    updatedAt: EPOCH_TIMESTAMP,
    changedMsByField: {},
  },
  migrations: [
    (settings) => ({
      ...settings,
      changedMsByField: stampAllSettings(settings, Date.parse(settings.updatedAt)),
    }),
  ],
  isSingleRecord: true,
  merge: mergeSettings,
  // A negative time loses to each of the account's own choices, and to a guest that signed in earlier.
  prepareGuest: (guest) => ({ ...guest, changedMsByField: stampAllSettings(guest, -Date.now()) }),
  reducers: {
    updateSettings: {
      prepare: (changes) => ({ payload: { changes, nowMs: Date.now() } }),
      reducer: (state, { payload: { changes, nowMs } }) => {
        Object.assign(state, markChanged(changes, state, nowMs));
        Object.assign(
          state.changedMsByField,
          stampAllSettings(changes, Date.parse(state.updatedAt)),
        );
      },
    },
  },
});

export const selectSettings = (state) => state.settings;

export const { updateSettings } = settingsSlice.actions;
