import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maskLetters } from '../../src/exercises/types/recall';
import AppText from '../../src/ui/AppText';
import IconButton from '../../src/ui/IconButton';
import TextField from '../../src/ui/TextField';
import { FONTS } from '../../src/ui/typography';

const MAX_RESPONSE_LENGTH = 200;

/** The field of a typed card, below the answer's first letters once there is a hint. */
const RecallInput = ({ question, onHint, onSubmit }) => {
  const { t } = useTranslation();
  const { exercise, response, answer, hint, isComplete, setResponse } = question;
  const [expectedText] = exercise.answer;
  const hintLabel = t('review.hintLabel', {
    letter: expectedText[0],
    count: expectedText.replace(/[^a-z]/gi, '').length,
  });
  return (
    <>
      {hint && (
        <AppText
          variant="headword"
          color="accent"
          maxFontSizeMultiplier={1.2}
          isCentered
          aria-label={hintLabel}
          style={styles.mask}
        >
          {maskLetters(expectedText)}
        </AppText>
      )}
      <TextField
        isLabelHidden
        label={t('player.typeAnswer')}
        placeholder={t('review.typeHere')}
        value={response}
        readOnly={Boolean(answer)}
        autoFocus
        multiline={exercise.isSentence}
        maxLength={MAX_RESPONSE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        submitBehavior="submit"
        inputStyle={styles.input}
        trailing={
          !answer &&
          !hint && (
            <IconButton
              icon="bulb-outline"
              color="primary"
              label={t('review.showHint')}
              onPress={onHint}
            />
          )
        }
        onChangeText={setResponse}
        onSubmitEditing={() => isComplete && onSubmit(response)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  mask: { letterSpacing: 3 },
  input: { fontFamily: FONTS.bold, fontSize: 19 },
});

export default RecallInput;
