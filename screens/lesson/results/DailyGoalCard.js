import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  selectIsGoalMet,
  selectStreak,
  selectTodayXp,
} from '../../../src/progress/progressSelectors';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Icon from '../../../src/ui/Icon';
import Picture from '../../../src/ui/Picture';
import ProgressBar from '../../../src/ui/ProgressBar';

const DailyGoalCard = () => {
  const { t } = useTranslation();
  const { streakDays } = useSelector(selectStreak);
  const isGoalMet = useSelector(selectIsGoalMet);
  const xp = useSelector(selectTodayXp);
  const goalXp = useSelector((state) => state.settings.dailyGoalXp);
  return (
    <Card style={styles.card}>
      <Picture picture={isGoalMet ? 'fire' : 'high-voltage'} size={34} />
      <Column isFilling gap={isGoalMet ? 0 : 4}>
        <AppText variant="label">
          {isGoalMet
            ? t('streak.label', { count: streakDays })
            : t('streak.xpToGoal', { xp: Math.max(1, goalXp - xp) })}
        </AppText>
        {isGoalMet ? (
          <AppText variant="caption" color="textSecondary">
            {t('results.goalMet', { xp })}
          </AppText>
        ) : (
          <ProgressBar
            progress={xp / goalXp}
            color="goalProgress"
            height={10}
            label={t('home.goalProgress', { xp, goalXp })}
          />
        )}
      </Column>
      {isGoalMet && <Icon name="checkmark-circle" size={28} color="success" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});

export default DailyGoalCard;
