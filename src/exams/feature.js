import { examResultsSlice } from './examResultsSlice';
import { mockExamKind } from './mockExamKind';
import translations from './translations.json';

export const examsFeature = { translations, slices: [examResultsSlice], quizKinds: [mockExamKind] };
