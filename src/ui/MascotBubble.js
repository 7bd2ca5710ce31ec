import { StyleSheet } from 'react-native';

import Mascot from './Mascot';
import Row from './Row';
import SpeechBubble from './SpeechBubble';
import { useIsTextLarge } from './useIsTextLarge';

const MascotBubble = ({ pose, children }) => (
  <Row gap={12}>
    <Mascot pose={pose} size={useIsTextLarge() ? 56 : 88} />
    <SpeechBubble style={styles.bubble}>{children}</SpeechBubble>
  </Row>
);

const styles = StyleSheet.create({ bubble: { flex: 1, gap: 8 } });

export default MascotBubble;
