import { cardsSlice } from './cardsSlice';
import translations from './translations.json';

export const reviewFeature = {
  translations,
  slices: [cardsSlice],
};
