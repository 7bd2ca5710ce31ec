import { postAttempts } from '../../api/progress';
import { splitIntoGroups } from '../../utils/arrays';
import { formatTimestamp } from '../../utils/dhakaTime';
import {
  appendSegment,
  progressSlice,
  receiveAttemptResults,
  selectHasQueuedAttempts,
} from './progressSlice';
import { addSentAttempts, selectSentAttempts } from './sentAttemptsSlice';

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

const listAcknowledgedAttempts = (attempts, results) =>
  attempts.flatMap((attempt, index) => {
    const { status, correctedAt = attempt.completedAt } = results[index];
    return status === 'rejected' ? [] : [{ ...attempt, completedAt: correctedAt }];
  });

/** Their times are already the server's, so no `sentAt` is sent. */
const resendAttempts = async (client, attempts, cursor) => {
  for (const batch of splitIntoGroups(attempts, BATCH_SIZE))
    await postAttempts(client, batch, { cursor });
};

/** Sends the oldest batch, which is empty if only the totals are needed. */
const uploadBatch = async ({ store, persistence }, client) => {
  const state = store.getState();
  const { segmentNames, openAttempts, totalsCursor: cursor, clockOffsetMs } = state.progress;
  const [segmentName] = segmentNames;
  const attempts = segmentName
    ? await persistence.readDocument(segmentName)
    : openAttempts.slice(0, BATCH_SIZE);
  const sentAttempts = selectSentAttempts(state);
  const getNowMs = () => Date.now() + clockOffsetMs;
  const sendBatch = (lastAttemptId) =>
    postAttempts(client, attempts, { cursor, sentAt: formatTimestamp(getNowMs()), lastAttemptId });

  let response = await sendBatch(sentAttempts.at(-1)?.id);
  if (response.isLastAttemptMissing) {
    await resendAttempts(client, sentAttempts, cursor);
    response = await sendBatch();
  }
  await persistence.runTransaction((transaction) => {
    store.dispatch(receiveAttemptResults({ segmentName, attempts, response }));
    if (segmentName) transaction.removeDocument(segmentName);
    if (attempts.length === 0) return;
    store.dispatch(
      addSentAttempts({
        attempts: listAcknowledgedAttempts(attempts, response.results),
        sentMs: getNowMs() + (response.clockOffsetMs ?? 0),
      }),
    );
  });
};

/** Sends the queue, and refreshes the totals if they are stale. Otherwise it makes no request. */
export const uploadAttempts = async (dependencies, client) => {
  const { getState } = dependencies.store;
  while (selectHasQueuedAttempts(getState()) || getState().progress.areTotalsStale)
    await uploadBatch(dependencies, client);
};
