import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import RaisedPressable, { TONES } from './RaisedPressable';
import { useTheme } from './theme';

const Button = ({ label, icon, tone = 'primary', isDisabled, isBusy, onPress, style }) => {
  const { colors } = useTheme();
  const shownTone = isDisabled ? 'disabled' : tone;
  const contentColor = shownTone === 'plain' ? 'primary' : TONES[shownTone].content;
  return (
    <RaisedPressable
      tone={shownTone}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={contentColor} />
      )}
      <AppText variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { fontSize: 17, lineHeight: 26 },
});

export default Button;
