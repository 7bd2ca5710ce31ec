import { createSerialQueue } from '../../utils/createSerialQueue';
import { readIndex } from './indexStorage';
import { updateIndex } from './updateIndex';

export const DICTIONARY_QUERY_KEY = ['content', 'dictionary'];

/** Holds the search index. Both functions resolve to null until the dictionary is downloaded. */
export const createDictionary = (dependencies) => {
  const { database, queryClient, reportError } = dependencies;
  const enqueue = createSerialQueue();
  let pendingRead;
  let current = null;

  const readStoredIndex = () =>
    (pendingRead ??= readIndex(database).then((stored) => {
      current = stored;
    }));

  /** Resolves to the index of the chunks that are cached now, and shows it on the open screens. */
  const loadCurrentIndex = () =>
    enqueue(async () => {
      await readStoredIndex();
      const previous = current;
      current = await updateIndex(dependencies, previous);
      const index = current?.index ?? null;
      if (current !== previous && queryClient.getQueryState(DICTIONARY_QUERY_KEY))
        queryClient.setQueryData(DICTIONARY_QUERY_KEY, index);
      return index;
    });

  /** Resolves to the stored index without waiting for its update. */
  const loadIndex = async () => {
    await readStoredIndex();
    if (!current) return loadCurrentIndex();
    loadCurrentIndex().catch(reportError);
    return current.index;
  };

  return { loadIndex, loadCurrentIndex };
};
