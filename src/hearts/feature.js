import { heartsSlice } from './heartsSlice';
import translations from './translations.json';

export const heartsFeature = {
  translations,
  slices: [heartsSlice],
};
