import { postAttempts } from '../../api/progress';
import {
  appendSegment,
  progressSlice,
  receiveAttemptResults,
  selectHasQueuedAttempts,
} from './progressSlice';

const BATCH_SIZE = 100;

/** Writes the oldest open attempts as a segment, and returns the action that moves them to it. */
const writeSegment = (transaction, openAttempts) => {
  const attempts = openAttempts.slice(0, BATCH_SIZE);
  const name = `segment/${attempts[0].id}`;
  transaction.writeDocument(name, attempts);
  return appendSegment({ name, attempts });
};

/** Returns `progress` with its oldest batch of open attempts, full or not, moved to a segment. */
export const closeOpenAttempts = (transaction, progress) =>
  progress.openAttempts.length > 0
    ? progressSlice.reducer(progress, writeSegment(transaction, progress.openAttempts))
    : progress;

/** Must not run during an upload, whose response expects its attempts to be still open. */
export const storeFullSegments = ({ store, persistence }) =>
  persistence.runTransaction((transaction) => {
    const getOpenAttempts = () => store.getState().progress.openAttempts;
    while (getOpenAttempts().length >= BATCH_SIZE)
      store.dispatch(writeSegment(transaction, getOpenAttempts()));
  });

/** Sends the queue oldest first. An empty queue sends one empty batch, which refreshes the totals. */
export const uploadAttempts = async ({ store, persistence }, client) => {
  do {
    const { segmentNames, openAttempts } = store.getState().progress;
    const [segmentName] = segmentNames;
    const attempts = segmentName
      ? await persistence.readDocument(segmentName)
      : openAttempts.slice(0, BATCH_SIZE);
    const response = await postAttempts(client, attempts);
    await persistence.runTransaction((transaction) => {
      store.dispatch(receiveAttemptResults({ segmentName, attempts, response }));
      if (segmentName) transaction.removeDocument(segmentName);
    });
  } while (selectHasQueuedAttempts(store.getState()));
};
