import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const Notice = ({ icon = 'information-circle', message, isError }) => (
  <Card
    accessible
    role="alert"
    color={isError ? 'errorContainer' : 'primaryContainer'}
    style={styles.notice}
  >
    <Icon name={icon} size={20} color={isError ? 'error' : 'primary'} />
    <AppText variant="caption" color={isError ? 'error' : 'text'}>
      {message}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', padding: 10, borderRadius: 14 },
});

export default Notice;
