import { lettersKind, phraseListeningKind } from './speakingQuizzes';
import { speakingModeSlice, speakingProgressSlice, spokenLinesSlice } from './speakingSlices';
import { pendingSpokenXpSlice, recoverSpokenXp } from './spokenXp';
import translations from './translations.json';

export const speakingFeature = {
  translations,
  slices: [speakingProgressSlice, spokenLinesSlice, speakingModeSlice, pendingSpokenXpSlice],
  listeners: [recoverSpokenXp],
  quizKinds: [phraseListeningKind, lettersKind],
};
