import { renewSession } from './renewSession';
import translations from './translations.json';

export const accountFeature = {
  translations,
  syncOptional: renewSession,
};
