import { bankPracticeKind, jobMockKind } from './bankKinds';
import { bankAnswersSlice, jobMockResultsSlice } from './bankSlices';
import translations from './translations.json';

export const bankFeature = {
  translations,
  slices: [bankAnswersSlice, jobMockResultsSlice],
  quizKinds: [bankPracticeKind, jobMockKind],
};
