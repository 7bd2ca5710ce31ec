import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { startSession } from '../store/sessionThunks';

/** Returns a function that opens the player on a session plan. */
export const useStartSession = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return (plan) => {
    dispatch(startSession(plan));
    navigation.navigate('Player', { kind: plan.kind });
  };
};
