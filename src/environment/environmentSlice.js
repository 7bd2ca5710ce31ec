import { getDhakaDate } from '../../utils/dhakaTime';
import { defineSlice } from '../storage/defineSlice';

/** What the app observes about the phone. */
export const environmentSlice = defineSlice({
  name: 'environment',
  scope: 'memory',
  initialState: {
    nowMs: 0,
    today: '',
    isOnline: true,
    isMetered: true,
    hasSaveFailed: false,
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
