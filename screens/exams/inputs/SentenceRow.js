import { Animated, StyleSheet, View } from 'react-native';

import { useLocale } from '../../../src/i18n/useLocale';
import { getItemLetter } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';
import FlatPressable from '../../../src/ui/FlatPressable';
import Icon from '../../../src/ui/Icon';
import Row from '../../../src/ui/Row';
import { MIN_TOUCH_SIZE, useTheme } from '../../../src/ui/theme';

/** A sentence to rearrange. Its handle drags it, and reports the touch's `pageY`. */
const SentenceRow = ({
  item,
  position,
  isSelected,
  isDragged,
  isDropTarget,
  translateY,
  onPress,
  onDragStart,
  onDrag,
  onDrop,
  onLayout,
}) => {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const isActive = isSelected || isDragged;
  const textColor = isActive ? 'onHighlight' : 'text';
  const letter = getItemLetter(item);

  const handleGrant = ({ nativeEvent }) => {
    onDragStart(nativeEvent.pageY);
    // True keeps Android's ScrollView from taking the gesture.
    return true;
  };

  return (
    <Row gap={6} onLayout={onLayout} style={[styles.row, isDragged && styles.raised]}>
      <View
        style={[
          styles.position,
          { backgroundColor: colors[isDropTarget ? 'highlight' : 'primary'] },
        ]}
      >
        <AppText
          variant="captionBold"
          color={isDropTarget ? 'onHighlight' : 'onPrimary'}
          maxFontSizeMultiplier={1.1}
        >
          {formatNumber(position)}
        </AppText>
      </View>
      <Animated.View
        style={[
          styles.card,
          {
            backgroundColor: colors[isActive ? 'highlight' : 'surface'],
            borderColor: colors[isActive ? 'highlightBorder' : 'border'],
            transform: [{ translateY }, { rotate: isDragged ? '-1.5deg' : '0deg' }],
          },
        ]}
      >
        <FlatPressable
          aria-label={`${formatNumber(position)}. ${item.promptEn}`}
          aria-selected={isSelected}
          accessibilityHint={t('papers.swapHint')}
          onPress={onPress}
          style={styles.sentence}
        >
          <AppText color={textColor} style={styles.text}>
            <AppText variant="captionBold" color={textColor}>{`(${letter}) `}</AppText>
            {item.promptEn}
          </AppText>
        </FlatPressable>
        <View
          testID={`handle-${letter}`}
          style={styles.handle}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handleGrant}
          onResponderMove={({ nativeEvent }) => onDrag(nativeEvent.pageY)}
          onResponderRelease={onDrop}
          onResponderTerminate={onDrop}
        >
          <Icon name="reorder-two" color={isActive ? 'onHighlight' : 'textSecondary'} />
        </View>
      </Animated.View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  raised: { zIndex: 1 },
  position: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: 14,
  },
  card: { flex: 1, flexDirection: 'row', borderWidth: 2, borderBottomWidth: 4, borderRadius: 16 },
  sentence: { flex: 1, paddingLeft: 10, paddingVertical: 5 },
  text: { lineHeight: 21 },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

export default SentenceRow;
