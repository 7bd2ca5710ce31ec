import { examResultsSlice } from './examResultsSlice';
import translations from './translations.json';

export const examsFeature = { translations, slices: [examResultsSlice] };
