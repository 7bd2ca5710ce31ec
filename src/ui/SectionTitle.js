import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Row from './Row';

const SectionTitle = ({ title, children }) => (
  <Row isSpread isWrapping style={styles.row}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({ row: { minHeight: 36, rowGap: 0 } });

export default SectionTitle;
