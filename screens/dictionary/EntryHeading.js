import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';

const EntryHeading = ({ title }) => (
  <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({ heading: { marginTop: 4, marginBottom: -4 } });

export default EntryHeading;
