import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import { calculateElapsedMs } from '../../src/player/quiz';
import AppText from '../../src/ui/AppText';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';
import { useElapsedSeconds } from '../../src/ui/useElapsedSeconds';
import { MINUTE_MS } from '../../utils/dhakaTime';

const CHECKPOINT_SECONDS = 3;

/** The question's number and the time left. `onCheckpoint` stores the time, so that a restart refunds none. */
const ExamTimer = ({ quiz, onCheckpoint, onTimeUp }) => {
  const { t, formatDuration } = useLocale();
  const [availableMs] = useState(() => quiz.timeLimitMs - calculateElapsedMs(quiz));
  const elapsedSeconds = useElapsedSeconds();
  const checkpointCount = Math.floor(elapsedSeconds / CHECKPOINT_SECONDS);
  const remainingMs = Math.max(0, availableMs - elapsedSeconds * 1000);
  const color = remainingMs < MINUTE_MS ? 'error' : 'text';

  const handleCheckpoint = useEffectEvent(onCheckpoint);
  useEffect(() => {
    if (checkpointCount > 0) handleCheckpoint();
  }, [checkpointCount]);

  const handleTimeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (remainingMs === 0) handleTimeUp();
  }, [remainingMs]);

  return (
    <Row isSpread style={styles.bar}>
      <AppText variant="captionBold" color="textSecondary">
        {t('player.questionNumber', { number: quiz.answers.length + 1, total: quiz.queue.length })}
      </AppText>
      <Row
        gap={4}
        accessible
        role="timer"
        aria-label={t('exams.timeLeft', { time: formatDuration(remainingMs) })}
      >
        <Icon name="timer-outline" size={20} color={color} />
        <AppText variant="label" color={color}>
          {formatDuration(remainingMs)}
        </AppText>
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({ bar: { paddingHorizontal: SCREEN_MARGIN } });

export default ExamTimer;
