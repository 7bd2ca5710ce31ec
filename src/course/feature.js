import { buildUnitChunkId, OUTLINE_CHUNK_ID } from './courseChunks';
import { selectCurrentUnitId } from './courseSelectors';
import translations from './translations.json';

export const courseFeature = {
  translations,
  selectRequiredChunkIds: (state) => {
    const unitId = selectCurrentUnitId(state);
    return [OUTLINE_CHUNK_ID, buildUnitChunkId(unitId), buildUnitChunkId(unitId + 1)];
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
