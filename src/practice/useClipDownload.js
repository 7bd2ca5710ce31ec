import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependency } from '../dependencies/useDependency';

/** The listening `items` whose clips are not on the phone, and their download. */
export const useClipDownload = (items) => {
  const apiUrl = useDependency('apiUrl');
  const mediaCache = useDependency('mediaCache');
  const [missingItems, setMissingItems] = useState(() =>
    items.filter(({ audioUrl }) => !mediaCache.findFileUri(apiUrl + audioUrl)),
  );

  const { mutate, isPending, isError } = useMutation({
    mutationFn: async () => {
      for (const item of missingItems) {
        await mediaCache.downloadFile(apiUrl + item.audioUrl);
        setMissingItems((remainingItems) =>
          remainingItems.filter((remainingItem) => remainingItem !== item),
        );
      }
    },
  });
  return { missingItems, isPending, isError, startDownload: () => mutate() };
};
