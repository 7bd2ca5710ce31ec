import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { showInterstitialIfDue } from '../../src/ads/adThunks';
import { getSectionNumber } from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import { selectLearnerName } from '../../src/profiles/profilesSlice';
import { calculatePercent, PASS_PERCENT } from '../../src/progress/xp';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import Confetti from '../../src/ui/Confetti';
import EntranceView from '../../src/ui/EntranceView';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import ReviewRow from '../review/ReviewRow';
import CelebrationHero from './results/CelebrationHero';
import { getCelebration } from './results/celebrations';
import DailyGoalCard from './results/DailyGoalCard';
import LearnedWordsCard from './results/LearnedWordsCard';
import LeaveResultsButton from './results/LeaveResultsButton';
import ResultStatCard from './results/ResultStatCard';

const ResultsScreen = ({ navigation, route }) => {
  const { t, formatNumber, formatDuration } = useLocale();
  const { result } = route.params;
  const { correct, total, answeredCount, xp, newWords, noticeKey } = result;
  const { unitId, lessonOrder } = result.context;
  const dispatch = useDispatch();
  const playEffect = useSoundEffect();
  const hasSaveFailed = useSelector((state) => state.environment.hasSaveFailed);
  const learnerName = useSelector(selectLearnerName);
  const { name, sound, hasConfetti, ...hero } = getCelebration(result);

  useEffect(() => {
    if (sound) playEffect(sound);
  }, [sound, playEffect]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(showInterstitialIfDue())),
    [navigation, dispatch],
  );

  const title = t(`results.${name}.title`);
  const message = t(`results.${name}.message`, {
    percent: PASS_PERCENT,
    unit: unitId,
    section: unitId && t(`course.sections.${getSectionNumber(unitId)}`),
  });

  return (
    <Screen
      hasTopInset={false}
      footer={<LeaveResultsButton />}
      overlay={hasConfetti && <Confetti />}
    >
      <CelebrationHero
        {...hero}
        isLarge={newWords.length === 0}
        title={learnerName ? title.replace(/!$/, () => `, ${learnerName}!`) : title}
        subtitle={
          lessonOrder ? t('results.lessonDone', { unit: unitId, lesson: lessonOrder }) : message
        }
      />
      {hasSaveFailed && <Notice isError icon="alert-circle" message={t('errors.storageFull')} />}
      {answeredCount < total && (
        <Notice message={t('results.endedEarly', { wrongCount: answeredCount - correct })} />
      )}
      {noticeKey && <Notice message={t(noticeKey)} />}
      <EntranceView order={1}>
        <Row style={styles.stats}>
          {xp !== null && (
            <ResultStatCard
              picture="high-voltage"
              tint="yellow"
              label="XP"
              value={xp}
              format={(value) => `+${formatNumber(value)}`}
            />
          )}
          <ResultStatCard
            picture="bullseye"
            tint="green"
            label={t('results.accuracy')}
            value={calculatePercent({ correct, total: answeredCount })}
            format={(percent) => `${formatNumber(percent)}%`}
          />
          <ResultStatCard
            picture="stopwatch"
            tint="blue"
            label={t('results.time')}
            value={result.durationMs}
            format={formatDuration}
          />
        </Row>
      </EntranceView>
      {newWords.length > 0 && (
        <EntranceView order={2}>
          <LearnedWordsCard words={newWords} unitId={unitId} />
        </EntranceView>
      )}
      {xp !== null && (
        <EntranceView order={3}>
          <DailyGoalCard />
        </EntranceView>
      )}
      {Boolean(lessonOrder) && <ReviewRow />}
    </Screen>
  );
};

const styles = StyleSheet.create({ stats: { alignItems: 'stretch' } });

export default ResultsScreen;
