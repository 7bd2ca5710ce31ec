import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Mascot from '../../src/ui/Mascot';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';
import QuestionBubble from './QuestionBubble';

const PendingQuestion = ({ text, isSending, canRetry, onRetry, onDismiss }) => {
  const { t } = useTranslation();
  return (
    <Column>
      <QuestionBubble text={text} />
      {isSending ? (
        <Row style={styles.typing}>
          <Mascot pose="writing" size={56} />
          <AppText variant="caption" color="textSecondary" aria-live="polite">
            {t('teacher.typing')}
          </AppText>
        </Row>
      ) : (
        <Column style={styles.failure}>
          <AppText variant="caption" color="accent">
            {t('teacher.noAnswer')}
          </AppText>
          <Row gap={16}>
            {canRetry && (
              <TextButton
                icon="refresh"
                color="accent"
                label={t('common.retry')}
                onPress={onRetry}
              />
            )}
            <TextButton
              icon="close"
              color="textSecondary"
              label={t('teacher.dismiss')}
              onPress={onDismiss}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  typing: { marginTop: 8 },
  failure: { alignItems: 'flex-end', paddingTop: 4 },
});

export default PendingQuestion;
