import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { selectSitting, updateSitting } from '../../../src/papers/sittingSlices';
import { handInSitting } from '../../../src/papers/sittingThunks';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Picture from '../../../src/ui/Picture';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';
import { useElapsedSeconds } from '../../../src/ui/useElapsedSeconds';
import { MINUTE_MS } from '../../../utils/dhakaTime';

const CHECKPOINT_SECONDS = 5;
const WARNING_MS = 10 * MINUTE_MS;

/** The time left. It runs only while the paper is on screen, and hands the paper in at zero. */
const SittingClock = ({ sittingId }) => {
  const { t, formatClock } = usePaperLabels();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const store = useStore();
  const [{ durationMs, elapsedMs: initialMs }] = useState(() =>
    selectSitting(store.getState(), sittingId),
  );
  const elapsedSeconds = useElapsedSeconds();
  const elapsedMs = Math.min(durationMs, initialMs + elapsedSeconds * 1000);
  const remainingMs = durationMs - elapsedMs;
  const checkpointCount = Math.floor(elapsedSeconds / CHECKPOINT_SECONDS);
  const isTimeUp = remainingMs === 0;
  const isShort = remainingMs < WARNING_MS;

  const saveTime = useEffectEvent(() => dispatch(updateSitting({ id: sittingId, elapsedMs })));
  useEffect(() => () => void saveTime(), [checkpointCount]);

  useEffect(() => {
    if (!isTimeUp) return;
    saveTime();
    dispatch(handInSitting(sittingId));
  }, [dispatch, isTimeUp, sittingId]);

  return (
    <Row
      gap={4}
      accessible
      role="timer"
      aria-label={t('exams.timeLeft', { time: formatClock(remainingMs) })}
      style={[styles.pill, { backgroundColor: colors[isShort ? 'errorContainer' : 'background'] }]}
    >
      <Picture picture="stopwatch" size={20} />
      <AppText
        variant="label"
        color={isShort ? 'error' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={styles.time}
      >
        {formatClock(remainingMs)}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: 36, paddingHorizontal: 10, borderRadius: 18 },
  time: { minWidth: 58, paddingTop: 2, fontVariant: ['tabular-nums'] },
});

export default SittingClock;
