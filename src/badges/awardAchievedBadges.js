import { formatTimestamp } from '../../utils/dhakaTime';
import { selectBadgeMetrics } from '../progress/progressSelectors';
import { listAchievedBadges } from './badgeRules';
import { awardBadges } from './badgesSlice';

export const awardAchievedBadges = () => (dispatch, getState) => {
  const badgeIds = listAchievedBadges(selectBadgeMetrics(getState())).map(({ id }) => id);
  dispatch(awardBadges({ badgeIds, earnedAt: formatTimestamp(Date.now()) }));
};
