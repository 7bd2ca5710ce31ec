import { isWordChunkId } from '../content/chunkIds';
import { buildIndexParts, INDEX_FORMAT_VERSION, openIndex } from './search';

const KEY_PREFIX = 'moyna:index:';
const HEAD_KEY = `${KEY_PREFIX}head`;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

const listPartKeys = (partCount) =>
  Array.from({ length: partCount }, (_, index) => KEY_PREFIX + index);

const readStoredIndex = async (storage, signature) => {
  try {
    const head = JSON.parse(await storage.getItem(HEAD_KEY));
    if (head?.signature !== signature) return null;
    const parts = (await storage.multiGet(listPartKeys(head.partLengths.length))).map(
      ([, part]) => part,
    );
    return parts.every((part, index) => part.length === head.partLengths[index])
      ? openIndex(parts)
      : null;
  } catch {
    // A corrupt index is rebuilt from the cached chunks.
    return null;
  }
};

// The head row is removed first and written last, so it never describes a partial index.
const writeIndex = async (storage, signature, parts) => {
  await storage.removeItem(HEAD_KEY);
  await storage.multiSet(listPartKeys(parts.length).map((key, index) => [key, parts[index]]));
  await storage.setItem(
    HEAD_KEY,
    JSON.stringify({ signature, partLengths: parts.map(({ length }) => length) }),
  );
};

/** Resolves to the search index, which is built once per dictionary version; to null until every word chunk is cached. */
export const loadDictionaryIndex = async ({ content, services }) => {
  const chunkIds = content
    .listChunks()
    .map(({ id }) => id)
    .filter(isWordChunkId);
  if (chunkIds.length === 0 || !chunkIds.every(content.isCached)) return null;

  const signature = await services.crypto.hashText(
    [INDEX_FORMAT_VERSION, ...chunkIds.map(content.getCachedHash)].join(),
  );
  const storedIndex = await readStoredIndex(services.storage, signature);
  if (storedIndex) return storedIndex;

  const words = [];
  for (const chunkId of chunkIds) {
    // The index holds no examples, and dropping them here halves the memory that the build needs.
    for (const { examples, ...word } of await content.readChunk(chunkId))
      words.push({ ...word, chunkId });
  }
  const parts = await buildIndexParts(words, { yieldToEventLoop });
  // Without free space the index still serves this launch, and the next one builds it again.
  await writeIndex(services.storage, signature, parts).catch(services.crashReporter.recordError);
  return openIndex(parts);
};
