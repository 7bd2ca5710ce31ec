import { defineSlice } from '../storage/defineSlice';
import { receiveRecords } from '../sync/syncedRecord';
import { selectStreak } from './progressSelectors';
import {
  convertServerTotals,
  EMPTY_TOTALS,
  mergeTotals,
  subtractXp,
  summarizeAttempts,
} from './totals';

const MAX_REJECTED_ATTEMPT_COUNT = 200;

/**
 * The attempt queue is `segmentNames` followed by `openAttempts`. A segment is a stored document
 * of attempts; `segmentTotals` summarises all segments, so launch never reads them.
 */
export const progressSlice = defineSlice({
  name: 'progress',
  scope: 'learner',
  initialState: {
    serverTotals: EMPTY_TOTALS,
    segmentNames: [],
    segmentTotals: EMPTY_TOTALS,
    openAttempts: [],
    rejectedAttempts: [],
    syncCursor: 0,
  },
  mergeGuest: (account, guest) => ({
    ...account,
    segmentNames: [...account.segmentNames, ...guest.segmentNames],
    segmentTotals: mergeTotals(account.segmentTotals, guest.segmentTotals),
    openAttempts: [...account.openAttempts, ...guest.openAttempts],
  }),
  sync: {
    selectFields: (state) => {
      const { frozenDates, ...streak } = selectStreak(state);
      return { cursor: state.progress.syncCursor, streak };
    },
  },
  reducers: {
    enqueueAttempt: (state, { payload: attempt }) => void state.openAttempts.push(attempt),
    appendSegment: (state, { payload: { name, attempts } }) => {
      state.segmentNames.push(name);
      state.segmentTotals = mergeTotals(state.segmentTotals, summarizeAttempts(attempts));
      state.openAttempts.splice(0, attempts.length);
    },
    receiveAttemptResults: (state, { payload: { segmentName, attempts, response } }) => {
      const statusById = new Map(response.results.map(({ id, status }) => [id, status]));
      const rejectedAttempts = attempts.filter(({ id }) => statusById.get(id) === 'rejected');
      state.serverTotals = convertServerTotals(response.progress);
      state.rejectedAttempts = [...state.rejectedAttempts, ...rejectedAttempts].slice(
        -MAX_REJECTED_ATTEMPT_COUNT,
      );
      state.openAttempts = state.openAttempts.filter(({ id }) => !statusById.has(id));
      if (!state.segmentNames.includes(segmentName)) return;
      state.segmentNames = state.segmentNames.filter((name) => name !== segmentName);
      state.segmentTotals =
        state.segmentNames.length > 0
          ? subtractXp(state.segmentTotals, summarizeAttempts(attempts))
          : EMPTY_TOTALS;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(receiveRecords, (state, { payload }) => {
      state.syncCursor = payload.response.cursor;
    }),
});

export const selectHasQueuedAttempts = ({ progress }) =>
  progress.segmentNames.length > 0 || progress.openAttempts.length > 0;

export const { enqueueAttempt, appendSegment, receiveAttemptResults } = progressSlice.actions;
