import translations from './translations.json';

export const writingFeature = { translations };
