import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectIsGoalMet, selectStreak } from '../../src/progress/progressSelectors';
import { MAX_FREEZE_COUNT } from '../../src/progress/streak';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import EntranceView from '../../src/ui/EntranceView';
import Header from '../../src/ui/Header';
import Mascot from '../../src/ui/Mascot';
import PictureTile from '../../src/ui/PictureTile';
import Screen from '../../src/ui/Screen';
import StreakCalendar from './StreakCalendar';
import StreakDays from './StreakDays';

/** The streak calendar, or with `isCelebration` the screen that follows a met daily goal. */
const StreakScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const isCelebration = Boolean(route.params?.isCelebration);
  const { streakDays, streakFreezes } = useSelector(selectStreak);
  const isGoalMet = useSelector(selectIsGoalMet);

  return (
    <Screen
      header={!isCelebration && <Header title={t('streak.calendar')} />}
      footer={isCelebration && <Button label={t('common.continue')} onPress={navigation.goBack} />}
      overlay={isCelebration && <Confetti />}
    >
      <EntranceView offset={40} style={styles.hero}>
        <Mascot
          pose={streakDays > 0 ? 'streak' : 'sleeping'}
          size={heightPercentageToDP(isCelebration ? 28 : 17)}
        />
        <AppText role="heading" variant="title" isCentered>
          {t('streak.label', { count: streakDays })}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isGoalMet ? 'streak.goalMet' : 'streak.goalPending')}
        </AppText>
      </EntranceView>
      {isCelebration ? (
        <Card color="card">
          <StreakDays />
        </Card>
      ) : (
        <StreakCalendar />
      )}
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
