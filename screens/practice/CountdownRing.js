import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import { useTheme } from '../../src/ui/theme';

const SIZE = 124;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 54, strokeWidth: 12, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const CountdownRing = ({ remainingSeconds, totalSeconds }) => {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="timer"
      aria-label={t('twisters.seconds', { count: remainingSeconds })}
      style={styles.frame}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * remainingSeconds) / totalSeconds} ${CIRCUMFERENCE}`}
          />
        </Svg>
      </View>
      <AppText variant="title" allowFontScaling={false} style={styles.number}>
        {formatNumber(remainingSeconds)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  number: { fontSize: 44, lineHeight: 66 },
});

export default CountdownRing;
