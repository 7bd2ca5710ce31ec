import { StyleSheet, Text } from 'react-native';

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
  const { colors } = useTheme();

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

  return <AppText style={style}>{splitByFindings(text, findings).map(renderPart)}</AppText>;
};

const styles = StyleSheet.create({ underline: { textDecorationLine: 'underline' } });

export default MarkedText;
