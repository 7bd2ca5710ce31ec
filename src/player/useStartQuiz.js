import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { startQuiz } from './quizThunks';

/** Returns a function that opens the player on a quiz plan. */
export const useStartQuiz = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return (plan) => {
    dispatch(startQuiz(plan));
    navigation.navigate('Player', { kind: plan.kind });
  };
};
