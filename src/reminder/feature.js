import { reminderOfferSlice } from './reminderOfferSlice';
import translations from './translations.json';

export const reminderFeature = { translations, slices: [reminderOfferSlice] };
