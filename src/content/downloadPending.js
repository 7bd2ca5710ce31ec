import ApiError from '../../api/ApiError';
import { sumValues } from '../../utils/arrays';
import { retryImmediately } from '../../utils/retry';
import { removeRequestedIds, reportMediaChange, selectRequestedIds } from './contentSlices';

// A second transfer fills the round trip of the first; more would only starve the learner's own requests.
const CONCURRENT_DOWNLOAD_COUNT = 2;
// This many failures in a row mean that the server is out of reach.
const MAX_CONSECUTIVE_FAILURE_COUNT = 2;
const MAX_METERED_UPDATE_BYTE_COUNT = 300 * 1024;

const isMediaPath = (id) => id.startsWith('/');

const getCollectionPath = ({ url }) => url.split('?')[0];

// The server splits a dictionary chunk that has grown too large: words-5 gives up half its items to words-5-1.
const findOriginalId = (chunkId) => chunkId.match(/^(words-\d+)-\d+$/)?.[1];

/** A collection's larger update waits for an unmetered connection, or for the learner to ask. */
const listSmallUpdates = (updates) =>
  updates.filter((chunk) => {
    const collectionUpdates = updates.filter(
      (other) => getCollectionPath(other) === getCollectionPath(chunk),
    );
    return (
      sumValues(collectionUpdates.map(({ byteCount }) => byteCount)) <=
      MAX_METERED_UPDATE_BYTE_COUNT
    );
  });

/** Returns what to download next, most urgent first. */
const listPendingIds = ({ store, content, features }, isRequiredOnly) => {
  const state = store.getState();
  const outdatedChunks = content.listChunks().filter((chunk) => !content.isCurrent(chunk));
  const requiredIds = features.flatMap((feature) => feature.selectRequiredChunkIds?.(state) ?? []);
  const urgentIds = outdatedChunks.map(({ id }) => id).filter((id) => requiredIds.includes(id));
  if (isRequiredOnly) return urgentIds;
  const unaskedChunks = state.environment.isMetered
    ? listSmallUpdates(
        outdatedChunks.filter(({ id }) => [id, findOriginalId(id)].some(content.isCached)),
      )
    : outdatedChunks;
  return [...urgentIds, ...selectRequestedIds(state), ...unaskedChunks.map(({ id }) => id)];
};

const downloadItem = async ({ store, content, apiUrl, mediaCache }, id) => {
  if (isMediaPath(id)) {
    await retryImmediately(
      () => mediaCache.downloadFile(apiUrl + id),
      (error) => error.name !== 'AbortError',
    ).catch((error) => {
      throw new ApiError('unreachable', `media path=${id} is unreachable: ${error.message}`);
    });
    store.dispatch(reportMediaChange());
  } else {
    await content.downloadChunk(id);
  }
  store.dispatch(removeRequestedIds([id]));
};

/**
 * Downloads the required chunks, then what the learner asked for, then updates and, on an
 * unmetered connection, everything else. The list is read again before each item, because the
 * learner can ask, cancel or leave Wi-Fi at any time. An item that fails for a reason of its own
 * does not hold up the others; the first error is thrown at the end.
 */
export const downloadPending = async (dependencies, { isRequiredOnly = false } = {}) => {
  const startedIds = new Set();
  const errors = [];
  let consecutiveFailureCount = 0;

  const findNextId = () =>
    consecutiveFailureCount < MAX_CONSECUTIVE_FAILURE_COUNT &&
    listPendingIds(dependencies, isRequiredOnly).find((id) => !startedIds.has(id));

  const runWorker = async () => {
    for (let id = findNextId(); id; id = findNextId()) {
      startedIds.add(id);
      try {
        await downloadItem(dependencies, id);
        consecutiveFailureCount = 0;
      } catch (error) {
        errors.push(error);
        consecutiveFailureCount += 1;
      }
    }
  };

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
};
