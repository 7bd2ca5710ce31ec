import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useDispatch, useSelector } from 'react-redux';

import { showInterstitialIfDue } from '../../src/ads/adThunks';
import { useLocale } from '../../src/i18n/useLocale';
import { calculatePercent, isTestPassed, PASS_PERCENT } from '../../src/progress/xp';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Confetti from '../../src/ui/Confetti';
import EntranceView from '../../src/ui/EntranceView';
import Mascot from '../../src/ui/Mascot';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import StreakWeekCard from '../profile/StreakWeekCard';
import ResultStatCard from './ResultStatCard';

const getGrade = ({ kind, correct, total }) => {
  const isPassed = isTestPassed({ correct, total });
  if (kind === 'unitTest') return isPassed ? 'testPassed' : 'testFailed';
  if (correct === total) return 'perfect';
  if (isPassed) return 'great';
  return correct * 2 >= total ? 'good' : 'keepTrying';
};

const ResultsScreen = ({ navigation, route }) => {
  const { t, formatNumber, formatDuration } = useLocale();
  const { result } = route.params;
  const dispatch = useDispatch();
  const playEffect = useSoundEffect();
  const hasSaveFailed = useSelector((state) => state.environment.hasSaveFailed);
  const grade = getGrade(result);
  const isCelebrated = isTestPassed(result);
  const hasXp = result.xp !== null;

  useEffect(() => {
    if (grade !== 'testFailed') playEffect('complete');
  }, [grade, playEffect]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(showInterstitialIfDue())),
    [navigation, dispatch],
  );

  const handleContinue = () =>
    result.isGoalNewlyMet
      ? navigation.replace('Streak', { isCelebration: true })
      : navigation.goBack();

  return (
    <Screen
      footer={<Button label={t('common.continue')} onPress={handleContinue} />}
      overlay={isCelebrated && <Confetti />}
    >
      <EntranceView style={styles.hero}>
        <Mascot pose={grade === 'testFailed' ? 'sad' : 'cheer'} size={heightPercentageToDP(24)} />
        <AppText role="heading" variant="title" color="primary" isCentered>
          {t(`results.${grade}.title`)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(`results.${grade}.message`, { percent: PASS_PERCENT })}
        </AppText>
      </EntranceView>
      {hasSaveFailed && <Notice isError icon="alert-circle" message={t('errors.storageFull')} />}
      <EntranceView order={1}>
        <Row gap={10} style={styles.stats}>
          {hasXp && (
            <ResultStatCard
              icon="flash"
              color="xp"
              label="XP"
              value={result.xp}
              format={(xp) => `+${formatNumber(xp)}`}
            />
          )}
          <ResultStatCard
            icon="locate"
            color="success"
            label={t('results.accuracy')}
            value={calculatePercent(result)}
            format={(percent) => `${formatNumber(percent)}%`}
          />
          <ResultStatCard
            icon="time"
            color="dictionary"
            label={t('results.time')}
            value={result.durationMs}
            format={formatDuration}
          />
        </Row>
      </EntranceView>
      <EntranceView order={2} style={styles.streak}>
        {hasXp && <StreakWeekCard />}
      </EntranceView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { flexGrow: 2, alignItems: 'center', justifyContent: 'flex-end', gap: 4, paddingTop: 16 },
  stats: { alignItems: 'stretch' },
  streak: { flexGrow: 1 },
});

export default ResultsScreen;
