import { createInstance } from 'i18next';

import { formatNumber } from './format';
import sharedTranslations from './translations.json';

export const LANGUAGE_NAMES = { bn: 'বাংলা', en: 'English' };

/** Returns one language's texts from the shared ones and `translationList`, whose items are {bn, en}. */
export const mergeTranslations = (translationList, language) =>
  Object.assign({}, ...[sharedTranslations, ...translationList].map((item) => item[language]));

export const createI18n = (translationList = []) => {
  const i18n = createInstance();
  i18n.init({
    lng: 'bn',
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      bn: { translation: mergeTranslations(translationList, 'bn') },
      en: { translation: mergeTranslations(translationList, 'en') },
    },
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('digits', formatNumber);
  return i18n;
};
