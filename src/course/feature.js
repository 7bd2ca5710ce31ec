import { buildPicturesChunkId } from '../pictures/pictureChunks';
import { buildUnitChunkId, OUTLINE_CHUNK_ID } from './courseChunks';
import { lessonKind, sectionTestKind, unitTestKind } from './courseKinds';
import { selectCurrentUnitId } from './courseSelectors';
import translations from './translations.json';

export const courseFeature = {
  translations,
  quizKinds: [lessonKind, unitTestKind, sectionTestKind],
  selectRequiredChunkIds: (state) => {
    const unitId = selectCurrentUnitId(state);
    const unitIds = [unitId, unitId + 1];
    return [
      OUTLINE_CHUNK_ID,
      ...unitIds.map(buildUnitChunkId),
      ...unitIds.map(buildPicturesChunkId),
    ];
  },
  listeners: [
    {
      predicate: (action, state, previousState) =>
        state.progress !== previousState.progress &&
        selectCurrentUnitId(state) !== selectCurrentUnitId(previousState),
      effect: (action, { extra: { contentTask } }) => void contentTask.run(),
    },
  ],
};
