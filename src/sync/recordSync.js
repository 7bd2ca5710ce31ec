import { postRecords } from '../../api/progress';
import { MAX_RECORDS_PER_KIND, receiveRecords } from './syncedRecord';

const isFullPage = (field) => Array.isArray(field) && field.length === MAX_RECORDS_PER_KIND;

/** Exchanges the fields that each slice's `sync.selectFields` returns with the server. */
export const syncRecords = async ({ store, slices }, client) => {
  let sent;
  do {
    const state = store.getState();
    sent = Object.assign({}, ...slices.map(({ sync }) => sync?.selectFields(state)));
    const response = await postRecords(client, sent);
    store.dispatch(receiveRecords({ sent, response, nowMs: Date.now() }));
  } while (Object.values(sent).some(isFullPage));
};
