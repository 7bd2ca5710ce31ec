import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsMuted } from '../../src/speaking/speakingSlices';
import { useLineAttempt } from '../../src/speaking/useLineAttempt';
import { useAutoplay } from '../../src/speech/useAutoplay';
import { usePlayback } from '../../src/speech/usePlayback';
import AppText from '../../src/ui/AppText';
import CastFigure from '../../src/ui/artwork/CastFigure';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SpeechBubble from '../../src/ui/SpeechBubble';
import RecordingControls from './RecordingControls';
import SpokenLine from './SpokenLine';

const FIGURE_HEIGHT_FRACTION = 0.135;

const getCoachingName = ({ recording, alignment }, isMuted) => {
  if (isMuted) return 'muted';
  if (recording.isBusy) return 'recording';
  if (recording.status !== 'recorded') return 'ready';
  if (!alignment) return recording.transcript === '' ? 'unclear' : 'compare';
  if (alignment.isComplete) return 'complete';
  return alignment.heardCount * 2 > alignment.wordCount ? 'close' : 'far';
};

const SayItStep = ({ header, line, cast, isLast, onSpoken, onContinue }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const playback = usePlayback();
  const attempt = useLineAttempt(line.textEn, onSpoken);
  const coachingName = getCoachingName(attempt, useSelector(selectIsMuted));
  const model = { key: 'model', text: line.textEn, audioUrl: line.audioUrl };
  const lastLabel = isLast ? t('sayIt.finish') : undefined;
  useAutoplay(playback, [model]);

  return (
    <Screen
      gap={10}
      header={header}
      footer={
        <RecordingControls
          recording={attempt.recording}
          sideAction={{
            icon: 'play-skip-forward',
            label: lastLabel ?? t('sayIt.skip'),
            onPress: onContinue,
          }}
          continueLabel={lastLabel}
          onContinue={onContinue}
        />
      }
    >
      <Row gap={12} style={styles.coach}>
        <CastFigure
          name={cast}
          expression={['complete', 'close', 'compare'].includes(coachingName) ? 'happy' : 'neutral'}
          height={height * FIGURE_HEIGHT_FRACTION}
          style={styles.figure}
        />
        <SpeechBubble style={styles.bubble}>
          <AppText aria-live="polite" variant="label">
            {t(`sayIt.coaching.${coachingName}.title`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`sayIt.coaching.${coachingName}.text`, { ...attempt.alignment })}
          </AppText>
          {attempt.alignment?.substitution && (
            <AppText variant="captionBold" color="accent">
              {t('sayIt.seeTip')}
            </AppText>
          )}
        </SpeechBubble>
      </Row>
      <SpokenLine line={line} model={model} attempt={attempt} playback={playback} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  coach: { marginBottom: -10, paddingLeft: 8 },
  figure: { alignSelf: 'flex-end' },
  bubble: { flex: 1, marginBottom: 10 },
});

export default SayItStep;
