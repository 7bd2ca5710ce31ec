import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useDictionary } from '../../src/dictionary/useDictionary';
import { cleanOwnText, findOwnTextProblem, MAX_OWN_TEXT_LENGTH } from '../../src/reading/ownText';
import { selectOwnText, setOwnText } from '../../src/reading/ownTextSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import Screen from '../../src/ui/Screen';
import TextButton from '../../src/ui/TextButton';
import TextField from '../../src/ui/TextField';
import { countCodePoints } from '../../utils/text';

/** `sharedText` is a text from another app that could not be opened as it was. */
const OwnTextForm = ({ sharedText, onRead }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const storedText = useSelector(selectOwnText);
  const isDictionaryAbsent = useDictionary().data === null;
  const [typedText, setTypedText] = useState(sharedText ?? storedText);
  const [isProblemShown, setIsProblemShown] = useState(sharedText !== undefined);
  const text = cleanOwnText(typedText);
  const problem = findOwnTextProblem(text);
  const counts = { length: countCodePoints(text), limit: MAX_OWN_TEXT_LENGTH };

  const handleChange = (nextText) => {
    const cleanedText = cleanOwnText(nextText);
    const isTooLong = findOwnTextProblem(cleanedText) === 'tooLong';
    setTypedText(nextText);
    setIsProblemShown(isTooLong);
    if (!isTooLong) dispatch(setOwnText(cleanedText));
  };

  const handleRead = () => {
    setIsProblemShown(true);
    if (problem) return;
    // Another app may have shared a text since this one was typed.
    dispatch(setOwnText(text));
    Keyboard.dismiss();
    onRead();
  };

  return (
    <Screen
      header={
        <Header title={t('features.ownText')}>
          {typedText !== '' && (
            <TextButton label={t('reading.own.clear')} onPress={() => handleChange('')} />
          )}
        </Header>
      }
      footer={<Button icon="book" label={t('reading.own.read')} onPress={handleRead} />}
    >
      {typedText === '' && (
        <MascotBubble pose="search">
          <AppText>{t('reading.own.intro')}</AppText>
        </MascotBubble>
      )}
      <TextField
        multiline
        label={t('reading.own.label')}
        placeholder={t('reading.own.placeholder')}
        value={typedText}
        autoCorrect={false}
        hint={t('reading.own.count', counts)}
        error={isProblemShown && problem && t(`reading.own.problems.${problem}`, counts)}
        inputStyle={styles.input}
        onChangeText={handleChange}
      />
      {isDictionaryAbsent && (
        <AppText variant="caption" color="textSecondary">
          {t('reading.own.lookupNote')}
        </AppText>
      )}
    </Screen>
  );
};

const OwnTextScreen = ({ navigation, route }) => {
  const sharedText = route.params?.sharedText;
  return (
    <OwnTextForm
      key={sharedText}
      sharedText={sharedText}
      onRead={() => navigation.navigate('OwnTextReader')}
    />
  );
};

const styles = StyleSheet.create({ input: { height: 240, textAlignVertical: 'top' } });

export default OwnTextScreen;
