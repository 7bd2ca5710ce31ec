import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import { useTheme } from './theme';
import { FONTS, MAX_FONT_SCALE } from './typography';

/** `label` is always announced; `isLabelHidden` leaves it off the screen. */
const TextField = ({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  inputStyle,
  ...props
}) => {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.error : colors[isFocused ? 'selectedBorder' : 'border'];
  return (
    <Column gap={4}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <Row
        gap={0}
        style={[
          styles.frame,
          { borderColor, backgroundColor: colors.surface },
          leading && styles.frameWithLeading,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }, inputStyle]}
          {...props}
        />
        {trailing}
      </Row>
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
        >
          {error || hint}
        </AppText>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: { borderWidth: 2, borderRadius: 16 },
  frameWithLeading: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default TextField;
