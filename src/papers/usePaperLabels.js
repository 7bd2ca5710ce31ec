import { sumValues } from '../../utils/arrays';
import { HOUR_MS, MINUTE_MS } from '../../utils/dhakaTime';
import { localiseDigits } from '../i18n/format';
import { useLocale } from '../i18n/useLocale';
import { getSkillNameKeys } from './skills';

const padDigits = (value) => String(value).padStart(2, '0');

/** `useLocale`, with the names and numbers of exam papers. */
export const usePaperLabels = () => {
  const locale = useLocale();
  const { t, language } = locale;
  return {
    ...locale,
    getSkillName: (skill) => t(getSkillNameKeys(skill)),
    getPaperTitle: ({ number }) => t('papers.paperTitle', { number }),
    formatLabel: ({ label }) => localiseDigits(label, language),
    formatYear: (year) => localiseDigits(String(year), language),
    formatScore: ({ marks, maximum }) => t('common.fraction', { value: marks, total: maximum }),
    describePattern: ({ slots, durationSeconds }) =>
      t('papers.format', {
        marks: sumValues(slots.map(({ marks }) => marks)),
        count: Number(((durationSeconds * 1000) / HOUR_MS).toFixed(1)),
      }),
    /** Returns hours, minutes and seconds, as 2:41:08. */
    formatClock: (durationMs) => {
      const hours = Math.floor(durationMs / HOUR_MS);
      const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
      const seconds = Math.floor((durationMs % MINUTE_MS) / 1000);
      return localiseDigits(`${hours}:${padDigits(minutes)}:${padDigits(seconds)}`, language);
    },
  };
};
