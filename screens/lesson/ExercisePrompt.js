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
import ListeningControls from './ListeningControls';
import RunBanner from './RunBanner';
import { useIsCompact } from './useIsCompact';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const MAX_TITLE_LENGTH = 24;
const MAX_SCENE_TEXT_LENGTH = 110;
const MAX_COMPACT_SCENE_TEXT_LENGTH = 40;

const getExpression = (answer) => {
  if (!answer) return 'neutral';
  return answer.isCorrect ? 'happy' : 'sad';
};

const GapSentence = ({ parts: [textBefore, textAfter], choice, textStyle }) => (
  <AppText variant="prompt" style={textStyle}>
    {choice === EMPTY_GAP_OPTION ? textBefore.trimEnd() : textBefore}
    {choice !== EMPTY_GAP_OPTION && (
      <AppText variant="heading" color="accent" style={textStyle}>
        {choice || '______'}
      </AppText>
    )}
    {textAfter}
  </AppText>
);

/** The instruction, and the cast member who says the sentence. `runCount` puts a run's banner over the instruction. */
const ExercisePrompt = ({ question, speaker, isRepeat, runCount, onAudioFailure }) => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isKeyboardVisible = useIsKeyboardVisible();
  const currentSectionNumber = useSelector(selectCurrentSectionNumber);
  const { exercise, answer, response, isTextForm } = question;
  const unitId = parseUnitId(exercise.chunkId);
  const prompt = getExerciseType(exercise).describePrompt(exercise, { canListen: !isTextForm });
  const { titleKey, title = t(titleKey), speech, gapParts, audio, caption } = prompt;
  const textLength = (speech ?? gapParts?.join('') ?? '').length;
  const maxTextLength = isCompact ? MAX_COMPACT_SCENE_TEXT_LENGTH : MAX_SCENE_TEXT_LENGTH;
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
            <AppText role="heading" variant={isTitleLong ? longVariant : shortVariant}>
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
      {Boolean(speech || gapParts || audio) && (
        <SpeakerStage
          speaker={speaker}
          expression={getExpression(answer)}
          sectionNumber={unitId ? getSectionNumber(unitId) : currentSectionNumber}
          isCollapsed={isKeyboardVisible || textLength > maxTextLength}
        >
          {Boolean(speech) && (
            <AppText variant="prompt" style={textStyle}>
              {speech}
            </AppText>
          )}
          {gapParts && (
            <GapSentence
              parts={gapParts}
              choice={exercise.inputMode === 'choice' ? response : ''}
              textStyle={textStyle}
            />
          )}
          {audio && <ListeningControls {...audio} onFailure={onAudioFailure} />}
        </SpeakerStage>
      )}
      {Boolean(caption) && <AppText color="textSecondary">{caption}</AppText>}
    </>
  );
};

const styles = StyleSheet.create({
  covered: { opacity: 0 },
  speaker: { marginVertical: -10, marginRight: -8 },
  compactText: { fontSize: 16, lineHeight: 23 },
});

export default ExercisePrompt;
