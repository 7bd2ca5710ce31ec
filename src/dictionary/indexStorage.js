import { yieldToEventLoop } from '../../utils/timeout';
import { openIndexInBatches } from './search';

// The index is stored as its parts and a head: {partLengths, hashesByChunkId, patch}. `patch` has
// the words that changed after the parts were built, and the hashes name the chunks that both cover.

const NAME_PREFIX = 'index/';
const HEAD_NAME = `${NAME_PREFIX}head`;

/** Resolves to {index, head}, or to null if the stored index is absent, corrupt or of another format. */
export const readIndex = async (database) => {
  try {
    const head = await database.readJson(HEAD_NAME);
    if (!head) return null;
    const parts = await database.readTexts(head.partLengths.map((_, index) => NAME_PREFIX + index));
    if (parts.some((part, index) => part?.length !== head.partLengths[index])) return null;
    const index = await openIndexInBatches(parts, { yieldToEventLoop });
    return {
      index: head.patch ? await index.applyPatch(head.patch, { yieldToEventLoop }) : index,
      head,
    };
  } catch {
    return null;
  }
};

export const writeIndex = (database, head, parts) =>
  database.runTransaction((transaction) => {
    database.listNames(NAME_PREFIX).forEach(transaction.removeDocument);
    parts.forEach((part, index) => transaction.writeText(NAME_PREFIX + index, part));
    transaction.writeJson(HEAD_NAME, head);
  });

export const writeHead = (database, head) =>
  database.runTransaction(({ writeJson }) => writeJson(HEAD_NAME, head));
