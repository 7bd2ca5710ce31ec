import { createSlice } from '@reduxjs/toolkit';

import { receiveRecords } from '../sync/syncedRecord';
import {
  convertServerTotals,
  EMPTY_TOTALS,
  mergeTotals,
  subtractXp,
  summariseAttempts,
} from './totals';

const MAX_REJECTED_ATTEMPT_COUNT = 200;

/**
 * The attempt queue is `segmentNames` followed by `openAttempts`. A segment is a stored document
 * of attempts; `segmentTotals` summarises all segments, so launch never reads them.
 */
const progressSlice = createSlice({
  name: 'progress',
  initialState: {
    serverTotals: EMPTY_TOTALS,
    segmentNames: [],
    segmentTotals: EMPTY_TOTALS,
    openAttempts: [],
    rejectedAttempts: [],
    syncCursor: 0,
  },
  reducers: {
    enqueueAttempt: (state, { payload: attempt }) => void state.openAttempts.push(attempt),
    sealSegment: (state, { payload: { name, attempts } }) => {
      state.segmentNames.push(name);
      state.segmentTotals = mergeTotals(state.segmentTotals, summariseAttempts(attempts));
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
          ? subtractXp(state.segmentTotals, summariseAttempts(attempts))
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

export const { enqueueAttempt, sealSegment, receiveAttemptResults } = progressSlice.actions;
export default progressSlice.reducer;
