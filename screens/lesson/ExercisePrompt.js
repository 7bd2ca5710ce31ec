import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { parseUnitId } from '../../src/course/courseChunks';
import { getSectionNumber } from '../../src/course/courseRules';
import { selectCurrentSectionNumber } from '../../src/course/courseSelectors';
import { getExerciseType } from '../../src/exercises/exerciseTypes';
import { EMPTY_GAP_OPTION } from '../../src/exercises/types/fill';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SpeakerStage from '../../src/ui/SpeakerStage';
import { useIsCompact } from '../../src/ui/useIsCompact';
import { useIsTextLarge } from '../../src/ui/useIsTextLarge';
import ListeningControls from './ListeningControls';
import RunBanner from './RunBanner';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MAX_TITLE_LENGTH = 24;
const MAX_SCENE_TEXT_HEIGHT = 175;
const MAX_COMPACT_SCENE_TEXT_HEIGHT = 95;
const MAX_TYPED_GAP_WORD_COUNT = 3;

const getExpression = (answer) => {
  if (!answer) return 'neutral';
  return answer.isCorrect ? 'happy' : 'sad';
};

// A longer response is the whole sentence, which would not fit in its own gap.
const getGapText = ({ inputMode }, response) =>
  inputMode === 'choice' || response.trim().split(' ').length <= MAX_TYPED_GAP_WORD_COUNT
    ? response
    : '';

const GapSentence = ({ parts: [textBefore, textAfter], text, isWrong, textStyle }) => {
  if (text === EMPTY_GAP_OPTION) return textBefore.trimEnd() + textAfter;
  return (
    <>
      {textBefore}
      <AppText variant="heading" color="accent" style={[textStyle, isWrong && styles.wrongText]}>
        {text || '______'}
      </AppText>
      {textAfter}
    </>
  );
};

/** The instruction, and the cast member who says the sentence. `runCount` puts a run's banner over the instruction. */
const ExercisePrompt = ({ question, speaker, isRepeat, runCount, onAudioFailure }) => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isTextLarge = useIsTextLarge();
  const isKeyboardVisible = useIsKeyboardVisible();
  const currentSectionNumber = useSelector(selectCurrentSectionNumber);
  const { exercise, answer, response, isTextForm } = question;
  const unitId = parseUnitId(exercise.chunkId);
  const prompt = getExerciseType(exercise).describePrompt(exercise, { canListen: !isTextForm });
  const { titleKey, title = t(titleKey), speechKey, speech, gapParts, audio, caption } = prompt;
  const bubbleText = speechKey ? t(speechKey) : speech;
  // Long or enlarged text needs the whole width, so the scene gives way.
  const [isTextTall, setIsTextTall] = useState(false);
  const maxTextHeight = isCompact ? MAX_COMPACT_SCENE_TEXT_HEIGHT : MAX_SCENE_TEXT_HEIGHT;
  const handleTextLayout = ({ nativeEvent }) =>
    nativeEvent.layout.height > maxTextHeight && setIsTextTall(true);
  const isCollapsed = isKeyboardVisible || isTextTall;
  const spacerStyle = isCollapsed && exercise.inputMode !== 'typing' && styles.spacer;
  const textStyle = isCompact && styles.compactText;
  const isTitleLong = title.length > MAX_TITLE_LENGTH;
  const [shortVariant, longVariant] = isCompact ? ['heading', 'label'] : ['title', 'heading'];

  return (
    <>
      <Column>
        <Row isSpread style={runCount > 0 && styles.covered}>
          <Column isFilling>
            {isRepeat && (
              <AppText variant="captionBold" color="accent">
                {t('player.repeat')}
              </AppText>
            )}
            <AppText
              role="heading"
              variant={isTitleLong ? longVariant : shortVariant}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
          </Column>
          {Boolean(speech) && (
            <Column style={styles.speaker}>
              <SpeakerButton text={speech} fill={null} />
            </Column>
          )}
        </Row>
        {runCount > 0 && <RunBanner runCount={runCount} />}
      </Column>
      <SpeakerStage
        speaker={exercise.cast ?? speaker}
        expression={getExpression(answer)}
        sectionNumber={exercise.scene ?? (unitId ? getSectionNumber(unitId) : currentSectionNumber)}
        isCollapsed={isCollapsed}
        isBubbleWide={isTextLarge && !audio}
        style={!caption && spacerStyle}
      >
        {audio ? (
          <ListeningControls {...audio} onFailure={onAudioFailure} />
        ) : (
          <AppText variant="prompt" style={textStyle} onLayout={handleTextLayout}>
            {gapParts ? (
              <GapSentence
                parts={gapParts}
                text={getGapText(exercise, response)}
                isWrong={answer?.isCorrect === false}
                textStyle={textStyle}
              />
            ) : (
              bubbleText
            )}
          </AppText>
        )}
      </SpeakerStage>
      {Boolean(caption) && (
        <AppText color="textSecondary" style={spacerStyle}>
          {caption}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  spacer: { marginBottom: 'auto' },
  wrongText: { textDecorationLine: 'line-through' },
  covered: { opacity: 0 },
  speaker: { marginVertical: -10, marginRight: -8 },
  compactText: { fontSize: 16, lineHeight: 23 },
});

export default ExercisePrompt;
