import { useSelector } from 'react-redux';

import { useChunk } from '../content/contentQueries';
import { OUTLINE_CHUNK_ID } from '../course/courseChunks';
import { selectCurrentUnitId } from '../course/courseSelectors';
import { getUnitLevel } from '../review/wordLists';

export const useLearnerLevel = () =>
  getUnitLevel(useChunk(OUTLINE_CHUNK_ID).data ?? [], useSelector(selectCurrentUnitId));
