import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Picture from '../../../src/ui/Picture';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';

const STEP_COUNT = 12;
const STEP_MS = 50;

/** Counts up to `value`. */
const ResultStatCard = ({ picture, tint, label, value, format }) => {
  const { colors, isMotionReduced } = useTheme();
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0);

  useEffect(() => {
    if (step === STEP_COUNT) return undefined;
    const timer = setTimeout(setStep, STEP_MS, step + 1);
    return () => clearTimeout(timer);
  }, [step]);

  return (
    <Card
      accessible
      aria-label={`${format(value)} ${label}`}
      color={`${tint}Tint`}
      style={[styles.card, { borderColor: colors[`${tint}TintBorder`] }]}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.15}>
        {format(Math.round((value * step) / STEP_COUNT))}
      </AppText>
      <Row gap={3}>
        <Picture picture={picture} size={16} />
        <AppText variant="caption" color="textOnTint" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0, paddingVertical: 6, paddingHorizontal: 2 },
});

export default ResultStatCard;
