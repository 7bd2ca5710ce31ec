import { createInstance } from 'i18next';

import { formatNumber } from './format';
import bn from './locales/bn.json';
import en from './locales/en.json';

export const LANGUAGE_NAMES = { bn: 'বাংলা', en: 'English' };

export const createI18n = () => {
  const i18n = createInstance();
  i18n.init({
    lng: 'bn',
    fallbackLng: 'en',
    initAsync: false,
    resources: { bn: { translation: bn }, en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('digits', formatNumber);
  return i18n;
};
