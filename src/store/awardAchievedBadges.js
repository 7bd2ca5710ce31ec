import { formatTimestamp } from '../../utils/dhakaTime';
import { listAchievedBadges } from '../progress/badges';
import { awardBadges } from './badgesSlice';
import { selectBadgeMetrics } from './progressSelectors';

export const awardAchievedBadges = () => (dispatch, getState) => {
  const badgeIds = listAchievedBadges(selectBadgeMetrics(getState())).map(({ id }) => id);
  dispatch(awardBadges({ badgeIds, earnedAt: formatTimestamp(Date.now()) }));
};
