import { lettersKind, phraseListeningKind } from './speakingQuizzes';
import { speakingModeSlice, speakingProgressSlice, spokenLinesSlice } from './speakingSlices';
import translations from './translations.json';

export const speakingFeature = {
  translations,
  slices: [speakingProgressSlice, spokenLinesSlice, speakingModeSlice],
  quizKinds: [phraseListeningKind, lettersKind],
};
