import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { markBadgesCelebrated, selectEarnedBadges } from '../../src/badges/badgesSlice';
import { useBadges } from '../../src/badges/useBadges';
import { useLocale } from '../../src/i18n/useLocale';
import { setIsGoalCelebrationDue } from '../../src/progress/goalCelebrationSlice';
import { selectStreak } from '../../src/progress/progressSelectors';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import AppText from '../../src/ui/AppText';
import BadgeEmblem from '../../src/ui/artwork/BadgeEmblem';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import Picture from '../../src/ui/Picture';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import StreakDays from '../profile/StreakDays';
import ReminderOfferCard from '../settings/ReminderOfferCard';
import CelebrationHero from './results/CelebrationHero';
import LeaveResultsButton from './results/LeaveResultsButton';

const MILESTONE_DAYS = [3, 7, 14, 30, 50, 365];

const isMilestone = (streakDays) => MILESTONE_DAYS.includes(streakDays) || streakDays % 100 === 0;

/** Follows the study that met the daily goal. It shows the new badges too, so that no third celebration follows. */
const StreakCelebrationScreen = () => {
  const { t, formatNumber } = useLocale();
  const dispatch = useDispatch();
  const playEffect = useSoundEffect();
  const { streakDays } = useSelector(selectStreak);
  const earnedBadges = useSelector(selectEarnedBadges);
  const badges = useBadges();
  const [newBadges] = useState(() => badges.filter(({ id }) => earnedBadges[id]?.isNew));
  const hasMilestone = isMilestone(streakDays);

  useEffect(() => void dispatch(setIsGoalCelebrationDue(false)), [dispatch]);
  useEffect(() => void dispatch(markBadgesCelebrated()), [dispatch]);
  useEffect(() => playEffect(hasMilestone ? 'streak' : 'goal'), [hasMilestone, playEffect]);

  const flame = (
    <Column isCentered aria-hidden>
      <Picture picture="fire" size={48} />
      <AppText variant="title" color="onHighlight" style={styles.dayCount} allowFontScaling={false}>
        {formatNumber(streakDays)}
      </AppText>
    </Column>
  );

  return (
    <Screen
      hasTopInset={false}
      footer={<LeaveResultsButton />}
      overlay={hasMilestone && <Confetti />}
    >
      <CelebrationHero
        title={t('streak.label', { count: streakDays })}
        subtitle={t(hasMilestone ? 'results.streakMilestone' : 'streak.goalMet')}
        tint={hasMilestone ? 'red' : 'orange'}
        cast={hasMilestone ? ['doctor', 'worker'] : []}
        pictures={hasMilestone ? ['dhol', 'sports-medal'] : ['fire', 'fire']}
        isLarge={newBadges.length === 0}
        centre={hasMilestone ? flame : undefined}
      />
      <Card color="card">
        <StreakDays />
      </Card>
      <ReminderOfferCard />
      {newBadges.length > 0 && (
        <Card>
          <AppText role="heading" variant="heading" color="accent">
            {t('badges.earned', { count: newBadges.length })}
          </AppText>
          {newBadges.map(({ id, metric, tier, name, criterion }) => (
            <Row key={id} gap={12}>
              <BadgeEmblem family={metric} tier={tier} size={56} />
              <Column isFilling>
                <AppText variant="label">{name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {criterion}
                </AppText>
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ dayCount: { fontSize: 34, lineHeight: 44 } });

export default StreakCelebrationScreen;
