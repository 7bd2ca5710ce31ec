import { postRecords } from '../../api/progress';
import { selectStreak } from '../progress/progressSelectors';
import { receiveRecords } from './syncedRecord';

const MAX_RECORDS_PER_KIND = 250;

const removeLocalFields = ({ isDirty, isNew, ...record }) => record;

const listDirtyRecords = (recordsByKey) =>
  Object.values(recordsByKey)
    .filter(({ isDirty }) => isDirty)
    .slice(0, MAX_RECORDS_PER_KIND)
    .map(removeLocalFields);

const buildRequest = (state) => {
  const { frozenDates, ...streak } = selectStreak(state);
  return {
    cursor: state.progress.syncCursor,
    mistakes: listDirtyRecords(state.mistakes),
    bookmarks: listDirtyRecords(state.bookmarks),
    badges: listDirtyRecords(state.badges),
    hearts: state.hearts.isDirty ? removeLocalFields(state.hearts) : undefined,
    settings: state.settings.isDirty ? removeLocalFields(state.settings) : undefined,
    streak,
  };
};

/** Exchanges mistakes, bookmarks, badges, hearts and settings with the server. */
export const syncRecords = async ({ store }, client) => {
  let sent;
  do {
    sent = buildRequest(store.getState());
    const response = await postRecords(client, sent);
    store.dispatch(receiveRecords({ sent, response, nowMs: Date.now() }));
  } while (Math.max(sent.mistakes.length, sent.bookmarks.length) === MAX_RECORDS_PER_KIND);
};
