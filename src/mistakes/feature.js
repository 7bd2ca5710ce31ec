import { reportChunkChange } from '../content/contentSlices';
import { removeUnpublishedMistakes } from './mistakeExercises';
import { mistakesSlice } from './mistakesSlice';
import translations from './translations.json';

export const mistakesFeature = {
  translations,
  slices: [mistakesSlice],
  listeners: [
    {
      actionCreator: reportChunkChange,
      effect: ({ payload: chunkId }, { dispatch }) => dispatch(removeUnpublishedMistakes(chunkId)),
    },
  ],
};
