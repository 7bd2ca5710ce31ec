import { yieldToEventLoop } from '../../utils/timeout';
import { listWordChunks } from './dictionaryChunks';
import { buildIndexParts, INDEX_FORMAT_VERSION, openIndexInBatches } from './search';

export const DICTIONARY_QUERY_KEY = ['content', 'dictionary'];

const NAME_PREFIX = 'index/';
const HEAD_NAME = `${NAME_PREFIX}head`;

const readStoredIndex = async (database, signature) => {
  try {
    const head = await database.readJson(HEAD_NAME);
    if (head?.signature !== signature) return null;
    const names = head.partLengths.map((_, index) => NAME_PREFIX + index);
    const parts = (await database.readTexts(names)).map((part) => part ?? '');
    return parts.every((part, index) => part.length === head.partLengths[index])
      ? await openIndexInBatches(parts, { yieldToEventLoop })
      : null;
  } catch {
    // A corrupt index is rebuilt from the cached chunks.
    return null;
  }
};

const writeIndex = (database, signature, parts) =>
  database.runTransaction((transaction) => {
    database.listNames(NAME_PREFIX).forEach(transaction.removeDocument);
    parts.forEach((part, index) => transaction.writeText(NAME_PREFIX + index, part));
    transaction.writeJson(HEAD_NAME, { signature, partLengths: parts.map(({ length }) => length) });
  });

/** Resolves to the search index, which is built once per dictionary version; to null until every word chunk is cached. */
export const loadDictionaryIndex = async ({ content, database, crypto, reportError }) => {
  const chunkIds = listWordChunks(content).map(({ id }) => id);
  if (chunkIds.length === 0 || !chunkIds.every(content.isCached)) return null;

  const signature = await crypto.hashText(
    [INDEX_FORMAT_VERSION, ...chunkIds.map(content.getCachedHash)].join(),
  );
  const storedIndex = await readStoredIndex(database, signature);
  if (storedIndex) return storedIndex;

  const words = [];
  for (const chunkId of chunkIds) {
    // The index holds no examples, and dropping them here halves the memory that the build needs.
    for (const { examples, ...word } of await content.readChunk(chunkId))
      words.push({ ...word, chunkId });
  }
  const parts = await buildIndexParts(words, { yieldToEventLoop });
  // Without free space the index still serves this launch, and the next one builds it again.
  await writeIndex(database, signature, parts).catch(reportError);
  return openIndexInBatches(parts, { yieldToEventLoop });
};
