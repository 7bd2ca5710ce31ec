import { useDependency } from '../dependencies/useDependency';
import { buildPicturesChunkId } from '../pictures/pictureChunks';
import { useWordPictures } from '../pictures/useWordPictures';

/** Returns a course word's picture if it is on the phone: a round spans too many units to download theirs. */
export const useCardPicture = (unitId, pictureKey) => {
  const isCached = useDependency('content').isCached(buildPicturesChunkId(unitId));
  return useWordPictures(isCached ? unitId : undefined).get(pictureKey);
};
