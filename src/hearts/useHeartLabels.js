import { useSelector } from 'react-redux';

import { useLocale } from '../i18n/useLocale';
import { selectIsSubscriber } from '../subscription/subscriptionSlice';

export const useHeartLabels = () => {
  const { t, formatNumber } = useLocale();
  const count = useSelector((state) => state.hearts.count);
  const isSubscriber = useSelector(selectIsSubscriber);
  return {
    isSubscriber,
    text: isSubscriber ? '∞' : formatNumber(count),
    accessibilityLabel: isSubscriber ? t('hearts.unlimited') : t('hearts.label', { count }),
  };
};
