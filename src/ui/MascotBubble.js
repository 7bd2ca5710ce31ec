import { StyleSheet } from 'react-native';

import Mascot from './Mascot';
import Row from './Row';
import SpeechBubble from './SpeechBubble';
import { useIsCompact } from './useIsCompact';
import { useIsTextLarge } from './useIsTextLarge';

const MascotBubble = ({ pose, children }) => {
  const isTextLarge = useIsTextLarge();
  const size = useIsCompact() ? 72 : 88;
  return (
    <Row gap={12}>
      <Mascot pose={pose} size={isTextLarge ? 56 : size} />
      <SpeechBubble style={styles.bubble}>{children}</SpeechBubble>
    </Row>
  );
};

const styles = StyleSheet.create({ bubble: { flex: 1, gap: 8 } });

export default MascotBubble;
