import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markDifferingWords } from '../../src/exercises/checkAnswer';
import { useSpeakOption } from '../../src/player/useSpeakOption';
import AppText from '../../src/ui/AppText';
import RaisedPressable, { TONES } from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import { MIN_TOUCH_SIZE, useTheme } from '../../src/ui/theme';

/** Recovers the chosen tiles from a saved response. Two identical tiles have different indexes. */
const findTileIndexes = (tiles, response) => {
  const indexes = [];
  for (const word of response.split(' ').filter(Boolean))
    indexes.push(tiles.findIndex((tile, index) => tile === word && !indexes.includes(index)));
  return indexes;
};

const Tile = ({ text, tone = 'plain', ...props }) => (
  <RaisedPressable tone={tone} style={styles.tile} {...props}>
    <AppText variant="prompt" color={TONES[tone].content}>
      {text}
    </AppText>
  </RaisedPressable>
);

const TileInput = ({ exercise, response, answer, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const speakOption = useSpeakOption();
  const tiles = exercise.options;
  const [chosenIndexes, setChosenIndexes] = useState(() => findTileIndexes(tiles, response));
  const markedWords = answer && markDifferingWords(response, exercise.answer[0], exercise.isStrict);

  const updateChoice = (indexes) => {
    setChosenIndexes(indexes);
    onChange(indexes.map((index) => tiles[index]).join(' '));
  };

  const handleAdd = (index) => {
    updateChoice([...chosenIndexes, index]);
    speakOption(tiles[index]);
  };

  const getTone = (position) => {
    if (answer?.isCorrect) return 'correct';
    return markedWords?.[position]?.isDifferent ? 'wrong' : 'plain';
  };

  return (
    <>
      <Row isWrapping style={[styles.answerArea, { borderColor: colors.border }]}>
        {chosenIndexes.map((index, position) => (
          <Tile
            key={index}
            text={tiles[index]}
            tone={getTone(position)}
            aria-label={t('player.removeTile', { word: tiles[index] })}
            disabled={Boolean(answer)}
            onPress={() => updateChoice(chosenIndexes.filter((chosen) => chosen !== index))}
          />
        ))}
      </Row>
      <Row isWrapping style={styles.bank}>
        {tiles.map((text, index) =>
          chosenIndexes.includes(index) ? (
            <View
              key={index}
              aria-hidden
              style={[styles.tile, styles.emptySlot, { backgroundColor: colors.border }]}
            >
              <AppText variant="prompt" color="border">
                {text}
              </AppText>
            </View>
          ) : (
            <Tile
              key={index}
              text={text}
              disabled={Boolean(answer)}
              onPress={() => handleAdd(index)}
            />
          ),
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  answerArea: {
    minHeight: 124,
    alignContent: 'flex-start',
    paddingVertical: 8,
    borderTopWidth: 2,
    borderBottomWidth: 2,
  },
  bank: { justifyContent: 'center' },
  tile: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingHorizontal: 12, borderRadius: 14 },
  emptySlot: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14 },
});

export default TileInput;
