import { useEffect } from 'react';

import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import { useElapsedSeconds } from '../../src/ui/useElapsedSeconds';
import { MINUTE_MS } from '../../utils/dhakaTime';

const ExamTimer = ({ availableMs, onTimeUp }) => {
  const { t, formatDuration } = useLocale();
  const elapsedSeconds = useElapsedSeconds();
  const remainingMs = Math.max(0, availableMs - elapsedSeconds * 1000);
  const color = remainingMs < MINUTE_MS ? 'error' : 'text';

  useEffect(() => {
    if (remainingMs === 0) onTimeUp();
  }, [remainingMs, onTimeUp]);

  return (
    <Row
      gap={4}
      accessible
      role="timer"
      aria-label={t('exams.timeLeft', { time: formatDuration(remainingMs) })}
    >
      <Icon name="timer-outline" color={color} />
      <AppText variant="label" color={color}>
        {formatDuration(remainingMs)}
      </AppText>
    </Row>
  );
};

export default ExamTimer;
