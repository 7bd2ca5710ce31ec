import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectStreak } from '../../src/progress/progressSelectors';
import Chip from '../../src/ui/Chip';

const StreakChip = () => {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const streakDays = useSelector((state) => selectStreak(state).streakDays);
  return (
    <Chip
      picture="fire"
      label={formatNumber(streakDays)}
      aria-label={t('streak.label', { count: streakDays })}
      onPress={() => navigation.navigate('Streak')}
    />
  );
};

export default StreakChip;
