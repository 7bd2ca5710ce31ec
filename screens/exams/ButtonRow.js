import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import Icon from '../../src/ui/Icon';
import RaisedPressable, { TONES } from '../../src/ui/RaisedPressable';

const RowButton = ({ label, icon, tone, style, ...props }) => {
  const color = tone === 'plain' ? 'primary' : TONES[tone].content;
  return (
    <RaisedPressable tone={tone} aria-label={label} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </RaisedPressable>
  );
};

/** A screen's main action, with an optional second one before it. Each is {label, icon, tone, onPress}. */
const ButtonRow = ({ secondary, primary }) => (
  <DoubleTapGuard style={styles.row}>
    {secondary && <RowButton tone="plain" {...secondary} />}
    <RowButton tone="primary" {...primary} style={styles.primary} />
  </DoubleTapGuard>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: {
    minHeight: 52,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 3,
  },
  primary: { flexGrow: 1 },
});

export default ButtonRow;
