import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useRuntime } from '../../src/runtime/RuntimeContext';
import {
  advanceSession,
  finishIntroduction,
  removeSession,
  selectSession,
  suspendSession,
} from '../../src/store/sessionsSlice';
import { finishSession, selectIsOutOfHearts } from '../../src/store/sessionThunks';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import Screen from '../../src/ui/Screen';
import ExerciseStep from './ExerciseStep';
import HeartsSheet from './HeartsSheet';
import IntroductionStep from './IntroductionStep';
import PlayerHeader from './PlayerHeader';

/** Plays every kind of session: lessons, unit tests, drills, practice and mock exams. */
const PlayerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { store, readAloud } = useRuntime();
  const dispatch = useDispatch();
  const session = useSelector((state) => selectSession(state, kind));
  const isBlocked =
    useSelector((state) => selectIsOutOfHearts(state, kind)) &&
    session?.answers.length < session?.exercises.length;
  const [isSheetDismissed, setIsSheetDismissed] = useState(false);
  const [isListeningOff, setIsListeningOff] = useState(false);
  const [exitAction, setExitAction] = useState(null);

  useEffect(() => readAloud.stop, [readAloud, session?.exerciseIndex]);

  const leaveSession = (storeAction, navigationAction) => {
    dispatch(storeAction);
    navigation.dispatch(navigationAction);
  };

  usePreventRemove(Boolean(session), ({ data: { action } }) => {
    const answerCount = selectSession(store.getState(), kind)?.answers.length;
    if (isBlocked) leaveSession(suspendSession(), action);
    else if (answerCount) setExitAction(action);
    else leaveSession(removeSession(kind), action);
  });

  const handleFinish = async () => {
    const result = await dispatch(finishSession(kind));
    if (result) navigation.replace(kind === 'exam' ? 'ExamResult' : 'Results', { result });
  };

  const handleContinue = () => {
    const { answers, exercises } = selectSession(store.getState(), kind) ?? session;
    setIsSheetDismissed(false);
    if (answers.length === exercises.length) handleFinish();
    else dispatch(advanceSession(kind));
  };

  if (!session) return <Screen />;

  return (
    <>
      <PlayerHeader session={session} onClose={navigation.goBack} onTimeUp={handleFinish} />
      {session.isIntroductionVisible ? (
        <IntroductionStep session={session} onContinue={() => dispatch(finishIntroduction(kind))} />
      ) : (
        <ExerciseStep
          key={session.exerciseIndex}
          session={session}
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
          onConfirm={() => leaveSession(removeSession(kind), exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </>
  );
};

export default PlayerScreen;
