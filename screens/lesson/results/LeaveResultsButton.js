import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsGoalCelebrationDue } from '../../../src/progress/goalCelebrationSlice';
import Button from '../../../src/ui/Button';
import DoubleTapGuard from '../../../src/ui/DoubleTapGuard';

/** Leaves a celebration, through the streak's if that is due. */
const LeaveResultsButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGoalCelebrationDue = useSelector(selectIsGoalCelebrationDue);

  const handlePress = () => {
    if (!navigation.isFocused()) return;
    if (isGoalCelebrationDue) navigation.replace('StreakCelebration');
    else navigation.goBack();
  };

  return (
    <DoubleTapGuard>
      <Button tone="highlight" label={t('common.continue')} onPress={handlePress} />
    </DoubleTapGuard>
  );
};

export default LeaveResultsButton;
