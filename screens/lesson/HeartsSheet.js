import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useDispatch, useSelector } from 'react-redux';

import { showRewardedAd } from '../../src/ads/adThunks';
import { selectNowMs, selectToday } from '../../src/environment/environmentSlice';
import { countRemainingRewards, MAX_HEART_COUNT } from '../../src/hearts/heartRules';
import { selectHearts } from '../../src/hearts/heartsSlice';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import ListRow from '../../src/ui/ListRow';
import Mascot from '../../src/ui/Mascot';
import Sheet from '../../src/ui/Sheet';
import TextButton from '../../src/ui/TextButton';
import { useToast } from '../../src/ui/ToastProvider';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';
import { MINUTE_MS } from '../../utils/dhakaTime';
import { buildDestinationRoute, DESTINATIONS } from '../navigation/destinations';

const FREE_PRACTICE_FEATURES = ['mistakes', 'listening', 'grammar'];

/** `children`, the correction of the answer that cost the last heart, take the mascot's space. */
const HeartsSheet = ({ hasPausedQuiz, onClose, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const hearts = useSelector(selectHearts);
  const rewardCount = countRemainingRewards(hearts, useSelector(selectToday));
  const minuteCount = Math.ceil(
    (Date.parse(hearts.refillAt) - useSelector(selectNowMs)) / MINUTE_MS,
  );
  const [isWaiting, setIsWaiting] = useState(false);
  const isFull = hearts.count === MAX_HEART_COUNT;
  const refillText = t('hearts.nextHeart', { count: minuteCount });

  const { mutate: watchAd } = useExclusiveMutation({
    mutationFn: () => dispatch(showRewardedAd()),
    onSuccess: (outcome) => outcome === 'failed' && showToast(t('hearts.adFailed')),
  });

  const refillOptions = (
    <>
      {!isFull && (
        <>
          <ListRow
            picture="mobile-phone"
            tint="teal"
            title={t('hearts.watchAd')}
            subtitle={
              rewardCount > 0
                ? t('hearts.rewardsLeft', { count: rewardCount })
                : t('hearts.noRewardsLeft')
            }
            disabled={rewardCount === 0}
            trailing={null}
            onPress={() => watchAd()}
          />
          <ListRow
            picture="alarm-clock"
            tint="blue"
            title={t('hearts.wait')}
            subtitle={refillText}
            trailing={null}
            onPress={() => setIsWaiting(true)}
          />
        </>
      )}
      <ListRow
        picture="crown"
        tint="rose"
        title={t('hearts.subscribe')}
        subtitle={t('hearts.subscribeHint')}
        trailing={null}
        onPress={() => navigation.navigate('Subscription')}
      />
    </>
  );

  const practiceOptions = FREE_PRACTICE_FEATURES.map((name) => (
    <ListRow
      key={name}
      picture={DESTINATIONS[name].picture}
      tint={DESTINATIONS[name].tint}
      title={t(`features.${name}`)}
      onPress={() => navigation.replace(...buildDestinationRoute(name))}
    />
  ));

  const countTitle =
    hearts.count === 0 ? t('hearts.empty') : t('hearts.label', { count: hearts.count });
  const waitHint = t(hasPausedQuiz ? 'hearts.pausedHint' : 'hearts.waitHint');
  const hasCorrection = Boolean(children) && !isWaiting;
  const restingPose = hearts.count === 0 ? 'sad' : 'idle';
  return (
    <Sheet onClose={onClose}>
      {hasCorrection && children}
      <Column gap={4} isCentered>
        {!hasCorrection && (
          <Mascot pose={isWaiting ? 'sleeping' : restingPose} size={heightPercentageToDP(13)} />
        )}
        <AppText role="heading" variant="title" isCentered>
          {isWaiting && !isFull ? refillText : countTitle}
        </AppText>
        {(isWaiting || hearts.count > 0) && (
          <AppText color="textSecondary" isCentered>
            {isWaiting ? waitHint : t('hearts.rule')}
          </AppText>
        )}
      </Column>
      <DoubleTapGuard key={String(isWaiting)} style={styles.options}>
        {isWaiting ? practiceOptions : refillOptions}
        {isWaiting && (
          <TextButton
            icon="arrow-back"
            label={t('hearts.otherOptions')}
            onPress={() => setIsWaiting(false)}
          />
        )}
      </DoubleTapGuard>
    </Sheet>
  );
};

const styles = StyleSheet.create({ options: { gap: 8 } });

export default HeartsSheet;
