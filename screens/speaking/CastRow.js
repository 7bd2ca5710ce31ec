import { StyleSheet } from 'react-native';

import CastFigure from '../../src/ui/artwork/CastFigure';
import Row from '../../src/ui/Row';

/** A dialogue's people side by side, filling the box that `style` gives. */
const CastRow = ({ casts, style }) => (
  <Row gap={0} style={style}>
    {casts.map((name, index) => (
      <CastFigure
        key={name}
        name={name}
        expression={index === 0 ? 'happy' : 'neutral'}
        style={styles.figure}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({ figure: { flex: 1, height: '100%' } });

export default CastRow;
