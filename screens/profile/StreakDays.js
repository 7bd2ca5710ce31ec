import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import {
  selectGoalDates,
  selectStreak,
  selectStudyDate,
} from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Picture from '../../src/ui/Picture';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import { listWeekDates } from '../../utils/dhakaTime';

const DAY_SIZE = 34;
const DAY_APPEARANCES = {
  met: { fill: 'highlight', color: 'onHighlight', picture: 'fire' },
  frozen: { fill: 'bluePastel', color: 'onHighlight', picture: 'shield' },
  none: { color: 'text' },
  future: { color: 'textSecondary' },
};

/**
 * Marks each day on which the goal was met or a freeze was used. `weeks` holds seven dates a week,
 * with null for a blank; it defaults to this week.
 */
const StreakDays = ({ weeks }) => {
  const { t, formatDate, formatNumber } = useLocale();
  const { colors } = useTheme();
  const today = useSelector(selectStudyDate);
  const goalDates = useSelector(selectGoalDates);
  const { frozenDates } = useSelector(selectStreak);
  const shownWeeks = weeks ?? [listWeekDates(today)];

  const getStatus = (date) => {
    if (goalDates.includes(date)) return 'met';
    if (frozenDates.includes(date)) return 'frozen';
    return date > today ? 'future' : 'none';
  };

  const renderDay = (date, index) => {
    if (!date) return <Column key={index} isFilling />;
    const status = getStatus(date);
    const { fill, color, picture } = DAY_APPEARANCES[status];
    return (
      <Column
        key={index}
        isFilling
        isCentered
        accessible
        aria-label={t(`streak.days.${status}`, { date: formatDate(date) })}
      >
        <View
          style={[
            styles.day,
            { backgroundColor: colors[fill] },
            date === today && { borderWidth: 2, borderColor: colors.streak },
          ]}
        >
          <AppText variant={fill ? 'label' : 'body'} color={color} allowFontScaling={false}>
            {formatNumber(Number(date.slice(-2)))}
          </AppText>
          {picture && (
            <View style={styles.mark}>
              <Picture picture={picture} size={16} />
            </View>
          )}
        </View>
      </Column>
    );
  };

  return (
    <Column gap={6}>
      <Row gap={0} aria-hidden>
        {shownWeeks[0].map((_, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            allowFontScaling={false}
            style={styles.weekday}
          >
            {t(`weekdays.${index + 1}`)}
          </AppText>
        ))}
      </Row>
      {shownWeeks.map((dates, index) => (
        <Row key={index} gap={0}>
          {dates.map(renderDay)}
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: DAY_SIZE,
  },
  mark: { position: 'absolute', top: -5, right: -5 },
});

export default StreakDays;
