import { StyleSheet, View } from 'react-native';

import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';

export const BAR_COUNT = 24;

const HEIGHT = 36;
const MIN_BAR_HEIGHT = 4;

const getBarLevel = (levels, barIndex) => {
  const getLevelIndex = (index) => Math.floor((index * levels.length) / BAR_COUNT);
  const startIndex = getLevelIndex(barIndex);
  return Math.max(
    0,
    ...levels.slice(startIndex, Math.max(startIndex + 1, getLevelIndex(barIndex + 1))),
  );
};

/** Draws a microphone's `levels`, each from 0 to 1, across its width. */
const Waveform = ({ levels, color = 'lessonProgress', style }) => {
  const backgroundColor = useTheme().colors[color];
  return (
    <Row aria-hidden gap={2} isSpread style={[styles.row, style]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, getBarLevel(levels, index) ** 2 * HEIGHT);
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { height: HEIGHT },
  bar: { flex: 1, maxWidth: 4, borderRadius: 2 },
});

export default Waveform;
