import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Icon from '../../src/ui/Icon';
import { useTheme } from '../../src/ui/theme';

const STEP_COUNT = 14;
const STEP_MS = 45;

/** Counts up to `value`. */
const ResultStatCard = ({ icon, color, label, value, format }) => {
  const { isMotionReduced } = useTheme();
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0);

  useEffect(() => {
    if (step === STEP_COUNT) return undefined;
    const timer = setTimeout(setStep, STEP_MS, step + 1);
    return () => clearTimeout(timer);
  }, [step]);

  return (
    <Card accessible aria-label={`${format(value)} ${label}`} style={styles.card}>
      <Icon name={icon} color={color} />
      <AppText variant="title" maxFontSizeMultiplier={1.15}>
        {format(Math.round((value * step) / STEP_COUNT))}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {label}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0, paddingVertical: 10, paddingHorizontal: 2 },
});

export default ResultStatCard;
