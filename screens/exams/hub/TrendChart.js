import { StyleSheet, View } from 'react-native';

import { calculateFraction } from '../../../src/papers/scores';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';

const BAR_COUNT = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;

/** The latest of `scores`, which are oldest first, as percentages. */
const TrendChart = ({ scores }) => {
  const { t } = usePaperLabels();
  const { colors } = useTheme();
  const fractions = scores.slice(-BAR_COUNT).map(calculateFraction);
  return (
    <Card>
      <AppText variant="label">{t('papers.recentScores')}</AppText>
      <Row gap={0} style={styles.plot}>
        {fractions.map((fraction, index) => (
          <Column key={index} isCentered style={styles.column}>
            <AppText variant="captionBold" maxFontSizeMultiplier={1}>
              {t('papers.percent', { percent: Math.round(fraction * 100) })}
            </AppText>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT),
                  backgroundColor:
                    colors[index === fractions.length - 1 ? 'lessonProgress' : 'steel'],
                },
              ]}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-end', justifyContent: 'center' },
  column: { width: `${100 / BAR_COUNT}%` },
  bar: { width: '64%', borderRadius: 6 },
});

export default TrendChart;
