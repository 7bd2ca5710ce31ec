import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** A bubble whose tail points at a speaker on its `tailSide`: `left` or `right`. */
const SpeechBubble = ({ tailSide = 'left', style, children }) => {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.bubble, colorStyle, style]}>
      <View
        style={[styles.tail, tailSide === 'left' ? styles.leftTail : styles.rightTail, colorStyle]}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    minHeight: 48,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    borderWidth: 2,
  },
  tail: {
    position: 'absolute',
    top: '50%',
    width: 14,
    height: 14,
    marginTop: -7,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderBottomLeftRadius: 3,
  },
  leftTail: { left: -8, transform: [{ rotate: '45deg' }] },
  rightTail: { right: -8, transform: [{ rotate: '225deg' }] },
});

export default SpeechBubble;
