import { useSelector } from 'react-redux';

import { useAvailableChunks } from '../content/contentQueries';
import { selectContentRevision } from '../content/contentSlices';
import { useDependency } from '../dependencies/useDependency';
import { buildPackChunkId } from './speakingChunks';

/** Returns the packs among `summaries` that are on the phone. It downloads nothing. */
export const useDownloadedPacks = (summaries) => {
  const content = useDependency('content');
  useSelector(selectContentRevision);
  const chunkIds = summaries.map(({ id }) => buildPackChunkId(id)).filter(content.isCached);
  return useAvailableChunks(chunkIds);
};
