import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { countRun, isRepeat, isRunMilestone } from '../../src/player/quiz';
import { updateQuiz } from '../../src/player/quizzesSlice';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import TextButton from '../../src/ui/TextButton';
import { useIsCompact } from '../../src/ui/useIsCompact';
import DialogueLines from './DialogueLines';
import ExamTimer from './ExamTimer';
import ExerciseFooter from './ExerciseFooter';
import ExercisePrompt from './ExercisePrompt';
import FeedbackPanel from './FeedbackPanel';
import SourceButton from './SourceButton';
import { useQuestion } from './useQuestion';

/** One question, from its prompt to its feedback. `onSubmit` runs on every Check, also without hearts. */
const ExerciseStep = ({ kind, quiz, position, speaker, onSubmit, onContinue, onTimeUp }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const playEffect = useSoundEffect();
  const isCompact = useIsCompact();
  const question = useQuestion(quiz, position);
  const { exercise, mode, answer, response, hint, isTextForm } = question;
  const [unansweredHeight, setUnansweredHeight] = useState();
  const dialogue = exercise.dialogue ?? quiz.dialogue;
  const runCount = countRun(quiz);

  const setIsListeningOff = (isListeningOff) =>
    dispatch(updateQuiz({ quizId: quiz.id, isListeningOff }));

  const handleSubmit = (submittedResponse) => {
    Keyboard.dismiss();
    onSubmit();
    const recordedAnswer = question.submitResponse(submittedResponse);
    if (!recordedAnswer || kind.isFeedbackDeferred) return;
    if (!recordedAnswer.isCorrect) playEffect('wrong');
    else playEffect(isRunMilestone(runCount + 1) ? 'run' : 'correct');
  };

  const handleChange = (nextResponse) => {
    question.setResponse(nextResponse);
    if (!mode.isSelfSubmitting) return;
    question.saveResponse(nextResponse);
    if (mode.isComplete(nextResponse, exercise)) handleSubmit(nextResponse);
  };

  const handleTimeUp = () => {
    if (question.isComplete) question.submitResponse(response);
    onTimeUp();
  };

  const timer = Boolean(quiz.timeLimitMs) && (
    <ExamTimer
      quiz={quiz}
      onCheckpoint={() => question.saveResponse(response)}
      onTimeUp={handleTimeUp}
    />
  );
  const feedback = answer && (
    <FeedbackPanel
      exercise={exercise}
      answer={answer}
      position={position}
      onContinue={onContinue}
    />
  );

  return (
    <Screen
      hasTopInset={false}
      header={timer}
      panel={feedback}
      footer={<ExerciseFooter kind={kind} question={question} onSubmit={handleSubmit} />}
    >
      <Column
        gap={isCompact ? 8 : 14}
        onLayout={({ nativeEvent }) => !answer && setUnansweredHeight(nativeEvent.layout.height)}
        style={[
          styles.content,
          isCompact && styles.compactContent,
          answer && mode.keepsHeight && !isCompact && { minHeight: unansweredHeight },
        ]}
      >
        <ExercisePrompt
          question={question}
          speaker={speaker}
          isRepeat={isRepeat(quiz, position)}
          runCount={answer && isRunMilestone(runCount) ? runCount : 0}
          onAudioFailure={() => setIsListeningOff(true)}
        />
        {hint && (
          <Notice
            icon="bulb"
            message={t(`player.hints.${hint}`, { letter: exercise.answer[0][0] })}
          />
        )}
        <mode.Input
          exercise={exercise}
          response={response}
          answer={answer}
          onChange={handleChange}
        />
        {question.canListen && (
          <TextButton
            icon={isTextForm ? 'volume-high' : 'volume-mute'}
            label={t(isTextForm ? 'player.canListen' : 'player.cannotListen')}
            color="textSecondary"
            disabled={Boolean(answer)}
            style={styles.link}
            onPress={() => setIsListeningOff(!isTextForm)}
          />
        )}
        {dialogue.length > 0 && (
          <SourceButton
            icon="chatbubbles-outline"
            label={t('player.showDialogue')}
            style={styles.link}
          >
            <DialogueLines lines={dialogue} />
          </SourceButton>
        )}
        {quiz.passage && (
          <SourceButton icon="book-outline" label={t('player.showPassage')} style={styles.link}>
            <AppText role="heading" variant="headword">
              {quiz.passage.titleEn}
            </AppText>
            <AppText>{quiz.passage.bodyEn}</AppText>
          </SourceButton>
        )}
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  compactContent: { marginBottom: -12 },
  link: { marginVertical: -8 },
});

export default ExerciseStep;
