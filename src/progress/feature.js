import { storeFullSegments, uploadAttempts } from './attemptQueue';
import { goalCelebrationSlice } from './goalCelebrationSlice';
import { progressSlice } from './progressSlice';
import { recordLoweredGoal } from './recordLoweredGoal';
import { sentAttemptsSlice } from './sentAttemptsSlice';
import translations from './translations.json';

export const progressFeature = {
  translations,
  slices: [progressSlice, sentAttemptsSlice, goalCelebrationSlice],
  listeners: [recordLoweredGoal],
  prepareSync: storeFullSegments,
  syncAccount: uploadAttempts,
};
