import { studyGoalSlice } from './studyGoalSlice';
import translations from './translations.json';

export const planFeature = { translations, slices: [studyGoalSlice] };
