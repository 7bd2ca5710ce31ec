import { StyleSheet, View } from 'react-native';

import { calculateFraction } from '../../../src/papers/scores';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import ProgressRing from '../../../src/ui/ProgressRing';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';
import BannerCard from '../BannerCard';

const RING = { size: 88, thickness: 9 };
const EXCELLENT_FRACTION = 0.8;
const GOOD_FRACTION = 0.6;

const getVerdict = (total, passMark) => {
  if (total.marks < passMark) return 'failed';
  if (calculateFraction(total) >= EXCELLENT_FRACTION) return 'excellent';
  return calculateFraction(total) >= GOOD_FRACTION ? 'good' : 'fair';
};

const Legend = ({ color, text }) => (
  <Row gap={6}>
    <View style={[styles.dot, { backgroundColor: useTheme().colors[color] }]} />
    <AppText variant="caption" color="onBanner" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  </Row>
);

/** `total` comes from sumScores. `passMark` is undefined if the pattern is not on the phone. */
const ResultBanner = ({ total, passMark }) => {
  const { t, formatNumber, formatScore } = usePaperLabels();
  const verdict = getVerdict(total, passMark);
  return (
    <BannerCard
      castName="schoolboy"
      expression={verdict === 'failed' ? 'neutral' : 'happy'}
      minTextWidth={190}
    >
      <Row gap={10}>
        <View accessible aria-label={t('papers.totalLabel', { score: formatScore(total) })}>
          <ProgressRing
            {...RING}
            progress={calculateFraction(total)}
            color="violetPastel"
            trackColor="bannerRaised"
          >
            <ProgressRing {...RING} progress={total.appMarks / total.maximum} trackColor={null}>
              <AppText
                variant="title"
                color="onBanner"
                allowFontScaling={false}
                style={styles.marks}
              >
                {formatNumber(total.marks)}
              </AppText>
              <AppText variant="caption" color="onBannerSecondary" allowFontScaling={false}>
                {t('papers.outOf', { count: total.maximum })}
              </AppText>
            </ProgressRing>
          </ProgressRing>
        </View>
        <Column isFilling>
          <AppText variant="label" color="highlight" maxFontSizeMultiplier={1.2}>
            {t(`papers.verdicts.${verdict}`)}
          </AppText>
          <Legend color="lessonProgress" text={t('papers.appShare', { marks: total.appMarks })} />
          <Legend color="violetPastel" text={t('papers.selfShare', { marks: total.selfMarks })} />
        </Column>
      </Row>
    </BannerCard>
  );
};

const styles = StyleSheet.create({
  marks: { lineHeight: 30, marginTop: 4, marginBottom: -4 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});

export default ResultBanner;
