import { practiceSlice } from './practiceSlice';
import translations from './translations.json';

export const practiceFeature = {
  translations,
  slices: [practiceSlice],
};
