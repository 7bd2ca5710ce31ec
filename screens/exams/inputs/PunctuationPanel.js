import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cycleApostrophe, cycleCapitals, toggleMark } from '../../../src/papers/punctuation';
import { useResponse, useSetResponse } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import IconButton from '../../../src/ui/IconButton';
import RaisedPressable from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import { useIsKeyboardVisible } from '../../writing/editor/useIsKeyboardVisible';
import { useDebouncedPress } from '../useDebouncedPress';
import ResponseField from './ResponseField';

const MAX_WORD_LENGTH = 40;

const buildStopKey = (name, mark) => ({
  name,
  symbol: mark,
  edit: (word) => toggleMark(word, 'stop', mark),
});

const KEY_ROWS = [
  [
    { name: 'capital', symbol: 'Aa', edit: cycleCapitals, isCycling: true },
    { name: 'openingQuote', symbol: '“a', edit: (word) => toggleMark(word, 'openingQuote', '"') },
    { name: 'closingQuote', symbol: 'a”', edit: (word) => toggleMark(word, 'closingQuote', '"') },
    { name: 'apostrophe', symbol: 'a’s', edit: cycleApostrophe, isCycling: true },
    buildStopKey('colon', ':'),
  ],
  [
    buildStopKey('comma', ','),
    buildStopKey('fullStop', '.'),
    buildStopKey('questionMark', '?'),
    buildStopKey('exclamationMark', '!'),
    buildStopKey('semicolon', ';'),
  ],
];

/** Edits the selected `word`: with keys for the usual changes, or by typing for any other. */
const PunctuationPanel = ({ question, word }) => {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const response = useResponse(question, word.index);
  const setResponse = useSetResponse(question);
  // An emptied field stores no response, and must not spring back to the word while it is retyped.
  const [isEmptied, setIsEmptied] = useState(false);

  const changeWord = (text) => {
    setIsEmptied(text === '');
    setResponse(word.index, text === word.text ? null : text);
  };

  const applyEdit = (edit) => changeWord(edit(response ?? word.text));
  // A second tap would remove the mark again, whereas a cycling key is meant to be repeated.
  const applyEditOnce = useDebouncedPress(applyEdit);

  return (
    <>
      <ResponseField
        question={question}
        responseKey={word.index}
        defaultText={isEmptied ? '' : word.text}
        label={t('papers.selectedWord')}
        maxLength={MAX_WORD_LENGTH}
        onChangeText={changeWord}
        trailing={
          <IconButton
            icon="arrow-undo"
            color="primary"
            label={t('papers.resetWord')}
            isDisabled={!response && !isEmptied}
            onPress={() => changeWord(word.text)}
          />
        }
      />
      {!isKeyboardVisible &&
        KEY_ROWS.map((keys, index) => (
          <Row key={index} gap={6}>
            {keys.map(({ name, symbol, edit, isCycling }) => (
              <RaisedPressable
                key={name}
                aria-label={t(`papers.keys.${name}`)}
                onPress={() => (isCycling ? applyEdit(edit) : applyEditOnce(edit))}
                style={styles.key}
              >
                <AppText variant="headword" isCentered maxFontSizeMultiplier={1.2}>
                  {symbol}
                </AppText>
              </RaisedPressable>
            ))}
          </Row>
        ))}
    </>
  );
};

const styles = StyleSheet.create({ key: { flex: 1 } });

export default PunctuationPanel;
