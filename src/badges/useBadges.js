import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BADGES } from './badgeRules';
import { selectBadgeMetrics } from './badgeSelectors';
import { selectEarnedBadges } from './badgesSlice';

/** Every badge with its texts and progress: earned ones first, then the nearest to being earned. */
export const useBadges = () => {
  const { t } = useTranslation();
  const metrics = useSelector(selectBadgeMetrics);
  const earnedBadges = useSelector(selectEarnedBadges);
  return BADGES.map(({ id, metric, target, tier }) => {
    const value = earnedBadges[id] ? target : Math.min(target, metrics[metric]);
    return {
      id,
      metric,
      target,
      tier,
      value,
      isEarned: value === target,
      name: t(`badges.names.${id}`),
      criterion: t(`badges.criteria.${metric}`, { count: target }),
    };
  }).sort((first, second) => second.value / second.target - first.value / first.target);
};
