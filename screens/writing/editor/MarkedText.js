import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import AppText from '../../../src/ui/AppText';
import { useTheme } from '../../../src/ui/theme';
import { getFindingStatus, splitByFindings } from '../../../src/writing/findings';

const STATUS_COLORS = {
  open: { color: 'error', fill: 'errorContainer' },
  fixed: { color: 'success', fill: 'successContainer' },
  changed: { color: 'primary', fill: 'primaryContainer' },
};

/** The learner's text with each finding underlined. A press selects the finding. */
const MarkedText = ({ editor: { text, findings, selectedId, selectFinding }, style }) => {
  const { colors, isMotionReduced } = useTheme();
  const scroller = useRef(null);
  const [textHeight, setTextHeight] = useState(0);
  const [viewHeight, setViewHeight] = useState(0);
  const selectedStart = findings.find(({ id }) => id === selectedId)?.start;
  // Nested text reports no position, so its height is estimated from its index.
  const selectedY =
    selectedStart === undefined
      ? null
      : Math.round((selectedStart / Math.max(1, text.length)) * textHeight);

  useEffect(() => {
    if (selectedY === null) return;
    scroller.current.scrollTo({
      y: Math.max(0, selectedY - viewHeight / 2),
      animated: !isMotionReduced,
    });
  }, [selectedY, viewHeight, isMotionReduced]);

  const renderPart = ({ text: partText, finding }) => {
    if (!finding) return partText;
    const status = getFindingStatus(text, finding);
    const { color, fill } = STATUS_COLORS[status];
    // A space has no letters to colour, so its background always marks it.
    const isFilled = finding.id === selectedId || !partText.trim();
    return (
      <Text
        key={finding.id}
        role="link"
        onPress={() => selectFinding(finding.id)}
        style={[
          status === 'open' && styles.underline,
          { color: colors[color] },
          isFilled && { backgroundColor: colors[fill] },
        ]}
      >
        {partText}
      </Text>
    );
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setTextHeight(height)}
    >
      <AppText style={style}>{splitByFindings(text, findings).map(renderPart)}</AppText>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  underline: { textDecorationLine: 'underline' },
});

export default MarkedText;
