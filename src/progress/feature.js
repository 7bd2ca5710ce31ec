import { storeFullSegments, uploadAttempts } from './attemptQueue';
import { progressSlice } from './progressSlice';
import { recordLoweredGoal } from './recordLoweredGoal';
import { sentAttemptsSlice } from './sentAttemptsSlice';
import translations from './translations.json';

export const progressFeature = {
  translations,
  slices: [progressSlice, sentAttemptsSlice],
  listeners: [recordLoweredGoal],
  prepareSync: storeFullSegments,
  syncAccount: uploadAttempts,
};
