import translations from './translations.json';

export const examsFeature = { translations };
