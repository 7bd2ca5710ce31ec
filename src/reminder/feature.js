import translations from './translations.json';

export const reminderFeature = { translations };
