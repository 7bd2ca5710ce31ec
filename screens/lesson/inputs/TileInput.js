import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findClosestSentence, markDifferingWords } from '../../../src/exercises/markWords';
import { useSpeakOption } from '../../../src/player/useSpeakOption';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';
import { useIsCompact } from '../../../src/ui/useIsCompact';
import Tile from './Tile';

const MAX_LARGE_TILE_COUNT = 10;
const MAX_COMPACT_LARGE_TILE_COUNT = 7;

/** Recovers the chosen tiles from a saved response. Two identical tiles have different indexes. */
const findTileIndexes = (tiles, response) => {
  const indexes = [];
  for (const word of response.split(' ').filter(Boolean))
    indexes.push(tiles.findIndex((tile, index) => tile === word && !indexes.includes(index)));
  return indexes;
};

const TileInput = ({ exercise, response, answer, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const speakOption = useSpeakOption();
  const isCompact = useIsCompact();
  const { options: tiles, answer: sentences, isStrict } = exercise;
  const [chosenIndexes, setChosenIndexes] = useState(() => findTileIndexes(tiles, response));
  const [lastMove, setLastMove] = useState(null);
  const isSmall = tiles.length > (isCompact ? MAX_COMPACT_LARGE_TILE_COUNT : MAX_LARGE_TILE_COUNT);
  // A short screen has no room for both a long answer and the spaces that its tiles left.
  const hasPlaceholders = !(isCompact && isSmall);
  const gap = isSmall ? 4 : 8;
  const markedWords =
    answer &&
    markDifferingWords(response, findClosestSentence(sentences, response, isStrict), isStrict);

  const moveTile = (index, indexes, event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    setLastMove({ index, origin: x ? { x, y } : undefined });
    setChosenIndexes(indexes);
    onChange(indexes.map((chosenIndex) => tiles[chosenIndex]).join(' '));
  };

  const handleAdd = (index, event) => {
    moveTile(index, [...chosenIndexes, index], event);
    speakOption(tiles[index]);
  };

  const handleRemove = (index, event) =>
    moveTile(
      index,
      chosenIndexes.filter((chosenIndex) => chosenIndex !== index),
      event,
    );

  const getTone = (position) => {
    if (answer?.isCorrect) return 'correct';
    return markedWords?.[position]?.isDifferent ? 'wrong' : 'plain';
  };

  const getOrigin = (index) => (lastMove?.index === index ? lastMove.origin : undefined);

  const renderBankTile = (text, index) => {
    const isChosen = chosenIndexes.includes(index);
    if (isChosen && !hasPlaceholders) return null;
    return (
      <Tile
        key={index}
        text={text}
        origin={isChosen ? undefined : getOrigin(index)}
        isSmall={isSmall}
        isEmpty={isChosen}
        disabled={isChosen || Boolean(answer)}
        onPress={(event) => handleAdd(index, event)}
      />
    );
  };

  return (
    <>
      <Row
        isWrapping
        gap={gap}
        style={[
          styles.answerArea,
          isCompact && styles.compactAnswerArea,
          { borderColor: colors.border },
        ]}
      >
        {chosenIndexes.map((index, position) => (
          <Tile
            key={index}
            text={tiles[index]}
            tone={getTone(position)}
            origin={getOrigin(index)}
            isSmall={isSmall}
            aria-label={t('player.removeTile', { word: tiles[index] })}
            disabled={Boolean(answer)}
            onPress={(event) => handleRemove(index, event)}
          />
        ))}
      </Row>
      <Row isWrapping gap={gap} style={styles.bank}>
        {tiles.map(renderBankTile)}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  answerArea: {
    zIndex: 1,
    minHeight: 120,
    alignContent: 'flex-start',
    paddingVertical: 6,
    borderTopWidth: 2,
    borderBottomWidth: 2,
  },
  compactAnswerArea: { minHeight: 58, paddingVertical: 3 },
  bank: { justifyContent: 'center' },
});

export default TileInput;
