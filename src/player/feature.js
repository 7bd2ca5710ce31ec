import { quizPlansSlice, quizzesSlice } from './quizzesSlice';
import translations from './translations.json';

export const playerFeature = {
  translations,
  slices: [quizzesSlice, quizPlansSlice],
};
