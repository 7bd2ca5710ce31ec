import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Picture from '../../src/ui/Picture';
import { useTheme } from '../../src/ui/theme';

const StatisticCard = ({ picture, tint, value, label }) => (
  <Card
    accessible
    aria-label={`${label}: ${value}`}
    color={`${tint}Tint`}
    style={[styles.card, { borderColor: useTheme().colors[`${tint}TintBorder`] }]}
  >
    <Picture picture={picture} size={30} />
    <Column isFilling>
      <AppText variant="heading" maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <AppText variant="caption" color="textOnTint" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: 10 },
});

export default StatisticCard;
