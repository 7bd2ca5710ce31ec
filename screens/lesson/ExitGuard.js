import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { hasXpPerAnswer } from '../../src/player/defineQuizKind';
import { calculateScore, listFirstAnswers } from '../../src/player/quiz';
import { abandonQuiz } from '../../src/player/quizThunks';
import { selectQuiz, suspendQuiz } from '../../src/player/quizzesSlice';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import { useToast } from '../../src/ui/ToastProvider';

const getMessageKey = (kind) => {
  if (!kind.attemptType) return 'player.exitMessages.noXp';
  if (!hasXpPerAnswer(kind)) return 'player.exitMessages.restart';
  return kind.isFeedbackDeferred ? 'player.exitMessages.unscored' : 'player.exitMessages.keepXp';
};

/** Decides what leaving the player does to its quiz: pause it, finish it, or ask and discard it. */
const ExitGuard = ({ kind, quizId, isWaitingForHeart, onFinish }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [exitAction, setExitAction] = useState(null);

  const handleAbandon = (action) => {
    const xp = dispatch(abandonQuiz(quizId));
    if (xp > 0) showToast(t('player.earnedXp', { xp }));
    navigation.dispatch(action);
  };

  // The player stays mounted while it slides away, and so would its dialog, to be pressed again.
  const handleConfirm = () => {
    setExitAction(null);
    handleAbandon(exitAction);
  };

  const handleSuspend = (action) => {
    dispatch(suspendQuiz());
    navigation.dispatch(action);
  };

  usePreventRemove(true, ({ data: { action } }) => {
    const quiz = selectQuiz(store.getState(), quizId);
    if (!quiz?.answers.length) return handleAbandon(action);
    if (isWaitingForHeart) return handleSuspend(action);
    if (kind.isRevisable) return setExitAction(action);
    // Only feedback or repeated questions are left, and neither changes the result.
    if (kind.isDecided(quiz) || listFirstAnswers(quiz).length === calculateScore(quiz).total)
      return onFinish();
    return setExitAction(action);
  });

  return (
    exitAction && (
      <ConfirmationModal
        title={t('player.exitTitle')}
        message={t(getMessageKey(kind))}
        confirmLabel={t('player.exit')}
        cancelLabel={t('player.stay')}
        onConfirm={handleConfirm}
        onCancel={() => setExitAction(null)}
      />
    )
  );
};

export default ExitGuard;
