import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from '../../src/environment/environmentSlice';
import { selectTotals } from '../../src/progress/progressSelectors';
import Notice from '../../src/ui/Notice';
import { sumValues } from '../../utils/arrays';
import { listWeekDates } from '../../utils/dhakaTime';

const selectWeekXp = (state) =>
  sumValues(
    listWeekDates(selectToday(state)).map((date) => selectTotals(state).days[date]?.xp ?? 0),
  );

const LeagueNotices = ({ week: { currentUser, lastWeek }, isOutdated, hasEnded }) => {
  const { t } = useTranslation();
  // Profile counts XP on the day it was earned, and the League in the week it was uploaded.
  const hasEarlierXp = currentUser.weeklyXp > useSelector(selectWeekXp) && !hasEnded;
  return (
    <>
      {isOutdated && <Notice icon="cloud-offline" message={t('league.outdated')} />}
      {currentUser.isExcluded && (
        <Notice isError icon="alert-circle" message={t('league.excluded')} />
      )}
      {hasEarlierXp && <Notice message={t('league.earlierXp')} />}
      {lastWeek && !hasEnded && <Notice icon="medal" message={t('league.lastWeek', lastWeek)} />}
    </>
  );
};

export default LeagueNotices;
