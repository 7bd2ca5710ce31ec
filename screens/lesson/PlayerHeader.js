import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeartLabels } from '../../src/hearts/useHeartLabels';
import { calculateElapsedMs, QUIZ_RULES } from '../../src/player/quiz';
import AppText from '../../src/ui/AppText';
import Icon from '../../src/ui/Icon';
import IconButton from '../../src/ui/IconButton';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';
import ExamTimer from './ExamTimer';

const PlayerHeader = ({ quiz, onClose, onTimeUp }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hearts = useHeartLabels();
  const { kind, answers, exercises, timeLimitMs } = quiz;
  return (
    <Row style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton
        icon="close"
        color="textSecondary"
        size={52}
        label={t('common.close')}
        onPress={onClose}
      />
      <ProgressBar
        progress={answers.length / exercises.length}
        label={t('player.progress')}
        style={styles.bar}
      />
      {QUIZ_RULES[kind].costsHearts && (
        <Row gap={4} accessible aria-label={hearts.accessibilityLabel}>
          <Icon name="heart" size={26} color="heart" />
          <AppText variant="heading" color="error">
            {hearts.text}
          </AppText>
        </Row>
      )}
      {Boolean(timeLimitMs) && (
        <ExamTimer
          key={answers.length}
          availableMs={timeLimitMs - calculateElapsedMs(quiz)}
          onTimeUp={onTimeUp}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: 2, paddingRight: SCREEN_MARGIN },
  bar: { flex: 1 },
});

export default PlayerHeader;
