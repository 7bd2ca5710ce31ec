import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../src/teacher/chatThunks';
import AppText from '../../src/ui/AppText';
import Chip from '../../src/ui/Chip';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import TextField from '../../src/ui/TextField';
import { countCodePoints } from '../../utils/text';

/** The suggestions ignore touches just after `lastRowId` changes, since a reply can arrive between two taps. */
const QuestionComposer = ({ canSend, suggestionNames, lastRowId, onSend }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const question = text.trim();
  const length = countCodePoints(question);
  const isTooLong = length > MAX_QUESTION_LENGTH;

  const handleSend = () => {
    onSend(question);
    setText('');
  };

  return (
    <>
      {question ? (
        <AppText variant="caption" color={isTooLong ? 'error' : 'textSecondary'}>
          {isTooLong
            ? t('common.tooLong', { maximum: MAX_QUESTION_LENGTH })
            : t('common.fraction', { value: length, total: MAX_QUESTION_LENGTH })}
        </AppText>
      ) : (
        suggestionNames.length > 0 && (
          <DoubleTapGuard key={lastRowId}>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.suggestions}
            >
              {suggestionNames
                .map((name) => t(`teacher.suggestions.${name}`))
                .map((suggestion) => (
                  <Chip
                    key={suggestion}
                    label={suggestion}
                    onPress={() => (canSend ? onSend(suggestion) : setText(suggestion))}
                  />
                ))}
            </ScrollView>
          </DoubleTapGuard>
        )
      )}
      <Row style={styles.inputRow}>
        <Column isFilling>
          <TextField
            label={t('teacher.placeholder')}
            isLabelHidden
            placeholder={t('teacher.placeholder')}
            value={text}
            multiline
            autoCorrect={false}
            inputStyle={styles.input}
            onChangeText={setText}
          />
        </Column>
        <IconButton
          icon="send"
          color="onPrimary"
          fill="primary"
          size={52}
          label={t('teacher.send')}
          isDisabled={!canSend || !question || isTooLong}
          onPress={handleSend}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  suggestions: { gap: 8 },
  inputRow: { alignItems: 'flex-end' },
  input: { maxHeight: 120 },
});

export default QuestionComposer;
