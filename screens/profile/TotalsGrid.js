import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBadgeMetrics } from '../../src/badges/badgeSelectors';
import { useLocale } from '../../src/i18n/useLocale';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import StatisticCard from './StatisticCard';

const TotalsGrid = () => {
  const { t, formatNumber } = useLocale();
  const { xp, streak, lessons, units } = useSelector(selectBadgeMetrics);
  return (
    <Column gap={10}>
      <Row gap={10} style={styles.row}>
        <StatisticCard
          picture="high-voltage"
          tint="violet"
          value={formatNumber(xp)}
          label={t('profile.totalXp')}
        />
        <StatisticCard
          picture="fire"
          tint="red"
          value={t('streak.dayCount', { count: streak })}
          label={t('streak.longest')}
        />
      </Row>
      <Row gap={10} style={styles.row}>
        <StatisticCard
          picture="books"
          tint="teal"
          value={formatNumber(lessons)}
          label={t('course.lessons')}
        />
        <StatisticCard
          picture="trophy"
          tint="blue"
          value={formatNumber(units)}
          label={t('profile.units')}
        />
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

export default TotalsGrid;
