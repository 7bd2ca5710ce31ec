import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../src/ui/Button';
import DoubleTapGuard from '../../../src/ui/DoubleTapGuard';

/** Leaves a celebration, through the streak's if `isGoalNewlyMet`. */
const LeaveResultsButton = ({ isGoalNewlyMet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const handlePress = () => {
    if (!navigation.isFocused()) return;
    if (isGoalNewlyMet) navigation.replace('StreakCelebration');
    else navigation.goBack();
  };

  return (
    <DoubleTapGuard>
      <Button tone="highlight" label={t('common.continue')} onPress={handlePress} />
    </DoubleTapGuard>
  );
};

export default LeaveResultsButton;
