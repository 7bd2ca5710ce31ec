import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import ReportButton from '../../src/reports/ReportButton';
import { SAMPLE_INTERVAL_MS } from '../../src/speaking/silence';
import { findClipUrl } from '../../src/speaking/speakingChunks';
import { markDone, QUESTIONS_PROGRESS_KEY, selectIsMuted } from '../../src/speaking/speakingSlices';
import { useRecording } from '../../src/speaking/useRecording';
import { useSpokenXp } from '../../src/speaking/useSpokenXp';
import SpeakerButton from '../../src/speech/SpeakerButton';
import { useAutoplay } from '../../src/speech/useAutoplay';
import { usePlayback } from '../../src/speech/usePlayback';
import AppText from '../../src/ui/AppText';
import CastAvatar from '../../src/ui/artwork/CastAvatar';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import Picture from '../../src/ui/Picture';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SpeechBubble from '../../src/ui/SpeechBubble';
import PlaybackCard from './PlaybackCard';
import RecordingControls from './RecordingControls';
import SampleAnswerCard from './SampleAnswerCard';
import SpeakingPoints from './SpeakingPoints';

const Timer = ({ elapsedMs, durationMs }) => {
  const { t, formatDuration } = useLocale();
  return (
    <Row>
      <Picture picture="stopwatch" />
      <ProgressBar
        progress={1 - elapsedMs / durationMs}
        label={t('speakFreely.timeLeft')}
        height={10}
        color="goalProgress"
        style={styles.filling}
      />
      <AppText role="timer" variant="label">
        {formatDuration(durationMs - elapsedMs)}
      </AppText>
    </Row>
  );
};

const SpeakFreelyScreen = ({ route, navigation }) => {
  const { question } = route.params;
  const { id, group, questionEn, questionBn, durationSeconds, points } = question;
  const { t } = useLocale();
  const dispatch = useDispatch();
  const playback = usePlayback();
  const isMuted = useSelector(selectIsMuted);
  const { addLine } = useSpokenXp('speaking');
  const [isSampleFirst, setIsSampleFirst] = useState(false);
  const audioUrl = findClipUrl(question, questionEn);
  const durationMs = durationSeconds * 1000;
  useAutoplay(playback, [{ key: 'question', text: questionEn, audioUrl }]);

  // A pause to think is part of a free answer, so only the timer or the learner ends it.
  const recording = useRecording({
    maxDurationMs: durationMs,
    stopsOnSilence: false,
    onRecorded: () => {
      addLine(id);
      dispatch(markDone({ progressKey: QUESTIONS_PROGRESS_KEY, id }));
    },
  });
  const isRecorded = recording.status === 'recorded';
  const isAnswering = !isRecorded && !isMuted;
  const sampleCard = <SampleAnswerCard question={question} isRecording={recording.isBusy} />;

  return (
    <Screen
      gap={10}
      header={
        <Header title={t('speakFreely.title')}>
          <ReportButton targetType="speaking_question" targetId={id} />
        </Header>
      }
      footer={
        <>
          {isAnswering && (
            <Timer
              elapsedMs={recording.levels.length * SAMPLE_INTERVAL_MS}
              durationMs={durationMs}
            />
          )}
          <RecordingControls
            recording={recording}
            sideAction={{
              icon: 'bulb',
              label: t(isSampleFirst ? 'speakFreely.hideSample' : 'speakFreely.sample'),
              onPress: () => setIsSampleFirst(!isSampleFirst),
            }}
            continueLabel={t('sayIt.finish')}
            onContinue={navigation.goBack}
          />
        </>
      }
    >
      <Row gap={12}>
        <CastAvatar
          name={group === 'interview' ? 'office-worker' : 'student'}
          expression="happy"
          size={56}
        />
        <SpeechBubble style={styles.bubble}>
          <Column isFilling>
            <AppText variant="heading">{questionEn}</AppText>
            <AppText variant="caption" color="textSecondary">
              {questionBn}
            </AppText>
          </Column>
          <SpeakerButton
            text={questionEn}
            audioUrl={audioUrl}
            fill={null}
            isDisabled={recording.isBusy}
          />
        </SpeechBubble>
      </Row>
      {isRecorded && <PlaybackCard recording={recording} playback={playback} />}
      {isAnswering && isSampleFirst && sampleCard}
      <SpeakingPoints points={points} isRecorded={isRecorded} />
      {!isAnswering && sampleCard}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filling: { flex: 1 },
  bubble: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
});

export default SpeakFreelyScreen;
