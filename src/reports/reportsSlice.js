import { defineSlice } from '../storage/defineSlice';

/** Reports that wait for a connection. */
export const reportsSlice = defineSlice({
  name: 'reports',
  scope: 'learner',
  initialState: { pendingReports: [] },
  mergeGuest: (account, guest) => ({
    pendingReports: [...account.pendingReports, ...guest.pendingReports],
  }),
  reducers: {
    enqueueReport: (state, { payload: report }) => void state.pendingReports.push(report),
    removeReport: (state, { payload: reportId }) => {
      state.pendingReports = state.pendingReports.filter(({ id }) => id !== reportId);
    },
  },
});

export const { enqueueReport, removeReport } = reportsSlice.actions;
