import { StyleSheet } from 'react-native';

import { useResponse, useSetResponse } from '../../../src/papers/useAnswer';
import TextField from '../../../src/ui/TextField';

const MAX_RESPONSE_LENGTH = 500;

/** The input of one typed response. The keyboard must not correct what the paper tests. */
const ResponseField = ({ question, responseKey, defaultText = '', multiline, ...props }) => {
  const response = useResponse(question, responseKey);
  const setResponse = useSetResponse(question);
  return (
    <TextField
      isLabelHidden
      value={response ?? defaultText}
      multiline={multiline}
      maxLength={MAX_RESPONSE_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      inputStyle={multiline && styles.multiline}
      onChangeText={(text) => setResponse(responseKey, text)}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ multiline: { minHeight: 68, verticalAlign: 'top' } });

export default ResponseField;
