import { postAttempts } from '../../api/progress';
import { receiveAttemptResults, sealSegment, selectHasQueuedAttempts } from './progressSlice';

export const BATCH_SIZE = 100;

/** Stages `attempts` as a stored segment and returns the action that moves them out of the open list. */
export const stageSegment = (persistence, attempts) => {
  const name = `segment/${attempts[0].id}`;
  persistence.stageDocument(name, attempts);
  return sealSegment({ name, attempts });
};

/** Must not run during an upload, whose response expects its attempts to be still open. */
export const sealFullSegments = ({ store, persistence }) => {
  const getOpenAttempts = () => store.getState().progress.openAttempts;
  while (getOpenAttempts().length >= BATCH_SIZE)
    store.dispatch(stageSegment(persistence, getOpenAttempts().slice(0, BATCH_SIZE)));
};

/** Sends the queue oldest first. An empty queue sends one empty batch, which refreshes the totals. */
export const uploadAttempts = async ({ store, persistence }, client) => {
  do {
    const { segmentNames, openAttempts } = store.getState().progress;
    const [segmentName] = segmentNames;
    const attempts = segmentName
      ? await persistence.readDocument(segmentName)
      : openAttempts.slice(0, BATCH_SIZE);
    const response = await postAttempts(client, attempts);
    store.dispatch(receiveAttemptResults({ segmentName, attempts, response }));
    if (segmentName) persistence.stageDocument(segmentName, null);
  } while (selectHasQueuedAttempts(store.getState()));
};
