import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeartLabels } from '../../src/hearts/useHeartLabels';
import { countRun, RUN_LENGTH } from '../../src/player/quiz';
import AppText from '../../src/ui/AppText';
import IconButton from '../../src/ui/IconButton';
import Picture from '../../src/ui/Picture';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';

const PlayerHeader = ({ kind, quiz, onClose }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hearts = useHeartLabels();
  const { answers, queue, expectedQuestionCount = 0 } = quiz;
  const isOnRun = !kind.isFeedbackDeferred && countRun(quiz) >= RUN_LENGTH;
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
        progress={answers.length / Math.max(queue.length, expectedQuestionCount)}
        color={isOnRun ? 'streak' : 'lessonProgress'}
        label={t('player.progress')}
        style={styles.bar}
      />
      {kind.costsHearts && (
        <Row gap={4} accessible aria-label={hearts.accessibilityLabel}>
          <Picture picture="red-heart" size={26} />
          <AppText variant="heading" color="error">
            {hearts.text}
          </AppText>
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: 2, paddingRight: SCREEN_MARGIN },
  bar: { flex: 1 },
});

export default PlayerHeader;
