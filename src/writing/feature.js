import { draftsSlice } from './draftsSlice';
import { finishedWritingsSlice } from './finishedWritingsSlice';
import translations from './translations.json';

export const writingFeature = { translations, slices: [draftsSlice, finishedWritingsSlice] };
