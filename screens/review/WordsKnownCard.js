import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectWordCounts } from '../../src/review/reviewSelectors';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import { sumValues } from '../../utils/arrays';

const countAll = ({ knownCount, learningCount }) => knownCount + learningCount;

/** The words that the learner knows and is learning, by level. */
const WordsKnownCard = () => {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const levels = useSelector(selectWordCounts).filter((counts) => countAll(counts) > 0);
  const maxCount = Math.max(...levels.map(countAll));
  const sumField = (field) => sumValues(levels.map((counts) => counts[field]));

  const renderLevel = ({ level, knownCount, learningCount }) => (
    <Row
      key={level}
      accessible
      aria-label={t('review.known.level', { level, knownCount, learningCount })}
    >
      <AppText variant="captionBold" allowFontScaling={false} style={styles.level}>
        {level}
      </AppText>
      <Row gap={0} style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ flex: knownCount / maxCount, backgroundColor: colors.lessonProgress }} />
        <View style={{ flex: learningCount / maxCount, backgroundColor: colors.highlight }} />
        <View style={{ flex: 1 - (knownCount + learningCount) / maxCount }} />
      </Row>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {`${formatNumber(knownCount)} / ${formatNumber(knownCount + learningCount)}`}
      </AppText>
    </Row>
  );

  return (
    <Card color="card">
      <Row gap={12}>
        <PictureTile picture="books" tint="green" />
        <Column isFilling>
          <AppText variant="label">
            {t('review.known.title', { count: sumField('knownCount') })}
          </AppText>
          {levels.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('review.known.learning', { count: sumField('learningCount') })}
            </AppText>
          )}
        </Column>
      </Row>
      {levels.map(renderLevel)}
      <AppText variant="caption" color="textSecondary">
        {t('review.known.method')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  level: { width: 24 },
  track: { flex: 1, height: 12, alignItems: 'stretch', borderRadius: 6, overflow: 'hidden' },
  count: { width: 92, textAlign: 'right' },
});

export default WordsKnownCard;
