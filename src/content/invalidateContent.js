import { isWordChunkId } from './chunkIds';

/** Refetches the queries that read `chunkId`. The dictionary waits until all its chunks are current. */
export const invalidateContent = ({ queryClient, content }, chunkId) => {
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] === 'content' && queryKey.includes(chunkId),
  });
  const isDictionaryCurrent = () =>
    content
      .listChunks()
      .every(({ id, hash }) => !isWordChunkId(id) || content.getCachedHash(id) === hash);
  if (isWordChunkId(chunkId) && isDictionaryCurrent())
    queryClient.resetQueries({ queryKey: ['content', 'dictionary'] });
};
