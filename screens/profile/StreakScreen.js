import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsGoalMet, selectStreak } from '../../src/progress/progressSelectors';
import { MAX_FREEZE_COUNT } from '../../src/progress/streak';
import AppText from '../../src/ui/AppText';
import BenefitList from '../../src/ui/BenefitList';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Confetti from '../../src/ui/Confetti';
import EntranceView from '../../src/ui/EntranceView';
import Header from '../../src/ui/Header';
import IconTile from '../../src/ui/IconTile';
import Screen from '../../src/ui/Screen';
import StreakDays from './StreakDays';

const CALENDAR_WEEK_COUNT = 5;

/** The streak calendar, or with `isCelebration` the screen that follows a met daily goal. */
const StreakScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isCelebration = Boolean(route.params?.isCelebration);
  const { streakDays, streakFreezes } = useSelector(selectStreak);
  const isGoalMet = useSelector(selectIsGoalMet);
  const freezeText = t('streak.freezes', { freezeCount: streakFreezes, maximum: MAX_FREEZE_COUNT });

  return (
    <Screen
      header={!isCelebration && <Header title={t('streak.calendar')} />}
      footer={isCelebration && <Button label={t('common.continue')} onPress={navigation.goBack} />}
      overlay={isCelebration && <Confetti />}
    >
      <EntranceView offset={40} style={styles.hero}>
        <IconTile
          icon="flame"
          color={isGoalMet ? 'streak' : 'disabledBorder'}
          size={isCelebration ? 168 : 104}
          isRound
        />
        <AppText role="heading" variant="title" isCentered>
          {t('streak.label', { count: streakDays })}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isGoalMet ? 'streak.goalMet' : 'streak.goalPending')}
        </AppText>
      </EntranceView>
      <Card color="card">
        <StreakDays weekCount={isCelebration ? 1 : CALENDAR_WEEK_COUNT} />
      </Card>
      <BenefitList benefits={[{ icon: 'snow', color: 'dictionary', text: freezeText }]} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});

export default StreakScreen;
