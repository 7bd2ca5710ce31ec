import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectToday } from '../../src/environment/environmentSlice';
import { localiseDigits } from '../../src/i18n/format';
import { useLocale } from '../../src/i18n/useLocale';
import { selectGoalDates } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import { addMonths, getMonth, listMonthWeeks } from '../../utils/dhakaTime';
import StreakDays from './StreakDays';

/** One month at a time, from the first month with a met goal to this one. */
const StreakCalendar = () => {
  const { t, language } = useLocale();
  const currentMonth = getMonth(useSelector(selectToday));
  const goalDates = useSelector(selectGoalDates);
  const [month, setMonth] = useState(currentMonth);
  const [year, monthNumber] = month.split('-').map(Number);
  return (
    <Card color="card" style={styles.card}>
      <Row isSpread>
        <IconButton
          icon="chevron-back"
          label={t('streak.previousMonth')}
          isDisabled={!goalDates.some((date) => getMonth(date) < month)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText role="heading" variant="heading" isCentered>
          {localiseDigits(`${t(`months.${monthNumber}`)} ${year}`, language)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('streak.nextMonth')}
          isDisabled={month >= currentMonth}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <StreakDays weeks={listMonthWeeks(month)} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 2, paddingHorizontal: 8 } });

export default StreakCalendar;
