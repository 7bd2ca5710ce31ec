import translations from './translations.json';
import { voicesSlice } from './voicesSlice';

export const speechFeature = {
  translations,
  slices: [voicesSlice],
};
