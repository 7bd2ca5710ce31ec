import { listGapExercises } from './gapExercises';
import { paperResultsSlice, questionScoresSlice } from './resultSlices';
import { paperAnswersSlice, paperCopiesSlice, sittingsSlice } from './sittingSlices';
import translations from './translations.json';

export const papersFeature = {
  translations,
  slices: [
    sittingsSlice,
    paperCopiesSlice,
    paperAnswersSlice,
    paperResultsSlice,
    questionScoresSlice,
  ],
  listDerivedExercises: (item) => (item.practiceQuestions ? listGapExercises(item) : []),
};
