import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from './theme';

// A loop ends, so that a screen left open or covered by another stops drawing frames.
const LOOP_DURATION_MS = 24_000;

/**
 * Returns an Animated value that the native driver runs from 0 to 1 in every `periodMs`. It stays
 * at 0 under reduced motion.
 */
export const useLoop = (periodMs) => {
  const { isMotionReduced } = useTheme();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
      { iterations: Math.ceil(LOOP_DURATION_MS / periodMs) },
    );
    animation.start();
    return () => animation.reset();
  }, [phase, periodMs, isMotionReduced]);

  return phase;
};
