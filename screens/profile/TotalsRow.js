import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectStreak, selectTotalXp } from '../../src/progress/progressSelectors';
import Row from '../../src/ui/Row';
import StatisticCard from './StatisticCard';

const TotalsRow = () => {
  const { t, formatNumber } = useLocale();
  const totalXp = useSelector(selectTotalXp);
  const { longestStreak } = useSelector(selectStreak);
  return (
    <Row gap={10} style={styles.row}>
      <StatisticCard
        icon="flash"
        color="xp"
        value={formatNumber(totalXp)}
        label={t('profile.totalXp')}
      />
      <StatisticCard
        icon="flame"
        color="streak"
        value={t('streak.dayCount', { count: longestStreak })}
        label={t('streak.longest')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

export default TotalsRow;
