import { reportsSlice } from './reportsSlice';
import translations from './translations.json';
import { uploadReports } from './uploadReports';

export const reportsFeature = {
  translations,
  slices: [reportsSlice],
  syncOptional: uploadReports,
};
