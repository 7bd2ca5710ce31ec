import { StyleSheet } from 'react-native';

import AppText from './AppText';
import FlatPressable from './FlatPressable';
import Icon from './Icon';
import Row from './Row';
import { useTheme } from './theme';

/** A single choice among two to four `options`, each `{value, label, icon?}`. */
const SegmentedControl = ({ options, selectedValue, onSelect }) => {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" gap={0} style={[styles.track, { backgroundColor: colors.segmentTrack }]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <FlatPressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              { borderColor: colors.segmentTrack },
              isSelected && { backgroundColor: colors.segmentThumb },
            ]}
          >
            {icon && <Icon name={icon} size={18} color={color} />}
            <AppText
              variant="label"
              color={color}
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </AppText>
          </FlatPressable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', borderRadius: 16 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderWidth: 4,
    borderRadius: 16,
  },
  label: { paddingTop: 2 },
});

export default SegmentedControl;
