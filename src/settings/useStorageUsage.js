import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { reportMediaChange, selectRequestedIds } from '../content/contentSlices';
import { useDependency } from '../dependencies/useDependency';

/** `usage` is {textByteCount, mediaByteCount}, or undefined while it is measured. */
export const useStorageUsage = () => {
  const database = useDependency('database');
  const mediaCache = useDependency('mediaCache');
  const dispatch = useDispatch();
  const isDownloading = useSelector(selectRequestedIds).length > 0;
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
    dispatch(reportMediaChange());
    refetch();
  };
  return { usage, clearMedia };
};
