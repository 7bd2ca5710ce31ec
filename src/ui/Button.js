import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Picture from './Picture';
import RaisedPressable, { TONES } from './RaisedPressable';
import { useTheme } from './theme';

const Button = ({ label, icon, picture, tone = 'primary', isDisabled, isBusy, onPress, style }) => {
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
      {picture && !isBusy && <Picture picture={picture} />}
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
    paddingTop: 9,
    paddingBottom: 7,
  },
  // Noto Sans Bengali reserves more space below its letters than above them.
  label: { fontSize: 17, lineHeight: 26, paddingTop: 2, includeFontPadding: false },
});

export default Button;
