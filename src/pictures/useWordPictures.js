import { useMemo } from 'react';

import { useChunks } from '../content/contentQueries';
import { buildPicturesChunkId } from './pictureChunks';

/**
 * Returns a Map from the `textEn` of a unit's new words to their SVGs, for `Picture`. It is empty
 * without a `unitId` and until the pictures are on the phone, so a word must also work without one.
 */
export const useWordPictures = (unitId) => {
  const { data: pictureSets } = useChunks(unitId ? [buildPicturesChunkId(unitId)] : []);
  return useMemo(
    () => new Map(pictureSets?.[0]?.words.map(({ textEn, svg }) => [textEn, svg])),
    [pictureSets],
  );
};
