import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsGoalMet, selectStreak, selectTodayXp } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import StreakDays from './StreakDays';

const StreakWeekCard = () => {
  const { t } = useTranslation();
  const { streakDays } = useSelector(selectStreak);
  const isGoalMet = useSelector(selectIsGoalMet);
  const missingXp = useSelector((state) => state.settings.dailyGoalXp - selectTodayXp(state));
  return (
    <Card color="card">
      <AppText variant="label" isCentered>
        {isGoalMet
          ? t('streak.label', { count: streakDays })
          : t('streak.xpToGoal', { xp: Math.max(1, missingXp) })}
      </AppText>
      <StreakDays />
    </Card>
  );
};

export default StreakWeekCard;
