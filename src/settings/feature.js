import { deviceSlice } from './deviceSlice';
import { settingsSlice } from './settingsSlice';
import translations from './translations.json';

export const settingsFeature = {
  translations,
  slices: [settingsSlice, deviceSlice],
};
