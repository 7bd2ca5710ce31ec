import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { finishQuiz } from '../../src/player/quizThunks';

/** Returns a function that finishes the quiz and opens its result, with any further `resultFields`. */
export const useFinishQuiz = (kind, quizId) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return async (resultFields) => {
    const result = await dispatch(finishQuiz(quizId));
    if (result) navigation.replace(kind.resultsRoute, { result: { ...result, ...resultFields } });
  };
};
