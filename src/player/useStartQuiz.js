import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../ui/ToastProvider';
import { startQuiz } from './quizThunks';
import { usePlayerRouteBuilder } from './usePlayerRouteBuilder';

/** Returns a function that opens the player on a quiz plan. */
export const useStartQuiz = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const buildPlayerRoute = usePlayerRouteBuilder();
  return (plan) => {
    const quiz = dispatch(startQuiz(plan));
    if (quiz.answers.length > 0) showToast(t('player.resumed'));
    const { name, params } = buildPlayerRoute(quiz);
    navigation.navigate(name, params);
  };
};
