import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Icon from '../../../src/ui/Icon';
import { useTheme } from '../../../src/ui/theme';
import { getFindingStatus } from '../../../src/writing/findings';

const PRECEDING_WORD_PATTERN = /[\w'’-]+ ?$/;
const CONTEXT_LENGTH = 30;

/** Shows a finding's words after the word before them, and what they become. */
const FindingChange = ({ text, finding }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { start, end, original, replacement, isStale } = finding;
  const status = getFindingStatus(text, finding);
  const context = text
    .slice(Math.max(0, start - CONTEXT_LENGTH), start)
    .match(PRECEDING_WORD_PATTERN)?.[0];
  const suggestion = isStale ? null : replacement;
  const nextText = status === 'open' ? suggestion : text.slice(start, end);
  const hasNextText = nextText !== null;
  return (
    <Card color="background" style={styles.card}>
      <AppText variant="label">
        {context}
        <Text style={[{ color: colors.error }, hasNextText && styles.removed]}>{original}</Text>
      </AppText>
      {hasNextText && <Icon name="arrow-forward" size={18} color="textSecondary" />}
      {hasNextText && (
        <AppText variant="label">
          {context}
          <Text style={{ color: colors[status === 'changed' ? 'primary' : 'success'] }}>
            {nextText || ` ${t('writing.removed')}`}
          </Text>
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 0,
    padding: 8,
  },
  removed: { textDecorationLine: 'line-through' },
});

export default FindingChange;
