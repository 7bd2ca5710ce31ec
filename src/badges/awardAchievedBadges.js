import { formatTimestamp } from '../../utils/dhakaTime';
import { listAchievedBadges } from './badgeRules';
import { selectBadgeMetrics } from './badgeSelectors';
import { awardBadges } from './badgesSlice';

export const awardAchievedBadges = () => (dispatch, getState) => {
  const badgeIds = listAchievedBadges(selectBadgeMetrics(getState())).map(({ id }) => id);
  dispatch(awardBadges({ badgeIds, earnedAt: formatTimestamp(Date.now()) }));
};
