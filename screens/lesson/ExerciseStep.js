import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { getInputMode } from '../../src/exercises/checkAnswer';
import { QUIZ_RULES } from '../../src/player/quiz';
import { submitAnswer } from '../../src/player/quizThunks';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import Button from '../../src/ui/Button';
import Screen from '../../src/ui/Screen';
import TextButton from '../../src/ui/TextButton';
import { useForegroundStopwatch } from '../../src/ui/useForegroundStopwatch';
import ChoiceInput from './ChoiceInput';
import DialogueButton from './DialogueButton';
import ExercisePrompt from './ExercisePrompt';
import FeedbackPanel from './FeedbackPanel';
import PairInput from './PairInput';
import TileInput from './TileInput';
import TypingInput from './TypingInput';

const INPUTS = { choice: ChoiceInput, tiles: TileInput, typing: TypingInput, pairs: PairInput };

/** One exercise, from its prompt to its feedback. `onSubmit` runs on every Check, also without hearts. */
const ExerciseStep = ({ quiz, isListeningOff, onListeningOff, onSubmit, onContinue }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const playEffect = useSoundEffect();
  const getElapsedMs = useForegroundStopwatch();
  const { kind, exerciseIndex } = quiz;
  const exercise = quiz.exercises[exerciseIndex];
  const dialogue = exercise.dialogue ?? quiz.dialogue;
  const { isFeedbackDeferred } = QUIZ_RULES[kind];
  const answer = isFeedbackDeferred ? undefined : quiz.answers[exerciseIndex];
  const [response, setResponse] = useState(answer?.response ?? '');
  const Input = INPUTS[getInputMode(exercise)];

  const handleSubmit = (submittedResponse) => {
    Keyboard.dismiss();
    onSubmit();
    const recordedAnswer = dispatch(
      submitAnswer({
        kind,
        exerciseIndex,
        response: submittedResponse,
        durationMs: getElapsedMs(),
      }),
    );
    if (isFeedbackDeferred) onContinue();
    else if (recordedAnswer) playEffect(recordedAnswer.isCorrect ? 'correct' : 'wrong');
  };

  // Pairs submit themselves, and need Check only if the last one was matched without a heart.
  const hasFooter = Input !== PairInput || response !== '';
  const footer = hasFooter && (
    <>
      {isFeedbackDeferred && (
        <TextButton
          label={t('exams.skip')}
          color="textSecondary"
          onPress={() => handleSubmit('')}
        />
      )}
      <Button
        label={t(isFeedbackDeferred ? 'common.next' : 'player.check')}
        isDisabled={String(response).trim() === ''}
        onPress={() => handleSubmit(response)}
      />
    </>
  );

  return (
    <Screen
      hasTopInset={false}
      gap={16}
      footer={footer}
      panel={
        answer && (
          <FeedbackPanel
            exercise={exercise}
            answer={answer}
            isReportable={Boolean(exercise.chunkId)}
            onContinue={onContinue}
          />
        )
      }
    >
      <ExercisePrompt
        exercise={exercise}
        response={response}
        isListeningOff={isListeningOff}
        onListeningOff={onListeningOff}
      />
      <Input
        exercise={exercise}
        response={response}
        answer={answer}
        onChange={setResponse}
        onSubmit={handleSubmit}
      />
      {dialogue.length > 0 && <DialogueButton lines={dialogue} />}
    </Screen>
  );
};

export default ExerciseStep;
