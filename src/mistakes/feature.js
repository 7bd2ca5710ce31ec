import { reportChunkChange } from '../content/contentSlices';
import { removeUnpublishedMistakes } from './mistakeExercises';
import { mistakesDrillKind, mistakesPracticeKind } from './mistakeKinds';
import { mistakesSlice } from './mistakesSlice';
import translations from './translations.json';

export const mistakesFeature = {
  translations,
  slices: [mistakesSlice],
  quizKinds: [mistakesDrillKind, mistakesPracticeKind],
  listeners: [
    {
      actionCreator: reportChunkChange,
      effect: ({ payload: chunkId }, { dispatch }) => dispatch(removeUnpublishedMistakes(chunkId)),
    },
  ],
};
