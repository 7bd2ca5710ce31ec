import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../ui/ToastProvider';
import { startQuiz } from './quizThunks';

/** Returns a function that opens the player on a quiz plan. */
export const useStartQuiz = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  return (plan) => {
    const { id, kind, answers } = dispatch(startQuiz(plan));
    if (answers.length > 0) showToast(t('player.resumed'));
    navigation.navigate('Player', { quizId: id, kind });
  };
};
