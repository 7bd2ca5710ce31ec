import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { selectContentRevision } from './contentSlices';

// Content is read from the phone, so these queries must run offline too.
export const CONTENT_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  structuralSharing: false,
  refetchOnReconnect: true,
};
const DOWNLOAD_MUTATION_KEY = ['download'];

/** Resolves to the items of every chunk in `chunkIds`. */
export const useChunks = (chunkIds) => {
  const content = useDependency('content');
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: ['content', 'chunks', ...chunkIds],
    queryFn: async () => (await Promise.all(chunkIds.map(content.readChunk))).flat(),
  });
};

export const useChunk = (chunkId) => useChunks([chunkId]);

/** The size, progress and trigger of an optional download: the chunks whose id satisfies `isIncluded`. */
export const useContentDownload = (isIncluded) => {
  const content = useDependency('content');
  useSelector(selectContentRevision);
  const { mutate, error } = useMutation({
    mutationKey: DOWNLOAD_MUTATION_KEY,
    networkMode: 'always',
    mutationFn: () => content.downloadMatchingChunks(isIncluded),
  });
  const { totalByteCount, missingByteCount } = content.measureChunks(isIncluded);
  return {
    totalByteCount,
    missingByteCount,
    error,
    progress: totalByteCount > 0 ? 1 - missingByteCount / totalByteCount : 0,
    isDownloading: useIsMutating({ mutationKey: DOWNLOAD_MUTATION_KEY }) > 0,
    startDownload: () => mutate(),
  };
};
