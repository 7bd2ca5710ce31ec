import { profilesSlice } from './profilesSlice';
import translations from './translations.json';

export const profilesFeature = { translations, slices: [profilesSlice] };
