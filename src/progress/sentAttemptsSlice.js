import { DAY_MS } from '../../utils/dhakaTime';
import { defineSlice } from '../storage/defineSlice';

const RETENTION_MS = 30 * DAY_MS;
const MAX_ENTRY_COUNT = 1500;

/**
 * Acknowledged attempts, oldest first, which are resent if the server's database has gone back.
 * An entry is {attempt, sentMs}, by the server's clock.
 */
export const sentAttemptsSlice = defineSlice({
  name: 'sentAttempts',
  scope: 'learner',
  initialState: { entries: [] },
  mergeGuest: (account) => account,
  reducers: {
    addSentAttempts: ({ entries }, { payload: { attempts, sentMs } }) => ({
      entries: [
        ...entries.filter((entry) => sentMs - entry.sentMs <= RETENTION_MS),
        ...attempts.map((attempt) => ({ attempt, sentMs })),
      ].slice(-MAX_ENTRY_COUNT),
    }),
  },
});

export const selectSentAttempts = (state) =>
  state.sentAttempts.entries.map(({ attempt }) => attempt);

export const { addSentAttempts } = sentAttemptsSlice.actions;
