import { useNavigation } from '@react-navigation/native';

import { useHeartLabels } from '../../src/hearts/useHeartLabels';
import Chip from '../../src/ui/Chip';

const HeartsChip = () => {
  const navigation = useNavigation();
  const { text, accessibilityLabel, isSubscriber } = useHeartLabels();
  return (
    <Chip
      picture="red-heart"
      label={text}
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate(isSubscriber ? 'Subscription' : 'Hearts')}
    />
  );
};

export default HeartsChip;
