import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectToday } from '../../src/environment/environmentSlice';
import { useLocale } from '../../src/i18n/useLocale';
import { selectGoalDates, selectStreak } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import IconTile from '../../src/ui/IconTile';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import { addDays, listWeekDates } from '../../utils/dhakaTime';

const DAY_SIZE = 32;
const DAY_TILES = {
  met: { icon: 'flame', color: 'streak' },
  frozen: { icon: 'snow', color: 'steel' },
};

/** The last `weekCount` weeks, with each day on which the goal was met or a freeze was used. */
const StreakDays = ({ weekCount }) => {
  const { t, formatDate, formatNumber } = useLocale();
  const { colors } = useTheme();
  const today = useSelector(selectToday);
  const goalDates = useSelector(selectGoalDates);
  const { frozenDates } = useSelector(selectStreak);
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    listWeekDates(addDays(today, 7 * (index + 1 - weekCount))),
  );

  const renderDay = (date) => {
    const status =
      (goalDates.includes(date) && 'met') || (frozenDates.includes(date) && 'frozen') || 'none';
    return (
      <Column
        key={date}
        isFilling
        isCentered
        accessible
        aria-label={t(`streak.days.${status}`, { date: formatDate(date) })}
      >
        {status === 'none' ? (
          <View
            style={[
              styles.day,
              {
                backgroundColor: colors.border,
                borderColor: colors[date === today ? 'streak' : 'border'],
              },
            ]}
          >
            <AppText variant="caption" allowFontScaling={false}>
              {formatNumber(Number(date.slice(-2)))}
            </AppText>
          </View>
        ) : (
          <IconTile {...DAY_TILES[status]} size={DAY_SIZE} isRound />
        )}
      </Column>
    );
  };

  return (
    <Column gap={6}>
      <Row gap={0} aria-hidden>
        {weeks[0].map((date, index) => (
          <AppText
            key={date}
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
      {weeks.map((dates) => (
        <Row key={dates[0]} gap={0}>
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
    borderRadius: DAY_SIZE,
    borderWidth: 2,
  },
});

export default StreakDays;
