import { yieldToEventLoop } from '../../utils/timeout';
import { listWordChunks } from './dictionaryChunks';
import { writeHead, writeIndex } from './indexStorage';
import { buildIndexParts, openIndexInBatches } from './search';

// The patch is indexed at every launch, so a larger one is folded into a new index.
const MAX_PATCH_WORD_COUNT = 500;

// Keeping only what search reads halves the memory that a build needs.
const readIndexedWords = async (content, chunkId) => {
  await yieldToEventLoop();
  return (await content.readChunk(chunkId)).map(
    ({ id, headword, pos, cefr, meaningBn, inflectedForms, americanSpelling, frequencyBand }) => ({
      id,
      headword,
      pos,
      cefr,
      meaningBn,
      inflectedForms,
      americanSpelling,
      frequencyBand,
      chunkId,
    }),
  );
};

const rebuildIndex = async ({ content, database, reportError }, hashesByChunkId) => {
  // While a split chunk awaits its update, two chunks have the same word.
  const wordsById = new Map();
  for (const chunkId of Object.keys(hashesByChunkId))
    (await readIndexedWords(content, chunkId)).forEach((word) => wordsById.set(word.id, word));
  const parts = await buildIndexParts([...wordsById.values()], { yieldToEventLoop });
  const head = { partLengths: parts.map(({ length }) => length), hashesByChunkId };
  const index = await openIndexInBatches(parts, { yieldToEventLoop });
  try {
    await writeIndex(database, head, parts);
    return { index, head };
  } catch (error) {
    // Without free space the index still serves this launch, and the next one builds it again.
    reportError(error);
    return { index, head, isUnsaved: true };
  }
};

/** Returns the patch of `head` with the changes in `changedChunkIds`, or null if it is too large. */
const extendPatch = async (content, { index, head }, changedChunkIds) => {
  const patch = { ...head.patch };
  const isTooLarge = () => Object.keys(patch).length > MAX_PATCH_WORD_COUNT;
  const removedIds = new Set(index.listIds(new Set(changedChunkIds)));
  for (const chunkId of changedChunkIds.filter(content.isCached)) {
    for (const word of await readIndexedWords(content, chunkId)) {
      removedIds.delete(word.id);
      if (!index.hasCurrentEntry(word)) patch[word.id] = word;
    }
    if (isTooLarge()) return null;
  }
  removedIds.forEach((id) => (patch[id] = null));
  return isTooLarge() ? null : patch;
};

/**
 * Resolves to the {index, head} of the cached word chunks, given the `previous` one or null. While
 * a chunk is missing, that is `previous`.
 */
export const updateIndex = async (dependencies, previous) => {
  const { content, database, reportError } = dependencies;
  const chunkIds = listWordChunks(content).map(({ id }) => id);
  if (chunkIds.length === 0) return null;
  if (!chunkIds.every(content.isCached)) return previous;

  const hashesByChunkId = Object.fromEntries(chunkIds.map((id) => [id, content.getCachedHash(id)]));
  // The head that an earlier release stored has no hashes.
  const indexedHashes = previous?.head.hashesByChunkId;
  if (!indexedHashes) return rebuildIndex(dependencies, hashesByChunkId);
  const changedChunkIds = Object.keys({ ...indexedHashes, ...hashesByChunkId }).filter(
    (id) => indexedHashes[id] !== hashesByChunkId[id],
  );
  if (changedChunkIds.length === 0) return previous;

  const patch = await extendPatch(content, previous, changedChunkIds);
  if (!patch) return rebuildIndex(dependencies, hashesByChunkId);
  const head = { ...previous.head, hashesByChunkId, patch };
  if (!previous.isUnsaved) await writeHead(database, head).catch(reportError);
  return { ...previous, index: await previous.index.applyPatch(patch, { yieldToEventLoop }), head };
};
