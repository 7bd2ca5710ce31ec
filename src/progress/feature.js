import { storeFullSegments, uploadAttempts } from './attemptQueue';
import { progressSlice } from './progressSlice';
import translations from './translations.json';

export const progressFeature = {
  translations,
  slices: [progressSlice],
  prepareSync: storeFullSegments,
  syncAccount: uploadAttempts,
};
