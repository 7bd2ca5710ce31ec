import { QUOTA_EXHAUSTED_STATUS } from '../../api/ApiError';
import { postReport } from '../../api/reports';
import { removeReport } from './reportsSlice';

// The server would refuse such a report on every retry.
const PERMANENT_FAILURE_STATUSES = [400, 404];

export const uploadReports = async ({ store }, client) => {
  for (const report of store.getState().reports.pendingReports) {
    const error = await postReport(client, report).then(
      () => null,
      (failure) => failure,
    );
    // The rest wait for the next day's quota without delaying the sync of progress.
    if (error?.status === QUOTA_EXHAUSTED_STATUS) return;
    if (error && !PERMANENT_FAILURE_STATUSES.includes(error.status)) throw error;
    store.dispatch(removeReport(report.id));
  }
};
