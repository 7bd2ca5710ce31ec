import { StyleSheet, View } from 'react-native';

import AppText from '../../src/ui/AppText';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import { useTheme } from '../../src/ui/theme';

const APPEARANCES = {
  empty: { fill: 'surface', border: 'border', content: 'textSecondary' },
  started: { fill: 'surface', border: 'selectedBorder', content: 'primary' },
  done: { fill: 'blueTintBorder', border: 'blueTintBorder', content: 'text' },
  selected: { fill: 'primary', border: 'primary', content: 'onPrimary' },
};

const getAppearance = ({ isSelected, isDone, isStarted }) => {
  if (isSelected) return APPEARANCES.selected;
  if (isDone) return APPEARANCES.done;
  return isStarted ? APPEARANCES.started : APPEARANCES.empty;
};

/** The number of a question or a sentence, in a 48-point target. */
const NumberButton = ({ text, isSelected, isDone, isStarted, isFlagged, ...props }) => {
  const { colors } = useTheme();
  const { fill, border, content } = getAppearance({ isSelected, isDone, isStarted });
  return (
    <FlatPressable role="tab" aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        <AppText variant="label" color={content} maxFontSizeMultiplier={1.2}>
          {text}
        </AppText>
      </View>
      {isFlagged && (
        <View style={[styles.flag, { backgroundColor: colors.mistakes }]}>
          <Icon name="bookmark" size={10} color="onFeature" />
        </View>
      )}
    </FlatPressable>
  );
};

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  tile: {
    width: 42,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderWidth: 2,
    borderRadius: 12,
  },
  flag: { position: 'absolute', top: 0, right: 0, padding: 4, borderRadius: 9 },
});

export default NumberButton;
