import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSpeakOption } from '../../src/player/useSpeakOption';
import { useSoundEffect } from '../../src/settings/useSoundEffect';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import RaisedPressable, { TONES } from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';

/** Submits the count of wrong pairings once every pair is matched. A cell is {side, pairIndex}. */
const PairInput = ({ exercise, answer, onChange, onSubmit }) => {
  const speakOption = useSpeakOption();
  const playEffect = useSoundEffect();
  const { options, counterparts } = exercise;
  const [matchedIndexes, setMatchedIndexes] = useState(answer ? [...options.keys()] : []);
  const [selectedCell, setSelectedCell] = useState(null);
  const [wrongCells, setWrongCells] = useState([]);
  const [wrongCount, setWrongCount] = useState(0);

  const handleMatch = (pairIndex) => {
    setMatchedIndexes([...matchedIndexes, pairIndex]);
    if (matchedIndexes.length + 1 < options.length) return;
    onChange(wrongCount);
    onSubmit(wrongCount);
  };

  const handleMismatch = (cell) => {
    setWrongCells([selectedCell, cell]);
    setWrongCount(wrongCount + 1);
    playEffect('wrong');
  };

  const handlePress = (cell, text) => {
    const isSecondCell = selectedCell && selectedCell.side !== cell.side;
    speakOption(text);
    setWrongCells([]);
    setSelectedCell(isSecondCell ? null : cell);
    if (!isSecondCell) return;
    if (selectedCell.pairIndex === cell.pairIndex) handleMatch(cell.pairIndex);
    else handleMismatch(cell);
  };

  const getTone = ({ side, pairIndex }) => {
    const isSameCell = (cell) => cell?.side === side && cell.pairIndex === pairIndex;
    if (matchedIndexes.includes(pairIndex)) return 'correct';
    if (wrongCells.some(isSameCell)) return 'wrong';
    return isSameCell(selectedCell) ? 'selected' : 'plain';
  };

  const renderCell = (cell, text) => {
    const tone = getTone(cell);
    return (
      <RaisedPressable
        tone={tone}
        aria-selected={tone === 'selected'}
        disabled={tone === 'correct'}
        style={styles.cell}
        onPress={() => handlePress(cell, text)}
      >
        <AppText color={TONES[tone].content} isCentered style={styles.text}>
          {text}
        </AppText>
      </RaisedPressable>
    );
  };

  return (
    <Column gap={10}>
      {options.map((option, index) => (
        <Row key={option} gap={10} style={styles.row}>
          {renderCell({ side: 'left', pairIndex: index }, option)}
          {renderCell(
            { side: 'right', pairIndex: exercise.answer.indexOf(counterparts[index]) },
            counterparts[index],
          )}
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  cell: { flex: 1, minHeight: 64, padding: 8 },
  text: { fontSize: 16 },
});

export default PairInput;
