import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { defineSyncedSlice } from '../sync/defineSyncedSlice';
import { mergeFields, stampAllFields, updateFieldsReducer } from '../sync/fieldMerge';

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
      changedMsByField: stampAllFields(settings, Date.parse(settings.updatedAt)),
    }),
  ],
  isSingleRecord: true,
  merge: mergeFields,
  // A negative time loses to each of the account's own choices, and to a guest that signed in earlier.
  prepareGuest: (guest) => ({ ...guest, changedMsByField: stampAllFields(guest, -Date.now()) }),
  reducers: { updateSettings: updateFieldsReducer },
});

export const selectSettings = (state) => state.settings;

export const { updateSettings } = settingsSlice.actions;
