import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { REDUCED_MOTION_FADE_MS, useTheme } from './theme';

const STAGGER_MS = 70;

/** Fades and slides in on mount, after the siblings with a lower `order`. Reduced motion keeps only the fade. */
const EntranceView = ({ order = 0, offset = 16, style, ...props }) => {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? REDUCED_MOTION_FADE_MS : 220,
      delay: isMotionReduced ? 0 : order * STAGGER_MS,
      useNativeDriver: true,
    }).start();
  }, [progress, order, isMotionReduced]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : offset, 0],
  });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />
  );
};

export default EntranceView;
