import { useQueries, useQuery } from '@tanstack/react-query';

import { useDependency } from '../dependencies/useDependency';

// Content is read from the phone, so these queries must run offline too.
export const CONTENT_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  structuralSharing: false,
  refetchOnReconnect: true,
};

const buildChunksQuery = (content, chunkIds) => ({
  ...CONTENT_QUERY_OPTIONS,
  queryKey: ['content', 'chunks', ...chunkIds],
  queryFn: async () => (await Promise.all(chunkIds.map(content.readChunk))).flat(),
});

/** Resolves to the items of every chunk in `chunkIds`, and fails if one cannot be read. */
export const useChunks = (chunkIds) =>
  useQuery(buildChunksQuery(useDependency('content'), chunkIds));

export const useChunk = (chunkId) => useChunks([chunkId]);

const combineAvailableChunks = (queries) => {
  const missingQueries = queries.filter(({ data }) => !data);
  const isEmpty = missingQueries.length > 0 && missingQueries.length === queries.length;
  const isFetching = missingQueries.some((query) => query.isFetching);
  return {
    data: isEmpty ? undefined : queries.flatMap(({ data }) => data ?? []),
    missingFlags: queries.map(({ data }) => !data),
    isFetching,
    isError: isEmpty && !isFetching,
    error: missingQueries[0]?.error,
    refetch: () => missingQueries.forEach((query) => query.refetch()),
  };
};

/**
 * Like useChunks, but `data` has the items of each chunk as soon as it is read, and it fails only
 * if none can be. `missingChunkIds` are still downloading, while `isFetching`, or unreachable.
 */
export const useAvailableChunks = (chunkIds) => {
  const content = useDependency('content');
  const { missingFlags, ...query } = useQueries({
    queries: chunkIds.map((chunkId) => buildChunksQuery(content, [chunkId])),
    combine: combineAvailableChunks,
  });
  return { ...query, missingChunkIds: chunkIds.filter((_, index) => missingFlags[index]) };
};
