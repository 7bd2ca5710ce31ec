import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../src/ui/AppText';
import Picture from '../../../src/ui/Picture';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';
import { useElapsedSeconds } from '../../../src/ui/useElapsedSeconds';

const CHECKPOINT_SECONDS = 5;

/** The time left, which runs only while it is on screen. `onSave` receives the elapsed milliseconds. */
const ExamClock = ({ durationMs, savedElapsedMs, warningMs, formatTime, onSave, onTimeUp }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [initialMs] = useState(savedElapsedMs);
  const elapsedSeconds = useElapsedSeconds();
  const elapsedMs = Math.min(durationMs, initialMs + elapsedSeconds * 1000);
  const remainingMs = durationMs - elapsedMs;
  const checkpointCount = Math.floor(elapsedSeconds / CHECKPOINT_SECONDS);
  const isTimeUp = remainingMs === 0;
  const isShort = remainingMs < warningMs;

  const saveTime = useEffectEvent(() => onSave(elapsedMs));
  useEffect(() => () => void saveTime(), [checkpointCount]);

  const handleTimeUp = useEffectEvent(onTimeUp);
  useEffect(() => {
    if (!isTimeUp) return;
    saveTime();
    handleTimeUp();
  }, [isTimeUp]);

  return (
    <Row
      gap={4}
      accessible
      role="timer"
      aria-label={t('exams.timeLeft', { time: formatTime(remainingMs) })}
      style={[styles.pill, { backgroundColor: colors[isShort ? 'errorContainer' : 'background'] }]}
    >
      <Picture picture="stopwatch" size={20} />
      <AppText
        variant="label"
        color={isShort ? 'error' : 'text'}
        isCentered
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {formatTime(remainingMs)}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: 10, borderRadius: 18 },
  time: { minWidth: 58, paddingTop: 2, fontVariant: ['tabular-nums'] },
});

export default ExamClock;
