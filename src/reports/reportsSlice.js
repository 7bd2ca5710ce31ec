import { createSlice } from '@reduxjs/toolkit';

/** Reports and anonymous ad counts that wait for a connection. */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { reports: [], adEvents: [] },
  reducers: {
    enqueueReport: (state, { payload: report }) => void state.reports.push(report),
    removeReport: (state, { payload: reportId }) => {
      state.reports = state.reports.filter(({ id }) => id !== reportId);
    },
    enqueueAdEvent: (state, { payload: event }) => void state.adEvents.push(event),
    removeAdEvents: (state, { payload: count }) => void state.adEvents.splice(0, count),
  },
});

export const { enqueueReport, removeReport, enqueueAdEvent, removeAdEvents } = outboxSlice.actions;
export default outboxSlice.reducer;
