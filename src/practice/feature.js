import { missedWordsSlice } from './missedWordsSlice';
import { practiceScoresSlice } from './practiceScoresSlice';
import translations from './translations.json';

export const practiceFeature = {
  translations,
  slices: [practiceScoresSlice, missedWordsSlice],
};
