import { Pressable, StyleSheet } from 'react-native';

import { TINTS } from './colors';
import { MIN_TOUCH_SIZE, useTheme } from './theme';

/** The theme tokens of each appearance: background, border, bottom edge and content. */
export const TONES = {
  plain: { fill: 'surface', border: 'border', content: 'text' },
  study: { fill: 'card', border: 'border', content: 'text' },
  selected: { fill: 'primaryContainer', border: 'selectedBorder', content: 'text' },
  correct: { fill: 'successContainer', border: 'success', content: 'success' },
  wrong: { fill: 'errorContainer', border: 'error', content: 'error' },
  primary: { fill: 'primary', border: 'primaryBorder', content: 'onPrimary', isSolid: true },
  highlight: {
    fill: 'highlight',
    border: 'highlightBorder',
    content: 'onHighlight',
    isSolid: true,
  },
  success: { fill: 'success', border: 'successBorder', content: 'onPrimary', isSolid: true },
  danger: { fill: 'error', border: 'errorBorder', content: 'onPrimary', isSolid: true },
  disabled: { fill: 'border', border: 'disabledBorder', content: 'textSecondary', isSolid: true },
  ...Object.fromEntries(
    TINTS.map((tint) => [
      tint,
      { fill: `${tint}Tint`, border: `${tint}TintBorder`, content: 'text' },
    ]),
  ),
};

/** A control whose bottom edge compresses when pressed. */
const RaisedPressable = ({ tone = 'plain', style, ...props }) => {
  const { colors } = useTheme();
  const { fill, border, isSolid } = TONES[tone];
  const colorStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border],
  };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.base,
        !isSolid && styles.outlined,
        colorStyle,
        style,
        pressed ? styles.pressed : styles.released,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  base: { minHeight: MIN_TOUCH_SIZE, borderRadius: 16, justifyContent: 'center' },
  outlined: { borderWidth: 2 },
  released: { borderBottomWidth: 4 },
  pressed: { borderBottomWidth: 2, marginTop: 2 },
});

export default RaisedPressable;
