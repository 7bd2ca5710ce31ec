import { useIsMutating, useQuery } from '@tanstack/react-query';

import { useDependency } from '../dependencies/useDependency';

/** `usage` is {textByteCount, mediaByteCount}, or undefined while it is measured. */
export const useStorageUsage = () => {
  const database = useDependency('database');
  const mediaCache = useDependency('mediaCache');
  const isDownloading = useIsMutating() > 0;
  const { data: usage, refetch } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      textByteCount: await database.measureByteCount(),
      mediaByteCount: mediaCache.getByteCount(),
    }),
    networkMode: 'always',
    enabled: !isDownloading,
  });

  const clearMedia = () => {
    mediaCache.clearFiles();
    refetch();
  };
  return { usage, clearMedia };
};
