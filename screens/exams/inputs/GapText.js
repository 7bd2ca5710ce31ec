import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findItem, getGapText, splitAtItems } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Row from '../../../src/ui/Row';
import TappableWords from '../../../src/ui/TappableWords';
import { MAX_FONT_SCALE } from '../../../src/ui/typography';
import GapChip from './GapChip';

const SPACE_WIDTH = 4.5;
// Splitting on this puts each gap, with the punctuation that touches it, at an odd index.
const GAP_WORD_PATTERN = /(\S*\{[a-z]\}\S*)/;

/** Each word is its own text, so that lines wrap around the gaps. A screen reader reads them as one. */
const Words = memo(function Words({ text, isTappable }) {
  return text
    .split(' ')
    .filter(Boolean)
    .map((word, index) => (
      <AppText
        key={index}
        aria-label={index === 0 ? text : undefined}
        accessibilityElementsHidden={index > 0}
        importantForAccessibility={index > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.word}
      >
        {isTappable ? <TappableWords text={word} /> : word}
      </AppText>
    ));
});

const GapText = ({ question, selectedItem, shouldReveal, isTappable, onSelect }) => {
  const spaceWidth = SPACE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const renderGapPart = (part, index) => {
    if (index % 2 === 0) return <Words key={index} text={part} />;
    const item = findItem(question, part);
    return (
      <GapChip
        key={index}
        question={question}
        item={item}
        isSelected={item === selectedItem}
        shouldReveal={item === selectedItem && shouldReveal}
        onSelect={onSelect}
      />
    );
  };

  const renderPart = (part, index) =>
    index % 2 === 0 ? (
      <Words key={index} text={part} isTappable={isTappable} />
    ) : (
      <Row key={index} gap={1} style={styles.gap}>
        {splitAtItems(part).map(renderGapPart)}
      </Row>
    );

  return (
    <Card color="card" style={styles.card}>
      {getGapText(question)
        .split(/\n+/)
        .map((line, index) => (
          <View key={index} style={[styles.line, { columnGap: spaceWidth }]}>
            {line.split(GAP_WORD_PATTERN).map(renderPart)}
          </View>
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 8, gap: 12 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  word: { fontSize: 16, paddingTop: 9, paddingBottom: 7 },
  gap: { maxWidth: '100%' },
});

export default GapText;
