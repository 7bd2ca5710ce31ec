import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EMPTY_GAP_OPTION } from '../../../src/exercises/types/fill';
import { useAnswer } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import RaisedPressable from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import { SCREEN_MARGIN } from '../../../src/ui/theme';
import { useIsCompact } from '../../../src/ui/useIsCompact';
import { splitIntoGroups } from '../../../utils/arrays';
import { useIsKeyboardVisible } from '../../writing/editor/useIsKeyboardVisible';

const MIN_WORDS_PER_ROW = 4;

/** A used word is struck through, and can still be used again. */
const WordButton = ({ question, word, onPress }) => {
  const { t } = useTranslation();
  const isUsed = useAnswer(question, ({ responses }) => Object.values(responses).includes(word));
  const label = word === EMPTY_GAP_OPTION ? t('player.noWord') : word;
  return (
    <RaisedPressable
      aria-label={isUsed ? t('papers.usedWord', { word: label }) : label}
      onPress={() => onPress(word)}
      style={styles.word}
    >
      <AppText
        variant={isUsed ? 'body' : 'label'}
        color={isUsed ? 'textSecondary' : 'text'}
        isCentered
        maxFontSizeMultiplier={1.3}
        style={isUsed && styles.used}
      >
        {label}
      </AppText>
    </RaisedPressable>
  );
};

/** The words take fewer rows, and scroll sideways, as the screen has less room. */
const WordBox = ({ question, words, onPress }) => {
  const isKeyboardVisible = useIsKeyboardVisible();
  const restingRowCount = useIsCompact() ? 2 : 3;
  const rowCount = isKeyboardVisible ? 1 : restingRowCount;
  const wordsPerRow = Math.max(MIN_WORDS_PER_ROW, Math.ceil(words.length / rowCount));
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      style={styles.box}
      contentContainerStyle={styles.content}
    >
      <Column gap={6} style={styles.rows}>
        {splitIntoGroups(words, wordsPerRow).map((rowWords, index) => (
          <Row key={index} gap={6}>
            {rowWords.map((word) => (
              <WordButton key={word} question={question} word={word} onPress={onPress} />
            ))}
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  box: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  rows: { flexGrow: 1 },
  word: { flexGrow: 1, minWidth: 56, paddingHorizontal: 8, paddingTop: 2 },
  used: { textDecorationLine: 'line-through' },
});

export default WordBox;
