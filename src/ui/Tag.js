import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { useTheme } from './theme';

const Tag = ({ label, fill = 'primaryContainer', color = 'primary' }) => (
  <View style={[styles.tag, { backgroundColor: useTheme().colors[fill] }]}>
    <AppText variant="captionBold" color={color}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 9,
    paddingTop: 2,
    paddingBottom: 1,
  },
});

export default Tag;
