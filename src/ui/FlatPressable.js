import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from './theme';

/** A borderless control that dims when pressed. */
const FlatPressable = ({ style, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});

export default FlatPressable;
