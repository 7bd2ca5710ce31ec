import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectTodayXp } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';

const DailyGoalBar = () => {
  const { t } = useTranslation();
  const xp = useSelector(selectTodayXp);
  const goalXp = useSelector((state) => state.settings.dailyGoalXp);
  return (
    <Row>
      <AppText variant="captionBold">{t('home.todayGoal')}</AppText>
      <ProgressBar
        progress={xp / goalXp}
        label={t('home.todayGoal')}
        color="goalProgress"
        style={styles.bar}
      />
      <AppText variant="captionBold" color="textSecondary">
        {t('home.goalProgress', { xp, goalXp })}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({ bar: { flex: 1, minWidth: 48 } });

export default DailyGoalBar;
