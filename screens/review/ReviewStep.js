import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { isRepeat } from '../../src/player/quiz';
import { updateDraft, updateQuiz } from '../../src/player/quizzesSlice';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import IconButton from '../../src/ui/IconButton';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import Tag from '../../src/ui/Tag';
import { useIsCompact } from '../../src/ui/useIsCompact';
import FeedbackPanel from '../lesson/FeedbackPanel';
import ChoiceInput from '../lesson/inputs/ChoiceInput';
import { useQuestion } from '../lesson/useQuestion';
import RecallInput from './RecallInput';
import ReviewCard from './ReviewCard';

const getTitleKey = ({ exercise: { card, inputMode, type }, isTextForm }) => {
  if (type === 'recall' && inputMode === 'choice') return 'player.chooseEnglish';
  return `review.titles.${isTextForm ? 'choose' : card.step}`;
};

/** The player's step for a review card. */
const ReviewStep = ({ quiz, position, onContinue }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const playEffect = useSoundEffect();
  const isCompact = useIsCompact();
  const question = useQuestion(quiz, position);
  const [unansweredHeight, setUnansweredHeight] = useState();
  const { exercise, answer, response, hint, isTextForm } = question;
  const quizId = quiz.id;

  const setIsListeningOff = (isListeningOff) => dispatch(updateQuiz({ quizId, isListeningOff }));

  const handleSubmit = (submittedResponse) => {
    const recordedAnswer = question.submitResponse(submittedResponse);
    if (!recordedAnswer) {
      // The card is asked again. An empty field keeps a double tap from repeating the response.
      if (!answer) question.setResponse('');
      return;
    }
    Keyboard.dismiss();
    playEffect(recordedAnswer.isCorrect ? 'correct' : 'wrong');
  };

  const footer = (
    <DoubleTapGuard style={styles.footer}>
      <Button
        tone="plain"
        label={t('review.forgot')}
        style={styles.forgot}
        onPress={() => handleSubmit('')}
      />
      <Button
        label={t('player.check')}
        isDisabled={!question.isComplete}
        style={styles.check}
        onPress={() => handleSubmit(response)}
      />
    </DoubleTapGuard>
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
    <Screen hasTopInset={false} footer={footer} panel={feedback}>
      <Column
        gap={isCompact ? 6 : 12}
        onLayout={({ nativeEvent }) => !answer && setUnansweredHeight(nativeEvent.layout.height)}
        style={[
          styles.content,
          answer && exercise.inputMode === 'choice' && { minHeight: unansweredHeight },
        ]}
      >
        <Row isSpread>
          <AppText
            role="heading"
            maxFontSizeMultiplier={1.1}
            variant={isCompact ? 'heading' : 'title'}
            style={styles.title}
          >
            {t(getTitleKey(question))}
          </AppText>
          {isRepeat(quiz, position) && <Tag label={t('review.again')} />}
          {question.canListen && (
            <IconButton
              icon={isTextForm ? 'ear-outline' : 'volume-mute-outline'}
              color="textSecondary"
              label={t(isTextForm ? 'player.canListen' : 'player.cannotListen')}
              isDisabled={Boolean(answer)}
              onPress={() => setIsListeningOff(!isTextForm)}
            />
          )}
        </Row>
        <ReviewCard question={question} onAudioFailure={() => setIsListeningOff(true)} />
        {hint && hint !== 'requested' && <Notice icon="bulb" message={t(`review.hints.${hint}`)} />}
        {exercise.inputMode === 'choice' ? (
          <ChoiceInput
            exercise={exercise}
            response={response}
            answer={answer}
            onChange={question.setResponse}
          />
        ) : (
          <RecallInput
            question={question}
            onHint={() => dispatch(updateDraft({ quizId, position, hint: 'requested' }))}
            onSubmit={handleSubmit}
          />
        )}
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, marginBottom: -12 },
  title: { flex: 1 },
  footer: { flexDirection: 'row', gap: 10 },
  forgot: { flexShrink: 1 },
  check: { flexGrow: 1, flexShrink: 1 },
});

export default ReviewStep;
