import { StyleSheet } from 'react-native';

import Card from './Card';
import Mascot from './Mascot';
import Row from './Row';

const MascotBubble = ({ children }) => (
  <Row>
    <Mascot size={88} />
    <Card color="card" style={styles.bubble}>
      {children}
    </Card>
  </Row>
);

const styles = StyleSheet.create({ bubble: { flex: 1, padding: 12 } });

export default MascotBubble;
