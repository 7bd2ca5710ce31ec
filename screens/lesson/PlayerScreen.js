import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { findDueIntroduction, listIntroductions } from '../../src/player/introductions';
import { getExercise, isQuizOver } from '../../src/player/quiz';
import { selectIsWaitingForHeart } from '../../src/player/quizThunks';
import { advanceQuiz, selectQuiz, selectQuizPlan, updateQuiz } from '../../src/player/quizzesSlice';
import { listSpeakers } from '../../src/player/speakers';
import { useQuizKind } from '../../src/player/useQuizKind';
import { useReadAloud } from '../../src/speech/useReadAloud';
import Screen from '../../src/ui/Screen';
import ReviewStep from '../review/ReviewStep';
import CorrectionCard from './CorrectionCard';
import ExerciseStep from './ExerciseStep';
import ExitGuard from './ExitGuard';
import HeartsSheet from './HeartsSheet';
import IntroductionStep from './IntroductionStep';
import PlayerHeader from './PlayerHeader';
import { useFinishQuiz } from './useFinishQuiz';

/** Plays a quiz one question after another. */
const PlayerScreen = ({ navigation, route }) => {
  const { quizId } = route.params;
  const kind = useQuizKind(route.params.kind);
  const dispatch = useDispatch();
  const readAloud = useReadAloud();
  const handleFinish = useFinishQuiz(kind, quizId);
  const plan = useSelector((state) => selectQuizPlan(state, quizId));
  const quiz = useSelector((state) => selectQuiz(state, quizId));
  const isWaitingForHeart = useSelector(
    (state) => Boolean(quiz) && selectIsWaitingForHeart(state, kind, quiz),
  );
  const [isSheetDismissed, setIsSheetDismissed] = useState(false);
  const queue = quiz?.queue;
  const introductions = useMemo(() => plan && listIntroductions(plan), [plan]);
  const speakers = useMemo(
    () => plan && listSpeakers(queue.map((index) => plan.exercises[index])),
    [plan, queue],
  );
  // Without feedback to stop at, the question on screen is the first unanswered one.
  const position = kind.isFeedbackDeferred ? quiz?.answers.length : quiz?.position;
  const answer = quiz?.answers[position];
  const hasEnded = Boolean(quiz) && !answer && isQuizOver(kind, quiz);

  const handleContinue = () => {
    setIsSheetDismissed(false);
    dispatch(advanceQuiz(quizId));
  };

  const handleEnd = useEffectEvent(handleFinish);
  useEffect(() => {
    if (hasEnded) handleEnd();
  }, [hasEnded]);

  useEffect(() => readAloud.stop, [readAloud, position]);

  if (!quiz || hasEnded) return <Screen />;

  const introduction = findDueIntroduction(introductions, quiz);
  const seenIntroductionCount = quiz.seenIntroductionCount + 1;
  const Step = getExercise(quiz, position).card ? ReviewStep : ExerciseStep;
  return (
    <>
      <PlayerHeader kind={kind} quiz={quiz} onClose={navigation.goBack} />
      {introduction ? (
        <IntroductionStep
          key={quiz.seenIntroductionCount}
          introduction={introduction}
          unitId={quiz.context.unitId}
          onContinue={() => dispatch(updateQuiz({ quizId, seenIntroductionCount }))}
        />
      ) : (
        <Step
          key={position}
          kind={kind}
          quiz={quiz}
          position={position}
          speaker={speakers[position]}
          onSubmit={() => setIsSheetDismissed(false)}
          onContinue={handleContinue}
          onTimeUp={() => handleFinish({ isTimeUp: true })}
        />
      )}
      {isWaitingForHeart && !isSheetDismissed && (
        <HeartsSheet hasPausedQuiz onClose={() => setIsSheetDismissed(true)}>
          {answer?.isCorrect === false && (
            <CorrectionCard exercise={getExercise(quiz, position)} answer={answer} />
          )}
        </HeartsSheet>
      )}
      <ExitGuard
        kind={kind}
        quizId={quizId}
        isWaitingForHeart={isWaitingForHeart}
        onFinish={handleFinish}
      />
    </>
  );
};

export default PlayerScreen;
