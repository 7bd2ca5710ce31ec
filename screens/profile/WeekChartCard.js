import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectTotals, selectStudyDate } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import { sumValues } from '../../utils/arrays';
import { listWeekDates } from '../../utils/dhakaTime';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 8;

const WeekChartCard = () => {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const today = useSelector(selectStudyDate);
  const { days } = useSelector(selectTotals);
  const dates = listWeekDates(today);
  const xpValues = dates.map((date) => days[date]?.xp ?? 0);
  const maxXp = Math.max(1, ...xpValues);

  const renderBar = (xp, index) => {
    const activeColor = dates[index] === today ? colors.accent : colors.steel;
    return (
      <Column
        key={dates[index]}
        isFilling
        isCentered
        accessible
        aria-label={`${t(`weekdays.${index + 1}`)}: ${t('common.xp', { xp })}`}
      >
        {xp > 0 && (
          <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
            {formatNumber(xp)}
          </AppText>
        )}
        <View
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (xp / maxXp) * MAX_BAR_HEIGHT),
              backgroundColor: xp > 0 ? activeColor : colors.border,
            },
          ]}
        />
        <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
          {t(`weekdays.${index + 1}`)}
        </AppText>
      </Column>
    );
  };

  return (
    <Card color="card">
      <Row isSpread>
        <AppText variant="label">{t('profile.thisWeek')}</AppText>
        <AppText variant="captionBold" color="textSecondary">
          {t('common.xp', { xp: sumValues(xpValues) })}
        </AppText>
      </Row>
      <Row gap={0} style={styles.bars}>
        {xpValues.map(renderBar)}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  bar: { width: '76%', borderRadius: 8 },
});

export default WeekChartCard;
