import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';

const StatisticCard = ({ icon, color, value, label }) => (
  <Card accessible aria-label={`${label}: ${value}`} style={styles.card}>
    <Icon name={icon} size={26} color={color} />
    <Column isFilling>
      <AppText variant="heading" maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: 10 },
});

export default StatisticCard;
