import { convertToBanglaDigits } from '../../utils/text';

export const localiseDigits = (text, language) =>
  language === 'bn' ? convertToBanglaDigits(text) : text;

// Hermes ignores Intl's numberingSystem on iOS, so grouping and digits are applied here.
// Bangla groups by lakh and crore: 12,34,567.
export const formatNumber = (value, language) => {
  const groupPattern = language === 'bn' ? /\d(?=(\d\d)*\d{3}$)/g : /\d(?=(\d{3})+$)/g;
  return localiseDigits(String(value).replace(groupPattern, '$&,'), language);
};

export const formatDuration = (durationMs, language) => {
  const seconds = Math.round(durationMs / 1000);
  return localiseDigits(
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    language,
  );
};
