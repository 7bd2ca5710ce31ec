import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectIsGoalMet, selectStreak } from '../../src/progress/progressSelectors';
import { MAX_FREEZE_COUNT } from '../../src/progress/streak';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import EntranceView from '../../src/ui/EntranceView';
import Header from '../../src/ui/Header';
import Mascot from '../../src/ui/Mascot';
import PictureTile from '../../src/ui/PictureTile';
import Screen from '../../src/ui/Screen';
import StreakCalendar from './StreakCalendar';

const StreakScreen = () => {
  const { t } = useLocale();
  const { streakDays, streakFreezes } = useSelector(selectStreak);
  const isGoalMet = useSelector(selectIsGoalMet);

  return (
    <Screen header={<Header title={t('streak.calendar')} />}>
      <EntranceView offset={40} style={styles.hero}>
        <Mascot pose={streakDays > 0 ? 'streak' : 'sleeping'} size={heightPercentageToDP(17)} />
        <AppText role="heading" variant="title" isCentered>
          {t('streak.label', { count: streakDays })}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isGoalMet ? 'streak.goalMet' : 'streak.goalPending')}
        </AppText>
      </EntranceView>
      <StreakCalendar />
      <Card style={styles.freezes}>
        <PictureTile picture="shield" />
        <Column isFilling>
          <AppText variant="label">
            {t('streak.freezeCount', { freezeCount: streakFreezes })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('streak.freezeHint', { maximum: MAX_FREEZE_COUNT })}
          </AppText>
        </Column>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  freezes: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
});

export default StreakScreen;
