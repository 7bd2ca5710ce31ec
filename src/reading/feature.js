import { ownTextSlice } from './ownTextSlice';
import { readingKind } from './readingPlan';
import translations from './translations.json';

export const readingFeature = { translations, slices: [ownTextSlice], quizKinds: [readingKind] };
