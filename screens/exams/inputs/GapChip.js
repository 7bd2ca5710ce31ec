import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EMPTY_GAP_OPTION } from '../../../src/exercises/types/fill';
import { getItemLetter } from '../../../src/papers/paperParts';
import { useResponse } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import FlatPressable from '../../../src/ui/FlatPressable';
import { useTheme } from '../../../src/ui/theme';
import { useReveal } from './useScrollArea';

// A root word fits in its gap. A direction shows only in the panel.
const MAX_INLINE_HINT_LENGTH = 18;

const APPEARANCES = {
  empty: { fill: 'surface', border: 'switchTrack', content: 'textSecondary', line: 'dashed' },
  filled: { fill: 'primaryContainer', border: 'primaryContainer', content: 'text', line: 'solid' },
  selected: { fill: 'highlight', border: 'onHighlight', content: 'onHighlight', line: 'solid' },
};

/** A lettered gap. `shouldReveal` scrolls it into sight. */
const GapChip = ({ question, item, isSelected, shouldReveal, onSelect }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewRef = useReveal(shouldReveal);
  const response = useResponse(question, item.id)?.trim();
  const letter = getItemLetter(item);
  const restingAppearance = response ? APPEARANCES.filled : APPEARANCES.empty;
  const { fill, border, content, line } = isSelected ? APPEARANCES.selected : restingAppearance;
  const { hintEn = '' } = item;
  const hint = hintEn && hintEn.length <= MAX_INLINE_HINT_LENGTH ? `(${hintEn})` : '';
  return (
    <FlatPressable
      ref={viewRef}
      aria-label={t('papers.gapLabel', { letter, text: response || t('papers.emptyGap') })}
      aria-selected={isSelected}
      onPress={() => onSelect(item)}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors[fill], borderColor: colors[border], borderStyle: line },
        ]}
      >
        <AppText variant="caption" color={content} style={styles.letter}>{`(${letter})`}</AppText>
        <AppText variant={response ? 'label' : 'caption'} color={content}>
          {response === EMPTY_GAP_OPTION ? '×' : response || hint}
        </AppText>
      </View>
    </FlatPressable>
  );
};

const styles = StyleSheet.create({
  target: { flexShrink: 1 },
  chip: {
    minWidth: 64,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingTop: 2,
    borderWidth: 2,
    borderRadius: 10,
  },
  letter: { flexShrink: 0 },
});

export default memo(GapChip);
