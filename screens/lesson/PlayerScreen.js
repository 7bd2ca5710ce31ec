import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { finishQuiz, selectIsOutOfHearts } from '../../src/player/quizThunks';
import {
  advanceQuiz,
  finishIntroduction,
  removeQuiz,
  selectQuiz,
  suspendQuiz,
} from '../../src/player/quizzesSlice';
import { useReadAloud } from '../../src/speech/useReadAloud';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import Screen from '../../src/ui/Screen';
import ExerciseStep from './ExerciseStep';
import HeartsSheet from './HeartsSheet';
import IntroductionStep from './IntroductionStep';
import PlayerHeader from './PlayerHeader';

/** Plays every kind of quiz: lessons, unit tests, drills, practice and mock exams. */
const PlayerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { kind } = route.params;
  const store = useStore();
  const readAloud = useReadAloud();
  const dispatch = useDispatch();
  const quiz = useSelector((state) => selectQuiz(state, kind));
  const isBlocked =
    useSelector((state) => selectIsOutOfHearts(state, kind)) &&
    quiz?.answers.length < quiz?.exercises.length;
  const [isSheetDismissed, setIsSheetDismissed] = useState(false);
  const [isListeningOff, setIsListeningOff] = useState(false);
  const [exitAction, setExitAction] = useState(null);

  useEffect(() => readAloud.stop, [readAloud, quiz?.exerciseIndex]);

  const leaveQuiz = (storeAction, navigationAction) => {
    dispatch(storeAction);
    navigation.dispatch(navigationAction);
  };

  usePreventRemove(Boolean(quiz), ({ data: { action } }) => {
    const answerCount = selectQuiz(store.getState(), kind)?.answers.length;
    if (isBlocked) leaveQuiz(suspendQuiz(), action);
    else if (answerCount) setExitAction(action);
    else leaveQuiz(removeQuiz(kind), action);
  });

  const handleFinish = async () => {
    const result = await dispatch(finishQuiz(kind));
    if (result) navigation.replace(kind === 'exam' ? 'ExamResult' : 'Results', { result });
  };

  const handleContinue = () => {
    const { answers, exercises } = selectQuiz(store.getState(), kind) ?? quiz;
    setIsSheetDismissed(false);
    if (answers.length === exercises.length) handleFinish();
    else dispatch(advanceQuiz(kind));
  };

  if (!quiz) return <Screen />;

  return (
    <>
      <PlayerHeader quiz={quiz} onClose={navigation.goBack} onTimeUp={handleFinish} />
      {quiz.isIntroductionVisible ? (
        <IntroductionStep quiz={quiz} onContinue={() => dispatch(finishIntroduction(kind))} />
      ) : (
        <ExerciseStep
          key={quiz.exerciseIndex}
          quiz={quiz}
          isListeningOff={isListeningOff}
          onListeningOff={() => setIsListeningOff(true)}
          onSubmit={() => setIsSheetDismissed(false)}
          onContinue={handleContinue}
        />
      )}
      {isBlocked && !isSheetDismissed && <HeartsSheet onClose={() => setIsSheetDismissed(true)} />}
      {exitAction && (
        <ConfirmationModal
          title={t('player.exitTitle')}
          message={t('player.exitMessage')}
          confirmLabel={t('player.exit')}
          cancelLabel={t('player.stay')}
          onConfirm={() => leaveQuiz(removeQuiz(kind), exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </>
  );
};

export default PlayerScreen;
