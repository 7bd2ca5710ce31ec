import { useSelector } from 'react-redux';

import { useDependency } from '../dependencies/useDependency';
import { selectContentRevision } from './contentSlices';

/** Returns a function that gives the download size of a chunk, or 0 if any version of it is on the phone. */
export const useMissingByteCount = () => {
  const content = useDependency('content');
  useSelector(selectContentRevision);
  return (chunkId) =>
    content.isCached(chunkId) ? 0 : content.measureChunks((id) => id === chunkId).missingByteCount;
};
