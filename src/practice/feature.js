import { missedWordsSlice } from './missedWordsSlice';
import { grammarKind, listeningKind } from './practiceKinds';
import { practiceScoresSlice } from './practiceScoresSlice';
import translations from './translations.json';

export const practiceFeature = {
  translations,
  slices: [practiceScoresSlice, missedWordsSlice],
  quizKinds: [grammarKind, listeningKind],
};
