import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import FlatPressable from '../../src/ui/FlatPressable';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import Headword from './Headword';

// The screen's margins, the card's padding and border, and two buttons.
const HEADWORD_INSET = 164;

// Whole words are made bold, because a style change inside a Bangla word can break its conjuncts.
const renderMeaning = (meaningBn, highlight) =>
  highlight
    ? meaningBn.split(/([ ,;]+)/).map((part, index) =>
        part.startsWith(highlight) ? (
          <AppText key={index} variant="label">
            {part}
          </AppText>
        ) : (
          part
        ),
      )
    : meaningBn;

/**
 * `action` is a further button, which takes the place of the level.
 * `isOwnText` marks a word of the learner's own text.
 */
const WordRow = ({
  entry: { id, headword, pos, cefr, meaningBn },
  highlight,
  note,
  action,
  isOwnText,
  onOpen,
}) => {
  const navigation = useNavigation();

  const handlePress = () => {
    navigation.push('WordEntry', { wordId: id });
    onOpen?.();
  };

  return (
    <Card color="card" style={styles.card}>
      <FlatPressable
        testID="word-row"
        aria-label={`${headword}, ${pos}, ${meaningBn}`}
        style={styles.word}
        onPress={handlePress}
      >
        <Column isFilling>
          <Row isWrapping style={styles.title}>
            <Headword text={headword} fontSize={18} inset={HEADWORD_INSET} color="primary" />
            <AppText variant="caption" color="textSecondary">
              {pos}
            </AppText>
          </Row>
          <AppText>{renderMeaning(meaningBn, highlight)}</AppText>
          {Boolean(note) && (
            <AppText variant="caption" color="accent">
              {note}
            </AppText>
          )}
        </Column>
        {!action && <Tag label={cefr} />}
      </FlatPressable>
      {action}
      <SpeakerButton text={headword} isLocalOnly={isOwnText} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 8 },
  word: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { rowGap: 0 },
});

export default memo(WordRow);
