import { StyleSheet } from 'react-native';

import Button from '../../../src/ui/Button';
import DoubleTapGuard from '../../../src/ui/DoubleTapGuard';
import Row from '../../../src/ui/Row';

/** Two buttons, given as their props. They share a row where both labels fit. */
const ButtonPair = ({ secondary, primary }) => (
  <DoubleTapGuard key={primary.label}>
    <Row isWrapping>
      <Button tone="plain" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </Row>
  </DoubleTapGuard>
);

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, paddingHorizontal: 10 },
  primary: { flexGrow: 2, paddingHorizontal: 10 },
});

export default ButtonPair;
