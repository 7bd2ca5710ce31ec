import { postAdEvents } from '../../api/ads';
import { QUOTA_EXHAUSTED_STATUS } from '../../api/ApiError';
import { postReport } from '../../api/reports';
import { removeAdEvents, removeReport } from './reportsSlice';

const MAX_AD_EVENT_COUNT = 50;
// The server would refuse such a report on every retry.
const PERMANENT_FAILURE_STATUSES = [400, 404];

export const flushOutbox = async ({ store, publicClient }, client) => {
  const { reports, adEvents } = store.getState().outbox;
  if (adEvents.length > 0) {
    const events = adEvents.slice(0, MAX_AD_EVENT_COUNT);
    await postAdEvents(publicClient, events);
    store.dispatch(removeAdEvents(events.length));
  }
  for (const report of reports) {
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
