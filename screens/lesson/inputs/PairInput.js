import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSpeakOption } from '../../../src/player/useSpeakOption';
import { useSoundEffect } from '../../../src/settings/useSoundEffect';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import { DOUBLE_TAP_MS } from '../../../src/ui/DoubleTapGuard';
import RaisedPressable, { TONES } from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import { useForegroundStopwatch } from '../../../src/ui/useForegroundStopwatch';
import { useIsCompact } from '../../../src/ui/useIsCompact';

const isSameCell = (cell, otherCell) =>
  cell.side === otherCell?.side && cell.pairIndex === otherCell.pairIndex;

/** A cell is {side, pairIndex}. Once the board is answered, each row is a true pair. */
const PairInput = ({ exercise, response, answer, onChange }) => {
  const speakOption = useSpeakOption();
  const playEffect = useSoundEffect();
  const isCompact = useIsCompact();
  const getElapsedMs = useForegroundStopwatch();
  const { matchedIndexes, missedIndexes, wrongCount } = response;
  const rightTexts = answer ? exercise.answer : exercise.counterparts;
  const [selectedCell, setSelectedCell] = useState(null);
  const [wrongCells, setWrongCells] = useState([]);
  const mismatchMs = useRef(0);

  const handleMatch = ({ pairIndex }) => {
    if (matchedIndexes.length + 1 < exercise.options.length) playEffect('pair');
    onChange({ ...response, matchedIndexes: [...matchedIndexes, pairIndex] });
  };

  const handleMismatch = (cell) => {
    mismatchMs.current = getElapsedMs();
    setWrongCells([selectedCell, cell]);
    playEffect('wrong');
    onChange({
      ...response,
      missedIndexes: [...new Set([...missedIndexes, selectedCell.pairIndex])],
      wrongCount: wrongCount + 1,
    });
  };

  const handlePress = (cell, text) => {
    const isDoubleTap =
      isSameCell(cell, wrongCells[1]) && getElapsedMs() - mismatchMs.current < DOUBLE_TAP_MS;
    if (isDoubleTap) return;
    const isSecondCell = selectedCell && selectedCell.side !== cell.side;
    speakOption(text);
    setWrongCells([]);
    setSelectedCell(isSecondCell ? null : cell);
    if (!isSecondCell) return;
    if (selectedCell.pairIndex === cell.pairIndex) handleMatch(cell);
    else handleMismatch(cell);
  };

  // During play only the latest pair is green, since two green cells in a row would read as a pair.
  const getTone = (cell) => {
    if (answer) return missedIndexes.includes(cell.pairIndex) ? 'yellow' : 'correct';
    if (matchedIndexes.at(-1) === cell.pairIndex) return 'correct';
    if (matchedIndexes.includes(cell.pairIndex)) return 'disabled';
    if (wrongCells.some((wrongCell) => isSameCell(cell, wrongCell))) return 'wrong';
    return isSameCell(cell, selectedCell) ? 'selected' : 'plain';
  };

  const renderCell = (cell, text) => {
    const tone = getTone(cell);
    return (
      <RaisedPressable
        tone={tone}
        aria-selected={tone === 'selected'}
        disabled={matchedIndexes.includes(cell.pairIndex)}
        style={[styles.cell, !isCompact && styles.tallCell]}
        onPress={() => handlePress(cell, text)}
      >
        <AppText color={TONES[tone].content} isCentered style={styles.text}>
          {text}
        </AppText>
      </RaisedPressable>
    );
  };

  return (
    <Column gap={isCompact ? 6 : 8}>
      {exercise.options.map((option, index) => (
        <Row key={option} gap={10} style={styles.row}>
          {renderCell({ side: 'left', pairIndex: index }, option)}
          {renderCell(
            { side: 'right', pairIndex: exercise.answer.indexOf(rightTexts[index]) },
            rightTexts[index],
          )}
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  // Every tone has a border, so that a matched cell keeps its width.
  cell: { flex: 1, borderWidth: 2, paddingHorizontal: 8, paddingVertical: 4 },
  tallCell: { minHeight: 60 },
  text: { fontSize: 17 },
});

export default PairInput;
