import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** `progress` is from 0 to 1. */
const ProgressBar = ({ progress, label, color = 'lessonProgress', height = 14, style }) => {
  const { colors, isMotionReduced } = useTheme();
  const fraction = Math.min(1, progress);
  const [animatedFraction] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    Animated.timing(animatedFraction, {
      toValue: fraction,
      duration: isMotionReduced ? 0 : 300,
      useNativeDriver: false,
    }).start();
  }, [animatedFraction, fraction, isMotionReduced]);

  const width = animatedFraction.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { height, backgroundColor: colors.border }, style]}
    >
      <Animated.View style={[styles.track, { height, width, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({ track: { borderRadius: 999, overflow: 'hidden' } });

export default ProgressBar;
