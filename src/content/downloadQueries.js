import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { sumValues } from '../../utils/arrays';
import { useDependency } from '../dependencies/useDependency';
import { selectIsOnline } from '../environment/environmentSlice';
import {
  addRequestedIds,
  removeRequestedIds,
  selectContentRevision,
  selectRequestedIds,
} from './contentSlices';

const OFFLINE_ERROR = { code: 'unreachable' };

/**
 * A download continues by itself, across outages and launches, until it is complete or cancelled.
 * While it `isDownloading`, an `error` says why it is waiting, and `startDownload` tries again now.
 */
const useDownload = ({ missingIds, totalByteCount, missingByteCount }) => {
  const dispatch = useDispatch();
  const requestedIds = useSelector(selectRequestedIds);
  const isOnline = useSelector(selectIsOnline);
  const errorCode = useSelector((state) => state.downloads.errorCode);
  const isDownloading =
    missingIds.length > 0 && missingIds.every((id) => requestedIds.includes(id));
  const error = isOnline ? errorCode && { code: errorCode } : OFFLINE_ERROR;
  return {
    totalByteCount,
    missingByteCount,
    missingCount: missingIds.length,
    progress: totalByteCount > 0 ? 1 - missingByteCount / totalByteCount : 0,
    isDownloading,
    error: isDownloading ? error : null,
    startDownload: () => dispatch(addRequestedIds(missingIds)),
    cancelDownload: () => dispatch(removeRequestedIds(missingIds)),
  };
};

/** The optional download of the chunks whose id satisfies `isIncluded`. */
export const useContentDownload = (isIncluded) => {
  const content = useDependency('content');
  const dispatch = useDispatch();
  useSelector(selectContentRevision);
  const { missingChunkIds, ...byteCounts } = content.measureChunks(isIncluded);
  const download = useDownload({ missingIds: missingChunkIds, ...byteCounts });
  // Until a manifest lists these chunks, there is nothing to request.
  const listing = useMutation({
    mutationFn: content.refreshManifest,
    onSuccess: () => dispatch(addRequestedIds(content.measureChunks(isIncluded).missingChunkIds)),
  });
  if (byteCounts.totalByteCount > 0) return download;
  return { ...download, error: listing.error, startDownload: () => listing.mutate() };
};

/** The optional download of the clips of `items`, each with an `audioUrl` and an `audioByteCount`. */
export const useClipDownload = (items) => {
  const apiUrl = useDependency('apiUrl');
  const mediaCache = useDependency('mediaCache');
  useSelector(selectContentRevision);
  const missingItems = items.filter(({ audioUrl }) => !mediaCache.findFileUri(apiUrl + audioUrl));
  const sumByteCounts = (clips) => sumValues(clips.map(({ audioByteCount }) => audioByteCount));
  return useDownload({
    missingIds: missingItems.map(({ audioUrl }) => audioUrl),
    totalByteCount: sumByteCounts(items),
    missingByteCount: sumByteCounts(missingItems),
  });
};
