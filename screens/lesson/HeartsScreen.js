import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsSubscriber } from '../../src/subscription/subscriptionSlice';
import HeartsSheet from './HeartsSheet';

/** The hearts sheet over a tab. It closes when the learner returns to it as a subscriber. */
const HeartsScreen = ({ navigation }) => {
  const isSubscriber = useSelector(selectIsSubscriber);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSubscriber && isFocused) navigation.goBack();
  }, [isSubscriber, isFocused, navigation]);

  return isSubscriber ? null : <HeartsSheet onClose={navigation.goBack} />;
};

export default HeartsScreen;
