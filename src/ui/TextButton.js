import { StyleSheet } from 'react-native';

import AppText from './AppText';
import FlatPressable from './FlatPressable';
import Icon from './Icon';

const TextButton = ({ label, icon, color = 'primary', style, ...props }) => (
  <FlatPressable aria-label={label} style={[styles.button, style]} {...props}>
    {icon && <Icon name={icon} size={18} color={color} />}
    <AppText variant="label" color={color}>
      {label}
    </AppText>
  </FlatPressable>
);

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
});

export default TextButton;
