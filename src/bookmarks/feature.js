import { bookmarksSlice } from './bookmarksSlice';
import translations from './translations.json';

export const bookmarksFeature = {
  translations,
  slices: [bookmarksSlice],
};
