import { useQuery } from '@tanstack/react-query';

import { fetchEntryPicture } from '../../api/words';
import { CONTENT_QUERY_OPTIONS, useChunk, useChunks } from '../content/contentQueries';
import { useDependency } from '../dependencies/useDependency';
import { buildPicturesChunkId, PICTURE_INDEX_CHUNK_ID } from './pictureChunks';

/**
 * Returns the SVG of the dictionary entry `wordId`, or undefined. It is read from its unit's pictures
 * if they are on the phone. Otherwise, with `canFetch`, the server sends that one picture.
 */
export const useEntryPicture = (wordId, { canFetch }) => {
  const content = useDependency('content');
  const publicClient = useDependency('publicClient');
  const { data: summaries } = useChunk(PICTURE_INDEX_CHUNK_ID);
  const unitId = summaries?.find(({ wordIds }) => wordIds.includes(wordId))?.id;
  const hasPicture = unitId !== undefined;
  const isCached = hasPicture && content.isCached(buildPicturesChunkId(unitId));

  const { data: pictureSets } = useChunks(isCached ? [buildPicturesChunkId(unitId)] : []);
  const { data: fetchedPicture } = useQuery({
    ...CONTENT_QUERY_OPTIONS,
    queryKey: ['entryPicture', unitId, wordId],
    queryFn: () => fetchEntryPicture(publicClient, { unitId, wordId }),
    enabled: hasPicture && !isCached && canFetch,
  });
  const cachedPicture = pictureSets?.[0]?.words.find((picture) => picture.wordId === wordId);
  return (cachedPicture ?? fetchedPicture)?.svg;
};
