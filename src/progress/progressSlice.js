import { original } from '@reduxjs/toolkit';

import { formatTimestamp, MINUTE_MS } from '../../utils/dhakaTime';
import { defineSlice } from '../storage/defineSlice';
import { receiveServerStatus } from '../sync/syncSlice';
import {
  applyServerChanges,
  EMPTY_TOTALS,
  mergeTotals,
  subtractXp,
  summarizeAttempts,
} from './totals';

const MAX_REJECTED_ATTEMPT_COUNT = 200;
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const isClockWrong = (offsetMs) => Math.abs(offsetMs) > CLOCK_TOLERANCE_MS;

const hasQueuedAttempts = ({ segmentNames, openAttempts }) =>
  segmentNames.length > 0 || openAttempts.length > 0;

const removeSegment = (state, segmentName, attempts) => {
  state.segmentNames = state.segmentNames.filter((name) => name !== segmentName);
  state.segmentTotals =
    state.segmentNames.length > 0
      ? subtractXp(state.segmentTotals, summarizeAttempts(attempts))
      : EMPTY_TOTALS;
};

/**
 * The attempt queue is `segmentNames` followed by `openAttempts`. A segment is a stored document
 * of attempts; `segmentTotals` summarises all segments, so launch never reads them.
 * `clockOffsetMs` is the server's clock minus the phone's, or 0 while they are close.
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
    totalsCursor: 0,
    areTotalsStale: true,
    clockOffsetMs: 0,
    loweredGoal: null,
  },
  mergeGuest: (account, guest) => ({
    ...account,
    segmentNames: [...account.segmentNames, ...guest.segmentNames],
    segmentTotals: mergeTotals(account.segmentTotals, guest.segmentTotals),
    openAttempts: [...account.openAttempts, ...guest.openAttempts],
    // The guest's attempts have the phone's own time.
    clockOffsetMs: 0,
    areTotalsStale: true,
  }),
  reducers: {
    enqueueAttempt: (state, { payload: attempt }) => {
      const completedAt = formatTimestamp(Date.parse(attempt.completedAt) + state.clockOffsetMs);
      state.openAttempts.push({ ...attempt, completedAt });
    },
    setLoweredGoal: (state, { payload: loweredGoal }) => void Object.assign(state, { loweredGoal }),
    appendSegment: (state, { payload: { name, attempts } }) => {
      state.segmentNames.push(name);
      state.segmentTotals = mergeTotals(state.segmentTotals, summarizeAttempts(attempts));
      state.openAttempts.splice(0, attempts.length);
    },
    receiveAttemptResults: (state, { payload: { segmentName, attempts, response } }) => {
      const statusById = new Map(response.results.map(({ id, status }) => [id, status]));
      const rejectedAttempts = attempts.filter(({ id }) => statusById.get(id) === 'rejected');
      state.serverTotals = applyServerChanges(original(state.serverTotals), response.progress);
      state.totalsCursor = response.cursor;
      state.areTotalsStale = false;
      state.rejectedAttempts = [...state.rejectedAttempts, ...rejectedAttempts].slice(
        -MAX_REJECTED_ATTEMPT_COUNT,
      );
      state.openAttempts = state.openAttempts.filter(({ id }) => !statusById.has(id));
      if (state.segmentNames.includes(segmentName)) removeSegment(state, segmentName, attempts);
      // Queued attempts carry the old offset, so it stays until the last of them is sent.
      if (hasQueuedAttempts(state)) return;
      const offsetMs = state.clockOffsetMs + (response.clockOffsetMs ?? 0);
      state.clockOffsetMs = isClockWrong(offsetMs) ? offsetMs : 0;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(receiveServerStatus, (state, { payload: { totalsCursor, deviceOffsetMs } }) => {
      if (totalsCursor !== state.totalsCursor || isClockWrong(deviceOffsetMs - state.clockOffsetMs))
        state.areTotalsStale = true;
    }),
});

export const selectHasQueuedAttempts = ({ progress }) => hasQueuedAttempts(progress);

export const { enqueueAttempt, setLoweredGoal, appendSegment, receiveAttemptResults } =
  progressSlice.actions;
