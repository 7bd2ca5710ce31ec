import { memo, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, Text } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import TappableWords from '../../src/ui/TappableWords';
import { SCREEN_MARGIN, useTheme } from '../../src/ui/theme';
import { sumValues } from '../../utils/arrays';

const TOP_MARGIN = 48;

const hasSentence = ({ sentences }, sentenceIndex) =>
  sentences.some(({ index }) => index === sentenceIndex);

/** Returns the fraction of a block's characters that precede the sentence `sentenceIndex`. */
const calculateStartFraction = ({ sentences }, sentenceIndex) => {
  const countCharacters = (list) => sumValues(list.map(({ text }) => text.length));
  const earlierSentences = sentences.filter(({ index }) => index < sentenceIndex);
  return countCharacters(earlierSentences) / countCharacters(sentences);
};

const TextBlock = memo(function TextBlock({
  block,
  playingIndex,
  isTranslated,
  isOwnText,
  onMeasure,
}) {
  const { colors } = useTheme();
  const textScale = useSelector((state) => state.device.readerTextPercent) / 100;
  const playingStyle = { backgroundColor: colors.highlight, color: colors.onHighlight };
  return (
    <Column gap={2} style={block.isParagraphStart && styles.paragraph}>
      <AppText
        style={{ fontSize: 17 * textScale, lineHeight: 30 * textScale }}
        onLayout={({ nativeEvent }) => onMeasure(block, nativeEvent.layout.height)}
      >
        {block.sentences.map(({ index, text }) => (
          <Text key={index} style={index === playingIndex && playingStyle}>
            <TappableWords text={text} isOwnText={isOwnText} />
          </Text>
        ))}
      </AppText>
      {isTranslated && (
        <AppText color="textSecondary" style={[styles.translation, { borderColor: colors.steel }]}>
          {block.translation}
        </AppText>
      )}
    </Column>
  );
});

/** Draws the blocks of `buildTextBlocks`, and keeps the sentence `playingIndex` marked and in view. */
const TextReader = ({ blocks, playingIndex, isTranslated, isOwnText, header, footer }) => {
  const listRef = useRef();
  const playingBlockIndex = blocks.findIndex((block) => hasSentence(block, playingIndex));
  const playingBlock = blocks[playingBlockIndex];
  const textHeightsById = useRef({});
  const handleMeasure = useCallback(({ id }, height) => {
    textHeightsById.current[id] = height;
  }, []);

  // A paragraph can be taller than the screen, and a nested Text has no layout, so its offset is estimated.
  useEffect(() => {
    if (!playingBlock) return;
    const textHeight = textHeightsById.current[playingBlock.id] ?? 0;
    const offsetY = textHeight * calculateStartFraction(playingBlock, playingIndex);
    listRef.current.scrollToIndex({ index: playingBlockIndex, viewOffset: TOP_MARGIN - offsetY });
  }, [playingBlock, playingBlockIndex, playingIndex]);

  const handleUnmeasuredBlock = ({ index, averageItemLength }) =>
    listRef.current.scrollToOffset({ offset: index * averageItemLength });

  return (
    <FlatList
      ref={listRef}
      data={blocks}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.paragraph}
      contentContainerStyle={styles.content}
      showsVerticalScrollIndicator={false}
      windowSize={5}
      onScrollToIndexFailed={handleUnmeasuredBlock}
      renderItem={({ item, index }) => (
        <TextBlock
          block={item}
          playingIndex={index === playingBlockIndex ? playingIndex : null}
          isTranslated={isTranslated}
          isOwnText={isOwnText}
          onMeasure={handleMeasure}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_MARGIN },
  paragraph: { marginTop: 14 },
  translation: { marginBottom: 4, paddingLeft: 8, borderLeftWidth: 3 },
});

export default TextReader;
