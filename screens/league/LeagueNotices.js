import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from '../../src/environment/environmentSlice';
import { selectTotals } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Notice from '../../src/ui/Notice';
import { sumValues } from '../../utils/arrays';
import { listWeekDates } from '../../utils/dhakaTime';

const selectWeekXp = (state) =>
  sumValues(
    listWeekDates(selectToday(state)).map((date) => selectTotals(state).days[date]?.xp ?? 0),
  );

const Remark = ({ text }) => (
  <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
    {text}
  </AppText>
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
      {lastWeek && !hasEnded && <Remark text={t('league.lastWeek', lastWeek)} />}
      {hasEarlierXp && <Remark text={t('league.earlierXp')} />}
    </>
  );
};

export default LeagueNotices;
