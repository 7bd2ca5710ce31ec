import translations from './translations.json';
import { wordRequestsSlice } from './wordRequestsSlice';

export const wordRequestsFeature = {
  translations,
  slices: [wordRequestsSlice],
};
