import { fetchWordChanges } from '../../api/words';
import { yieldToEventLoop } from '../../utils/timeout';
import { isWordChunkId, isWordListChunkId, listOutdatedChunks } from './dictionaryChunks';

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

const patchDictionaryChunk = (chunkId, words, changesById) =>
  [
    ...words.filter(({ id }) => !changesById.has(id)),
    ...[...changesById.values()]
      .filter((change) => change.chunkId === chunkId)
      .map(({ word }) => word),
  ].sort(compareIds);

const patchWordList = (words, changesById) =>
  words
    .map((word) => (changesById.has(word.id) ? changesById.get(word.id).word : word))
    .filter(Boolean);

/**
 * Brings the cached dictionary and word lists up to date by downloading only the changed words. A
 * chunk that then differs from the manifest's hash is left to the ordinary download.
 */
export const patchWordChunks = async ({ store, content, publicClient }) => {
  const { contentVersion } = store.getState().wordChunks;
  const dictionaryChunks = listOutdatedChunks(content, isWordChunkId);
  if (contentVersion === null || dictionaryChunks.length === 0) return;
  const changes = await fetchWordChanges(publicClient, contentVersion);
  if (changes.length === 0) return;

  const changesById = new Map(changes.map((change) => [change.id, change]));
  for (const chunk of [...listOutdatedChunks(content, isWordListChunkId), ...dictionaryChunks]) {
    await yieldToEventLoop();
    const words = await content.readChunk(chunk.id);
    const nextWords = isWordListChunkId(chunk.id)
      ? patchWordList(words, changesById)
      : patchDictionaryChunk(chunk.id, words, changesById);
    await content.storeIfMatching(chunk, JSON.stringify(nextWords));
  }
};
