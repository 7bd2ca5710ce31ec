import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useHeartLabels } from '../../src/hearts/useHeartLabels';
import { useLocale } from '../../src/i18n/useLocale';
import { selectStreak } from '../../src/progress/progressSelectors';
import Chip from '../../src/ui/Chip';

const StatusChips = () => {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const { streakDays } = useSelector(selectStreak);
  const { text, accessibilityLabel, isSubscriber } = useHeartLabels();
  return (
    <>
      <Chip
        icon="flame"
        iconColor="streak"
        label={formatNumber(streakDays)}
        aria-label={t('streak.label', { count: streakDays })}
        onPress={() => navigation.navigate('Streak')}
      />
      <Chip
        icon="heart"
        iconColor="heart"
        label={text}
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate(isSubscriber ? 'Subscription' : 'Hearts')}
      />
    </>
  );
};

export default StatusChips;
