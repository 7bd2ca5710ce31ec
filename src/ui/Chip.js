import { StyleSheet } from 'react-native';

import AppText from './AppText';
import FlatPressable from './FlatPressable';
import Icon from './Icon';
import Picture from './Picture';
import { useTheme } from './theme';
import { MAX_FONT_SCALE } from './typography';

/** A pill that is 40 points high; its hit area reaches 48. */
const Chip = ({ label, icon, iconColor, picture, isSelected, ...props }) => {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <FlatPressable hitSlop={4} style={[styles.chip, colorStyle]} {...props}>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      {picture && <Picture picture={picture} size={20} />}
      <AppText
        variant={icon || picture ? 'label' : 'captionBold'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={picture ? 1.2 : MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </FlatPressable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 11,
    borderRadius: 999,
    borderWidth: 2,
  },
});

export default Chip;
