import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { loadDictionaryIndex } from '../dictionary/loadDictionaryIndex';
import { useRuntime } from '../runtime/RuntimeContext';

// Content is read from the phone, so these queries must run offline too.
const CONTENT_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  structuralSharing: false,
  refetchOnReconnect: true,
};
const DOWNLOAD_MUTATION_KEY = ['download'];

/** Resolves to the items of every chunk in `chunkIds`. */
export const useChunks = (chunkIds) => {
  const { content } = useRuntime();
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: ['content', 'chunks', ...chunkIds],
    queryFn: async () => (await Promise.all(chunkIds.map(content.readChunk))).flat(),
  });
};

export const useChunk = (chunkId) => useChunks([chunkId]);

/** `data` is null until the dictionary is downloaded. */
export const useDictionary = ({ isEnabled = true } = {}) => {
  const runtime = useRuntime();
  return useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: ['content', 'dictionary'],
    queryFn: () => loadDictionaryIndex(runtime),
    gcTime: Infinity,
    enabled: isEnabled,
  });
};

/** The size, progress and trigger of an optional download: the chunks whose id satisfies `isIncluded`. */
export const useContentDownload = (isIncluded) => {
  const { content } = useRuntime();
  useSyncExternalStore(content.revision.subscribe, content.revision.getValue);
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
