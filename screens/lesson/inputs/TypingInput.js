import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import TextField from '../../../src/ui/TextField';

const MAX_RESPONSE_LENGTH = 300;

const TypingInput = ({ exercise, response, answer, onChange }) => {
  const { t } = useTranslation();
  const isSentence = exercise.type !== 'fill';
  return (
    <TextField
      label={t('player.typeAnswer')}
      hint={exercise.isStrict ? t('player.strictHint') : undefined}
      value={response}
      readOnly={Boolean(answer)}
      multiline={isSentence}
      maxLength={MAX_RESPONSE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      submitBehavior="blurAndSubmit"
      inputStyle={isSentence && styles.sentence}
      onChangeText={onChange}
    />
  );
};

const styles = StyleSheet.create({ sentence: { minHeight: 96, verticalAlign: 'top' } });

export default TypingInput;
