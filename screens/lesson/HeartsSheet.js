import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { showRewardedAd } from '../../src/ads/adThunks';
import { selectNowMs, selectToday } from '../../src/environment/environmentSlice';
import { countRemainingRewards, MAX_HEART_COUNT } from '../../src/hearts/heartRules';
import { selectHearts } from '../../src/hearts/heartsSlice';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import ListRow from '../../src/ui/ListRow';
import Mascot from '../../src/ui/Mascot';
import Sheet from '../../src/ui/Sheet';
import { useToast } from '../../src/ui/ToastProvider';
import { MINUTE_MS } from '../../utils/dhakaTime';
import { buildDestinationRoute, DESTINATIONS } from '../navigation/destinations';

const FREE_PRACTICE_FEATURES = ['mistakes', 'listening', 'grammar'];

const HeartsSheet = ({ onClose }) => {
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

  const handleWatchAd = async () => {
    const outcome = await dispatch(showRewardedAd());
    if (outcome === 'failed') showToast(t('hearts.adFailed'));
  };

  const refillOptions = (
    <>
      {!isFull && (
        <>
          <ListRow
            icon="play"
            color="listening"
            title={t('hearts.watchAd')}
            subtitle={
              rewardCount > 0
                ? t('hearts.rewardsLeft', { count: rewardCount })
                : t('hearts.noRewardsLeft')
            }
            disabled={rewardCount === 0}
            trailing={null}
            onPress={handleWatchAd}
          />
          <ListRow
            icon="time"
            color="dictionary"
            title={t('hearts.wait')}
            subtitle={refillText}
            trailing={null}
            onPress={() => setIsWaiting(true)}
          />
        </>
      )}
      <ListRow
        icon="infinite"
        color="writing"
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
  return (
    <Sheet onClose={onClose}>
      <Column gap={4} isCentered>
        <Mascot pose={hearts.count === 0 && !isWaiting ? 'sad' : 'idle'} size={104} />
        <AppText role="heading" variant="title" isCentered>
          {isWaiting && !isFull ? refillText : countTitle}
        </AppText>
        {(isWaiting || hearts.count > 0) && (
          <AppText color="textSecondary" isCentered>
            {t(isWaiting ? 'hearts.waitHint' : 'hearts.rule')}
          </AppText>
        )}
      </Column>
      {isWaiting ? practiceOptions : refillOptions}
    </Sheet>
  );
};

export default HeartsSheet;
