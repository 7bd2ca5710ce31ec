import { useTranslation } from 'react-i18next';

import { formatDuration, formatNumber, localiseDigits } from './format';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `t`, and the formatters of the interface language. */
export const useLocale = () => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;

  return {
    t,
    language,
    formatNumber: (value) => formatNumber(value, language),
    formatDuration: (durationMs) => formatDuration(durationMs, language),
    formatByteCount: (byteCount) =>
      byteCount < MEGABYTE
        ? t('common.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
        : t('common.megabytes', { size: (byteCount / MEGABYTE).toFixed(1) }),
    formatDate: (date) => {
      const [year, month, day] = date.split('-').map(Number);
      return localiseDigits(`${day} ${t(`months.${month}`)} ${year}`, language);
    },
    /** Reads `titleBn` or `titleEn`, for example, from a content item. */
    getLocalisedField: (item, field) => item[language === 'bn' ? `${field}Bn` : `${field}En`],
    /** Returns the learner's message for a failed action, never the error's own text. */
    describeError: (error) => t([`errors.${error.code}`, 'errors.unknown']),
  };
};
