import { StyleSheet } from 'react-native';

import FlatPressable from './FlatPressable';
import Icon from './Icon';
import { MIN_TOUCH_SIZE, useTheme } from './theme';

/** `color` and `fill` are theme tokens; with `fill`, the icon sits on a disc. */
const IconButton = ({
  icon,
  label,
  color = 'text',
  fill,
  size = MIN_TOUCH_SIZE,
  isDisabled,
  ...props
}) => {
  const { colors } = useTheme();
  return (
    <FlatPressable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </FlatPressable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: 999 },
  disabled: { opacity: 0.4 },
});

export default IconButton;
