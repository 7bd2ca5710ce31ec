import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from './theme';

/** `progress` is from 0 to 1. The fill slides in from the left, which the native driver can animate. */
const ProgressBar = ({
  progress,
  label,
  color = 'lessonProgress',
  trackColor = 'border',
  height = 14,
  style,
}) => {
  const { colors, isMotionReduced } = useTheme();
  const fraction = Math.min(1, progress);
  const [animatedFraction] = useState(() => new Animated.Value(fraction));
  const [width, setWidth] = useState(0);

  useEffect(() => {
    Animated.timing(animatedFraction, {
      toValue: fraction,
      duration: isMotionReduced ? 0 : 300,
      useNativeDriver: true,
    }).start();
  }, [animatedFraction, fraction, isMotionReduced]);

  const translateX = animatedFraction.interpolate({ inputRange: [0, 1], outputRange: [-width, 0] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View
        style={[
          styles.fill,
          { width, height, backgroundColor: colors[color], transform: [{ translateX }] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { borderRadius: 999, overflow: 'hidden' },
  fill: { position: 'absolute', borderRadius: 999 },
});

export default ProgressBar;
